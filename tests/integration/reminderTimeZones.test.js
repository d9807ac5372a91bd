import { execFileSync } from 'node:child_process';

import { createTestPlatform } from '@/tests/support/testContext';

let instantsByZone;

// Jest's sandbox cannot change the time zone, so a child process runs the services.
beforeAll(() => {
  const input = JSON.stringify({
    rootDirectory: createTestPlatform().rootDirectory,
    timeZones: ['Europe/Berlin', 'Pacific/Honolulu', 'Asia/Kathmandu', 'Pacific/Kiritimati'],
    returnVisitsById: {
      dayOnly: { nextVisitDate: '2027-03-10' },
      midnight: { nextVisitDate: '2027-03-28', nextVisitTime: '00:00' },
      afterTransition: { nextVisitDate: '2027-10-31' },
      repeatedHour: { nextVisitDate: '2027-10-31', nextVisitTime: '02:30' },
    },
    assignmentsById: {
      oneDayBefore: { date: '2027-03-28', time: '10:00', reminderMinutes: 1440 },
      skippedHour: { date: '2027-03-28', time: '03:15', reminderMinutes: 30 },
    },
  });
  instantsByZone = JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/reminderTimeZoneProcess.js'], {
      input,
      env: { ...process.env, TSX_TSCONFIG_PATH: 'tests/tsconfig.json' },
    }),
  );
});

test('in Berlin, one day before 2027-03-28 10:00 is 27 March at 10:00', () => {
  expect(instantsByZone['Europe/Berlin']['assignment:oneDayBefore']).toBe(
    Date.parse('2027-03-27T10:00+01:00'),
  );
});

test.each([
  ['Europe/Berlin', '+01:00'],
  ['Pacific/Honolulu', '-10:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Kiritimati', '+14:00'],
])('a 09:00 visit is scheduled at 09:00 after the zone changes to %s', (timeZone, utcOffset) => {
  expect(instantsByZone[timeZone]['visit:dayOnly']).toBe(Date.parse(`2027-03-10T09:00${utcOffset}`));
});

test.each([
  ['visit:midnight', '2027-03-28T00:00+01:00'],
  ['assignment:skippedHour', '2027-03-28T01:45+01:00'],
  ['visit:repeatedHour', '2027-10-31T02:30+02:00'],
  ['visit:afterTransition', '2027-10-31T09:00+01:00'],
])('on the day of a daylight-saving change, %s is scheduled at %s', (identifier, expectedTime) => {
  expect(instantsByZone['Europe/Berlin'][identifier]).toBe(Date.parse(expectedTime));
});
