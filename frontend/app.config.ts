import type { ExpoConfig } from 'expo/config';
// Expo reads this file with plain Node, which needs a loader for the TypeScript that it imports.
import 'tsx/cjs';
import { DEFAULT_APP_ID } from '../domain/appId';
import { textsIn } from '../domain/i18n/resources';
import { LANGUAGES } from '../domain/language';
import { version } from '../package.json';
import { withoutFirebaseAutoInit } from './plugins/withoutFirebaseAutoInit';
import { dark } from './theme/palettes';
import unusedPermissions from './unusedPermissions.json';

// All of these are the publisher's to supply at build time.
const {
  APP_ID = DEFAULT_APP_ID,
  APPLE_TEAM_ID,
  BUILD_NUMBER = '1',
  GOOGLE_SERVICES_FILE,
} = process.env as Record<string, string | undefined>;

const en = textsIn('en');
const widget = { name: 'NextFlight', description: en.widget.description };

const config: ExpoConfig = {
  name: en.app.name,
  slug: 'airport-flight-status',
  version,
  scheme: 'bakuflights',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => {
      const { name } = textsIn(language).app;
      return [language, { ios: { CFBundleDisplayName: name }, android: { app_name: name } }];
    }),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: APPLE_TEAM_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // A backup would carry the follows off the device, and restore one phone's push token onto another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: dark.page,
    },
    // Expo's template and libraries ask for these, most of them for launcher badges.
    blockedPermissions: unusedPermissions,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    // An app built with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: dark.accentFill, enableBackgroundRemoteNotifications: true },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        // Gives each live activity a push token.
        enablePushNotifications: true,
        widgets: [
          {
            ...widget,
            displayName: en.widget.name,
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
          },
        ],
      },
    ],
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: en.widget.name,
            minWidth: '180dp',
            minHeight: '110dp',
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 1_800_000,
          },
        ],
      },
    ],
  ],
};

export default withoutFirebaseAutoInit(config);
