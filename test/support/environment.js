const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const loadSqlite = require('sql.js')

const engines = Promise.all([loadCanvasKit(), loadSqlite()])

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    ;[this.global.CanvasKit, this.global.SQL] = await engines
  }
}
