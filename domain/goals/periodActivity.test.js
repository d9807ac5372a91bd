import { buildDayTotals } from '.';

test('buildDayTotals counts a study once a day, and its first visit once a month', () => {
  const studyVisits = [
    { date: '2027-01-01', returnVisitId: 'a' },
    { date: '2027-01-01', returnVisitId: 'b' },
    { date: '2027-01-01', returnVisitId: 'a' },
    { date: '2027-01-02', returnVisitId: 'a' },
  ];
  expect(buildDayTotals('2027-01', [], studyVisits).slice(0, 2)).toMatchObject([
    { studies: 2, firstVisitStudies: 2 },
    { studies: 1, firstVisitStudies: 0 },
  ]);
});
