import { CodeGenerator, withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { APP_FOLDER } from '@/lib/constants/app-folder';

// It runs at every launch, before any JavaScript can write a file.
const EXCLUDE_APP_FOLDER = `    do {
      var appFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${APP_FOLDER}", isDirectory: true)
      try FileManager.default.createDirectory(at: appFolder, withIntermediateDirectories: true)
      var folderValues = URLResourceValues()
      folderValues.isExcludedFromBackup = true
      try appFolder.setResourceValues(folderValues)
    } catch {
      NSLog("The plans could not be excluded from backup: %@", error.localizedDescription)
    }`;

/** Keeps the plan files and AsyncStorage's records out of iCloud and computer backups. */
export const withNoIosBackup: ConfigPlugin = (config) => {
  const withRecordsExcluded = withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });
  return withAppDelegate(withRecordsExcluded, (mod) => {
    // This throws if a later template lacks the anchor, so the exclusion cannot go missing unseen.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_APP_FOLDER,
      tag: 'no-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
