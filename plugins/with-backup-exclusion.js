const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const SWIFT_STATEMENTS = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Keeps queued photos out of iCloud backups. expo-file-system cannot set this attribute. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "kilopost-backup-exclusion",
      src: mod.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
