import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const FUNCTION_NAME = 'excludePacksFromBackup';
const CALL_ANCHOR = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** adapters/pack-store.ts uses the same directory. */
const SWIFT_FUNCTION = `
// A failure only makes the backup larger, and the next launch tries again.
private func ${FUNCTION_NAME}() {
  let documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  var packDirectory = documentDirectory.appendingPathComponent("packs", isDirectory: true)
  var resourceValues = URLResourceValues()
  resourceValues.isExcludedFromBackup = true
  try? FileManager.default.createDirectory(at: packDirectory, withIntermediateDirectories: true)
  try? packDirectory.setResourceValues(resourceValues)
}
`;

/** Returns `swiftSource`, an AppDelegate.swift, with the function and its call. It is idempotent. */
export function addPackBackupExclusion(swiftSource: string): string {
  if (swiftSource.includes(FUNCTION_NAME)) return swiftSource;
  if (!swiftSource.includes(CALL_ANCHOR))
    throw new Error(`AppDelegate.swift has no "${CALL_ANCHOR}" to insert ${FUNCTION_NAME} before`);
  return swiftSource.replace(CALL_ANCHOR, `${FUNCTION_NAME}()\n    ${CALL_ANCHOR}`) + SWIFT_FUNCTION;
}

/**
 * Keeps the language packs out of iCloud backups, as Apple requires for content that can be downloaded
 * again. expo-file-system cannot set this attribute.
 */
const withPackBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addPackBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withPackBackupExclusion;
