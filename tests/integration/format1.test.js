// The fixtures are what release 1.0.0 wrote. Every later release must open them, so they are never regenerated.
import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';

import { MIGRATIONS } from '@/db/migrations';
import { getMonthReport } from '@/services/reports';
import { openStorage } from '@/services/storage';
import expectedData from '@/tests/fixtures/v1-expected.json';
import secrets from '@/tests/fixtures/v1-installation/secrets.json';
import { dumpData, restoreBytes } from '@/tests/support/backup';
import { createTestContext, createTestPlatform } from '@/tests/support/testContext';

async function expectFixtureData(context) {
  // A later migration may add tables and columns, but it must keep these values.
  expect(await dumpData(context)).toMatchObject(expectedData);
  expect(await getMonthReport(context, '2026-12')).toMatchObject({
    figures: { minutes: 90, carriedOutMinutes: 30, studies: 1, returnVisits: 1, comment: 'Away for a week' },
    submission: { submittedDate: '2027-01-15', figures: { comment: 'Away' } },
  });
}

test('the released migration is unchanged, because a schema change needs a new migration', () => {
  expect(createHash('sha256').update(MIGRATIONS[0]).digest('hex')).toBe(
    'c3b44ef3fd6e72e358b17bfc5c8a3c0787cea7ac6d21924b603f87af71f264e4',
  );
});

test('the fixture has images and rows in every table', () => {
  expect(Object.keys(expectedData).filter((name) => expectedData[name].length === 0)).toEqual([]);
});

test('a format 1 archive restores whole', async () => {
  const context = await createTestContext();
  await restoreBytes(context, readFileSync('tests/fixtures/v1.sheaf'), { passphrase: 'fixture passphrase' });
  await expectFixtureData(context);
});

test('a format 1 encrypted database and its images open whole', async () => {
  const { platform, rootDirectory } = createTestPlatform();
  cpSync('tests/fixtures/v1-installation', rootDirectory, { recursive: true });
  for (const [key, value] of Object.entries(secrets)) await platform.secrets.setItem(key, value);
  const context = await openStorage(platform);
  await expectFixtureData(context).finally(() => context.database.destroy());
});
