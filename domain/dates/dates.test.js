import {
  addDays,
  addMonths,
  formatDuration,
  formatTime,
  formatYear,
  getLastDay,
  getReportingMonth,
  getWeekday,
  getYearStartMonth,
  listMonths,
  resetTimeZone,
  setTimeFormat,
  toDay,
} from '.';

test.each([
  ['2027-01-03', '2026-12'],
  ['2027-01-20', '2026-12'],
  ['2027-01-21', '2027-01'],
])('the reporting month on %s is %s', (currentDate, expectedMonth) => {
  expect(getReportingMonth(currentDate)).toBe(expectedMonth);
});

test('a year starts in September by default and is labelled with both years', () => {
  expect(getYearStartMonth('2027-08')).toBe('2026-09');
  expect(getYearStartMonth('2027-09')).toBe('2027-09');
  expect(formatYear('2026-09')).toBe('2026–27');
  expect(formatYear(getYearStartMonth('2027-08', 1))).toBe('2027');
});

test('calendar arithmetic crosses year ends, leap days and daylight-saving changes', () => {
  expect(addMonths('2027-01', -13)).toBe('2025-12');
  expect(listMonths('2026-12', '2027-02')).toEqual(['2026-12', '2027-01', '2027-02']);
  expect(listMonths('2027-03', '2027-01')).toEqual([]);
  expect(getLastDay('2028-02')).toBe('2028-02-29');
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(getWeekday('2027-01-03')).toBe(7);
});

test.each([
  [0, '0 h'],
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formatDuration(%i) is "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('formatTime follows the 24-hour setting over the locale', () => {
  const localeText = formatTime('13:30');
  setTimeFormat(true);
  expect(formatTime('00:30')).toMatch(/^0?0:30$/);
  expect(formatTime('13:30')).toBe('13:30');
  setTimeFormat(false);
  expect(formatTime('12:30')).toMatch(/^12:30\spm$/i);
  setTimeFormat(null);
  expect(formatTime('13:30')).toBe(localeText);
});

test.each([
  ['Pacific/Auckland', '2026-09-01'],
  ['Pacific/Honolulu', '2026-08-31'],
])('toDay follows the system to %s while Date keeps its zone', (timeZone, expectedDay) => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
  resetTimeZone();
  expect(toDay(new Date('2026-08-31T12:30Z'))).toBe(expectedDay);
  constructorSpy.mockRestore();
});
