import type { ExpoConfig } from 'expo/config';

const NAVY = '#0b1a3a';
const applicationId = process.env.SHEAF_APPLICATION_ID ?? 'app.sheaf.tracker';

const config: ExpoConfig = {
  name: 'Sheaf',
  slug: 'sheaf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Sheaf uses Face ID to unlock your records.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Sheaf attaches the territory maps that you choose.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: NAVY }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    'react-native-quick-crypto',
  ],
};

export default config;
