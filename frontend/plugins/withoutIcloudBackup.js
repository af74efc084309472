const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`;

/**
 * Keeps photos and invoices out of iCloud backups, which may be stored outside Australia.
 * expo-file-system has no API for this; AsyncStorage excludes its own directory.
 */
module.exports = function withoutIcloudBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'without-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
