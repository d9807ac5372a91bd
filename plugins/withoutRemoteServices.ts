import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const createRemovalMarker = (name: string) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

/** Children of `<application>`, by tag. They override what libraries contribute to the merged manifest. */
const ELEMENTS_BY_TAG = {
  'meta-data': [{ $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' } }],
  receiver: [createRemovalMarker('com.google.firebase.iid.FirebaseInstanceIdReceiver')],
  // expo-image-picker declares this so that Play services downloads a photo picker on older systems.
  service: [createRemovalMarker('com.google.android.gms.metadata.ModuleDependencies')],
  provider: [
    // expo-notifications links Firebase Cloud Messaging, which this provider would initialize at launch.
    createRemovalMarker('com.google.firebase.provider.FirebaseInitProvider'),
    {
      $: {
        'android:name': 'androidx.startup.InitializationProvider',
        'android:authorities': '${applicationId}.androidx-startup',
        'android:exported': 'false',
        'tools:node': 'merge',
        'tools:ignore': 'MissingClass',
      },
      // AppCompat would request a downloadable emoji font from Play services at launch.
      'meta-data': [createRemovalMarker('androidx.emoji2.text.EmojiCompatInitializer')],
    },
  ],
};

/** Removes push messaging, and the library components that cause a request without a call from the app. */
const withoutRemoteServices: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(configWithoutPush, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, elements] of Object.entries(ELEMENTS_BY_TAG)) {
      const names = elements.map(({ $ }) => $['android:name']);
      const existingElements: AndroidConfig.Manifest.ManifestMetaData[] = Reflect.get(application, tag) ?? [];
      // A repeated prebuild starts from the previous output.
      const otherElements = existingElements.filter(({ $ }) => !names.includes($['android:name']));
      Object.assign(application, { [tag]: [...otherElements, ...elements] });
    }
    return modConfig;
  });
};

export default withoutRemoteServices;
