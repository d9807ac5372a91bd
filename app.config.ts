import type { ExpoConfig } from 'expo/config';

const NAVY = '#0b1a3a';
const applicationId = process.env.SHEAF_APPLICATION_ID ?? 'app.sheaf.tracker';
const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
const faceIDPermission = 'Sheaf uses Face ID to unlock your records.';

/** Apple's required-reason codes for the APIs that React Native, SQLite and the Expo modules call. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Collected only from users who create a backup account. */
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID'];

const config: ExpoConfig = {
  name: 'Sheaf',
  slug: 'sheaf',
  owner: process.env.SHEAF_EXPO_OWNER,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  updates: { enabled: false },
  extra: { eas: { projectId: process.env.SHEAF_EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    infoPlist: {
      // Development builds load their bundle from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    // Mods run in reverse order, so these three see what the plugins below them have added.
    './plugins/withoutRemoteServices',
    './plugins/withoutSystemBackup',
    './plugins/withoutUnusedPermissions',
    // Otherwise a release also registers the development client's URL scheme.
    ['expo-dev-client', { addGeneratedScheme: !isReleaseBuild }],
    // Without the scene life cycle, an app that Xcode 27 builds is terminated at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sheaf attaches the territory maps that you choose.',
        // The module links the camera API, so App Store Connect rejects an upload without this text (ITMS-90683).
        cameraPermission:
          'Sheaf never opens the camera. Territory maps come from the photos that you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: NAVY }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    'react-native-quick-crypto',
  ],
};

export default config;
