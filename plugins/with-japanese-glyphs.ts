import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const FUNCTION_NAME = 'appendJapaneseLocale';

/** Android resets the default locale list before each of these, so the function runs after both. */
const CALL_ANCHORS = ['super.onCreate()', 'super.onConfigurationChanged(newConfig)'];

const KOTLIN_FUNCTION = `
// Text falls back to the first CJK language in the default locale list, and to Chinese when there is none.
private fun ${FUNCTION_NAME}() {
  val defaultLocales = android.os.LocaleList.getDefault()
  val locales = List(defaultLocales.size()) { index -> defaultLocales.get(index) }
  if (locales.any { locale -> locale.language == "ja" }) return
  android.os.LocaleList.setDefault(android.os.LocaleList(*(locales + java.util.Locale.JAPAN).toTypedArray()))
}
`;

/** Returns `kotlinSource`, a MainApplication.kt, with the function and its calls. It is idempotent. */
export function addJapaneseLocale(kotlinSource: string): string {
  if (kotlinSource.includes(FUNCTION_NAME)) return kotlinSource;
  let source = kotlinSource;
  for (const anchor of CALL_ANCHORS) {
    if (!source.includes(anchor))
      throw new Error(`MainApplication.kt has no "${anchor}" to insert ${FUNCTION_NAME} after`);
    source = source.replace(anchor, `${anchor}\n    ${FUNCTION_NAME}()`);
  }
  return source + KOTLIN_FUNCTION;
}

/**
 * Gives kanji their Japanese forms on an Android phone set to another language. React Native has no
 * per-text locale, so this changes the process's default, which text, inputs, images and the widget use.
 */
const withJapaneseGlyphs: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = addJapaneseLocale(modConfig.modResults.contents);
    return modConfig;
  });

export default withJapaneseGlyphs;
