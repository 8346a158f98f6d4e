import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/** Adds default string resources. Expo's `locales` writes only the translations, which Android rejects alone. */
const withAndroidStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

export default withAndroidStrings;
