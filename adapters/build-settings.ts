import Constants from 'expo-constants';

import { buildSettingsSchema, type BuildSettings } from '@/lib/build-settings';

/** Returns the settings that app.config.ts validated and embedded. `serverUrl` has no trailing slash. */
export function getBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra?.buildSettings);
}
