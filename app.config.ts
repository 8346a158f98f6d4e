// Lets this file and the local plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { APP_SCHEME, SHORTCUT_IDS } from './lib/links';
import { PALETTES } from './lib/theme';
import { version } from './package.json';
import { readBuildEnvironment } from './plugins/build-environment';
import { LOCALES } from './plugins/locales';
import { WIDGET_NAMES } from './widgets/names';

const { appId, ...buildSettings } = readBuildEnvironment(process.env);
const colors = PALETTES.dark;

/** Raise it for every upload to a store. */
const BUILD_NUMBER = 3;

const SHARED_WIDGET_OPTIONS = {
  label: '@string/widget_label',
  minWidth: '250dp',
  targetCellWidth: 4,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const widgetOptions: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf',
    './node_modules/@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf',
  ],
  widgets: [
    {
      ...SHARED_WIDGET_OPTIONS,
      name: WIDGET_NAMES.card,
      minHeight: '110dp',
      targetCellHeight: 2,
      previewImage: './assets/images/widget-card.png',
    },
    {
      ...SHARED_WIDGET_OPTIONS,
      name: WIDGET_NAMES.row,
      minHeight: '40dp',
      targetCellHeight: 1,
      previewImage: './assets/images/widget-row.png',
    },
  ],
};

const shortcutIcons = Object.fromEntries(
  SHORTCUT_IDS.map((id) => [
    `shortcut_${id}`,
    { foregroundImage: `./assets/images/shortcut-${id}.png`, backgroundColor: colors.background },
  ]),
);

const config: ExpoConfig = {
  name: 'Tulay',
  slug: 'tulay',
  version,
  scheme: APP_SCHEME,
  platforms: ['android', 'ios'],
  // Full-screen View overrides this through expo-screen-orientation.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: colors.background,
  icon: './assets/images/icon.png',
  locales: LOCALES,
  experiments: { typedRoutes: true },
  extra: { buildSettings },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    supportsTablet: true,
    // An iPad ignores orientation locks in Split View.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...LOCALES.en.ios,
      CFBundleAllowMixedLocalizations: true,
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/themed-icon.png',
      backgroundColor: colors.primary,
    },
    // Expo's template and libraries declare these. Files and photos come through the system pickers.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Plugins change a file in reverse order, so this has to precede expo-notifications.
    './plugins/without-remote-push.ts',
    './plugins/with-backup-rules.ts',
    './plugins/with-pack-backup-exclusion.ts',
    './plugins/with-japanese-glyphs.ts',
    ['./plugins/with-android-strings.ts', LOCALES.en.android],
    '@react-native-community/datetimepicker',
    'expo-asset',
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-font',
    'expo-iap',
    'expo-image',
    'expo-image-picker',
    'expo-localization',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: colors.primary }],
    ['expo-quick-actions', { androidIcons: shortcutIcons }],
    'expo-router',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        backgroundColor: colors.primary,
        // Android 12 and later clip the image to a circle, so only iOS shows the name.
        android: { image: './assets/images/logo.png', imageWidth: 160 },
        ios: { image: './assets/images/splash.png', imageWidth: 260 },
      },
    ],
    'expo-sqlite',
    ['react-native-android-widget', widgetOptions],
  ],
};

export default config;
