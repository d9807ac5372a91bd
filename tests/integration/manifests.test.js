import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoCli';
import withoutSystemBackup from '@/plugins/withoutSystemBackup';
import { createTestPlatform } from '@/tests/support/testContext';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const readProjectFile = (filePath) => readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
const listCaptures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);
const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

function listDocumentedPermissions(systemName) {
  const section = readProjectFile('docs/building.md').split(`### ${systemName}\n`)[1].split('\n#')[0];
  return new Set(listCaptures(section, /^\| `([\w.]+)`/gm));
}

/** Returns the permissions that Gradle would merge in from the installed packages' manifests. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(path.join(PROJECT_DIRECTORY, manifestPath)))
    .flatMap((manifestPath) =>
      listCaptures(readProjectFile(manifestPath), /<uses-permission[^>]*android:name="([^"]+)"/g),
    );
}

let manifest, application, ios;

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
  const { modResults } = JSON.parse(output)._internal;
  manifest = modResults.android.manifest.manifest;
  application = manifest.application[0];
  ios = modResults.ios;
});

test('Android requests exactly the documented permissions, including those of libraries', () => {
  const libraryPermissions = listLibraryPermissions();
  expect(libraryPermissions).toContain('android.permission.CAMERA');
  const blockedPermissions = manifest['uses-permission'].filter(isRemoved).map(getName);
  const mergedPermissions = [...manifest['uses-permission'].map(getName), ...libraryPermissions]
    .filter((name) => !blockedPermissions.includes(name))
    .map((name) => name.replace(/^android\.permission\./, ''));
  expect(new Set(mergedPermissions)).toEqual(listDocumentedPermissions('Android'));
});

test('iOS declares exactly the documented usage descriptions', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(new Set(usageKeys)).toEqual(listDocumentedPermissions('iOS'));
});

test('iOS has no entitlement, background mode, file sharing, update check or arbitrary loads', () => {
  expect(ios.entitlements).toEqual({});
  for (const key of ['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])
    expect(ios.infoPlist).not.toHaveProperty(key);
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS adopts the scene life cycle', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
});

test('Android excludes every domain from cloud backup and device transfer', async () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
  });

  // Introspection skips the mods that write files.
  const { rootDirectory } = createTestPlatform();
  await withoutSystemBackup({}).mods.android.dangerous({
    modRequest: { platformProjectRoot: rootDirectory },
  });
  const resourcePath = `${application.$['android:dataExtractionRules'].slice(1)}.xml`;
  const rules = await XML.readXMLAsync({ path: path.join(rootDirectory, 'app/src/main/res', resourcePath) });

  const expectedExclusions = ['root', 'file', 'database', 'sharedpref']
    .flatMap((domain) => [domain, `device_${domain}`])
    .concat('external')
    .map((domain) => ({ $: { domain, path: '.' } }));
  const expectedSections = [{ exclude: expect.arrayContaining(expectedExclusions) }];
  expect(rules['data-extraction-rules']).toEqual({
    'cloud-backup': expectedSections,
    'device-transfer': expectedSections,
  });
});

test('Android starts no push messaging, update check or Play services download', () => {
  const metaData = Object.fromEntries(
    application['meta-data'].map((item) => [getName(item), item.$['android:value']]),
  );
  expect(metaData).toMatchObject({
    firebase_messaging_auto_init_enabled: 'false',
    'expo.modules.updates.ENABLED': 'false',
  });
  const { provider, receiver, service } = application;
  const initializers = provider.flatMap((element) => element['meta-data'] ?? []);
  expect([...provider, ...receiver, ...service, ...initializers].filter(isRemoved).map(getName)).toEqual([
    'com.google.firebase.provider.FirebaseInitProvider',
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    'com.google.android.gms.metadata.ModuleDependencies',
    'androidx.emoji2.text.EmojiCompatInitializer',
  ]);
});
