const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

// iOS has no app-wide switch. The flag on expo-sqlite's folder covers every file in it.
const EXCLUDE_DATABASE = `    var databaseFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(noBackup)`

module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    // Throws if the template changes and the anchor is gone.
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_DATABASE,
      tag: 'no-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents
    return delegate
  })
