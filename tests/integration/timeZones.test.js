import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { createTestPlatform } from '@/tests/support/testContext';

const TIME_ZONES = [
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
  'America/Santiago',
  'Asia/Kathmandu',
  'Europe/Berlin',
];
const MONTHS = ['2026-08', '2026-09', '2026-10'];

// Jest's sandbox cannot change the time zone, so a child process runs the services.
function readTotalsInEachZone(entries) {
  const input = JSON.stringify({
    rootDirectory: createTestPlatform().rootDirectory,
    entries,
    timeZones: TIME_ZONES,
    months: MONTHS,
  });
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/timeZoneProcess.js'], {
      input,
      env: { ...process.env, TSX_TSCONFIG_PATH: 'tests/tsconfig.json' },
    }),
  );
}

test('an entry dated 2026-08-31 in Auckland stays in August everywhere', () => {
  const totals = readTotalsInEachZone([
    { date: '2026-08-31', time: '23:59', minutes: 30, timeZone: 'Pacific/Auckland' },
  ]);
  expect(totals).toEqual(TIME_ZONES.map(() => [30, 0, 0]));
});

test('no total depends on the time zone of the write or of the read', () => {
  const entryArbitrary = fc.record({
    date: fc.constantFrom(
      '2026-08-01',
      '2026-08-31',
      '2026-09-01',
      '2026-09-06',
      '2026-09-30',
      '2026-10-25',
      '2026-10-31',
    ),
    time: fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
    minutes: fc.integer({ min: 1, max: 14 }),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });
  fc.assert(
    fc.property(fc.array(entryArbitrary, { minLength: 100, maxLength: 100 }), (entries) => {
      const expectedTotals = MONTHS.map((month) =>
        entries.reduce((total, { date, minutes }) => total + (date.startsWith(month) ? minutes : 0), 0),
      );
      expect(readTotalsInEachZone(entries)).toEqual(TIME_ZONES.map(() => expectedTotals));
    }),
    { numRuns: 2, endOnFailure: true },
  );
});
