const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE = `    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var url = try? FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? url?.setResourceValues(values)
    }
`;

/** Keeps the app's files out of iCloud and computer backups, as `allowBackup` does on Android. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to extend.');
    if (!contents.includes(EXCLUDE))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE}`);
    return mod;
  });
