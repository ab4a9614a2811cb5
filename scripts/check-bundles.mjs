import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'

const FOLDER = 'build/native'
const MAX_BYTES = 6_000_000
// Three weights of Outfit, and Ionicons.
const FONT_COUNT = 4

const { fileMetadata } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'))
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform]
  const { size } = statSync(`${FOLDER}/${bundle}`)
  const count = (extension) => assets.filter(({ ext }) => ext === extension).length
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${count('ttf')} fonts`)
  assert(size < MAX_BYTES, `The ${platform} bundle is over 6 MB`)
  assert.equal(count('ttf'), FONT_COUNT, `The ${platform} export has fonts that are not in use`)
  assert.equal(count('wasm'), 0, `The ${platform} export has browser-only files`)
}
