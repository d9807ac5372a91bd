import { EXPO_MODULES } from '@/tests/support/nativeModules';

import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { t } from '@/constants/text';
import { createNativePlatform } from '@/platform/native';
import { restoreArchive } from '@/services/backup';
import { writeArchive } from '@/services/backup/writeArchive';
import { buildWorkbook } from '@/services/documents/workbook';
import { parseRosterFile } from '@/services/roster/rosterFile';
import { openStorage } from '@/services/storage';
import { saveReturnVisit } from '@/services/visits';
import { addImage, dumpData, PASSPHRASE } from '@/tests/support/backup';
import { CONTRACT_CASES } from '@/tests/support/platformContract';
import { pressControl } from '@/tests/support/renderApp';

test('index.ts registers an app that starts on the native platform and saves an entry', async () => {
  const { ExpoScreenCapture, ExpoSplashScreen } = EXPO_MODULES;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('@/index');
  expect(ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const Root = getRootComponent();

  render(<Root />);
  await pressControl('Get started');
  await pressControl('Finish');
  await pressControl('Log activity');
  await userEvent.paste(await screen.findByLabelText('Minutes'), '90');
  await pressControl('Save');
  expect(await screen.findByLabelText('Hours: 1 h 30 min')).toBeOnTheScreen();
  expect(ExpoSplashScreen.hide).toHaveBeenCalled();
  expect(
    Platform.select({
      ios: ExpoScreenCapture.enableAppSwitcherProtection,
      android: ExpoScreenCapture.preventScreenCapture,
    }),
  ).toHaveBeenCalled();
});

test('expo-notifications accepts the trigger of a reminder', async () => {
  const triggerTimeMs = Date.UTC(2040, 2, 4, 9, 30);
  await createNativePlatform().notifications.schedule(
    { identifier: 'visit:1', title: 'Title', body: 'Body', triggerTimeMs },
    '2040-03-04T09:30',
  );
  expect(EXPO_MODULES.ExpoNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'visit:1',
    expect.objectContaining({ title: 'Title', body: 'Body' }),
    Platform.select({
      ios: { type: 'calendar', year: 2040, month: 3, day: 4, hour: 9, minute: 30, repeats: false },
      android: { type: 'date', timestamp: triggerTimeMs, channelId: 'reminders' },
    }),
  );
});

test('an archive with an image is written and restored through the native adapters', async () => {
  const platform = createNativePlatform();
  const context = await openStorage(platform);
  await saveReturnVisit(context, { label: 'Zoë 🌾' });
  await addImage(
    context,
    Uint8Array.from({ length: 300_000 }, (_, index) => index % 251),
  );
  const expectedData = await dumpData(context);
  await writeArchive(context, 'cache/test.sheaf', PASSPHRASE);
  await saveReturnVisit(context, { label: 'Added after the backup' });

  const source = await platform.files.openFile('cache/test.sheaf');
  await restoreArchive({ platform, context }, source, PASSPHRASE, { waitForUser: async () => {} });
  expect(await dumpData(context)).toEqual(expectedData);
  await context.database.destroy();
});

test('the preset lacks what Hermes lacks, and plurals use the polyfill', () => {
  expect([[].toSorted, Intl.ListFormat, globalThis.crypto]).toEqual([undefined, undefined, undefined]);
  expect(Intl.PluralRules.polyfill).toBe(true);
  const [singular, plural] = [1, 2].map((count) => t('badges.celebration.title', { count }));
  expect([singular, plural]).toEqual([expect.stringMatching(/badge$/), expect.stringMatching(/badges$/)]);
});

test("the spreadsheet and CSV libraries need only the phone's built-ins", async () => {
  const header = ['Name', 'Group'];
  const rows = Array.from({ length: 300 }, (_, index) => [`Zoë Reis ${index}`, 'North']);
  const bytesByFileName = {
    'roster.xlsx': await buildWorkbook([{ name: 'Roster', header, rows }]),
    'roster.csv': new TextEncoder().encode([header, ...rows].join('\n')),
  };
  for (const [fileName, bytes] of Object.entries(bytesByFileName)) {
    const roster = await parseRosterFile({ fileName, bytes });
    expect(roster.validationErrors).toEqual([]);
    expect(JSON.stringify(roster)).toContain('Zoë Reis 299');
  }
});

test.each(CONTRACT_CASES)('native adapters: $name', async ({ run, expected }) => {
  expect(await run(createNativePlatform())).toEqual(expected);
});
