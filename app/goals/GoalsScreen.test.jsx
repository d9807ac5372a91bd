import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { saveEntry } from '@/services/activity';
import { saveGoal, saveWeeklyPlan } from '@/services/goals';
import { completeOnboarding } from '@/services/settings';
import { renderApp } from '@/tests/support/renderApp';

/** Gives the chart a width, as the native layout pass would, and returns its path data. */
async function layOutChart(label) {
  const chart = await screen.findByLabelText(label);
  fireEvent(within(chart).getAllByRole('button').at(-1), 'layout', {
    nativeEvent: { layout: { width: 270 } },
  });
  return chart.findAllByType('RNSVGPath').map((path) => path.props.d);
}

test('the Goals tab draws its charts with native SVG views', async () => {
  await renderApp(async (context) => {
    await completeOnboarding(context, { mode: 'simple', modules: ['goals'], role: 'regular_pioneer' });
    await saveGoal(context, { metric: 'hours', period: 'month', target: 10, startMonth: '2027-01' });
    await saveWeeklyPlan(context, { plannedMinutes: [0, 0, 0, 0, 0, 120, 0] });
    await saveEntry(context, { date: '2027-01-12', minutes: 300 });
  });
  expect(await screen.findByText('50%')).toBeOnTheScreen();
  const barPaths = await layOutChart('Hours by month');
  const linePaths = await layOutChart('Hours: running total');
  expect([barPaths.length, linePaths.length]).toEqual([2, 5]);
  expect([...barPaths, ...linePaths].join()).not.toMatch(/NaN|Infinity|undefined/);

  await userEvent.press(screen.getByLabelText(/^December 2026/));
  expect(screen.getByText('December 2026', { includeHiddenElements: true })).toBeOnTheScreen();
  await userEvent.press(screen.getByLabelText('Later: Hours by month'));
  expect(screen.queryByText('December 2026', { includeHiddenElements: true })).toBeNull();
});
