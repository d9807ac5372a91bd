import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { OverlayLayers } from '@/app/OverlayLayers';
import { ServicesProvider } from '@/app/storage/ServicesProvider';
import { THEMES_BY_NAME } from '@/constants/theme';
import { BADGE_DEFINITIONS } from '@/domain/badges';
import { ThemeContext } from '@/hooks/preferences';
import { saveEntry } from '@/services/activity';
import { getLockController } from '@/services/lock';
import { renderWithTheme } from '@/tests/support/renderWithTheme';
import { createTestContext } from '@/tests/support/testContext';

import { BadgeArt } from './BadgeArt';
import { BadgeCelebration } from './BadgeCelebration';

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

afterEach(() => jest.useRealTimers());

test('each badge renders a distinct set of shapes', () => {
  const drawings = BADGE_DEFINITIONS.map((definition) => {
    render(
      <ThemeContext value={{ theme: THEMES_BY_NAME.light }}>
        <BadgeArt definition={definition} size={72} />
      </ThemeContext>,
    );
    return screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d);
  });
  expect(drawings.flat().filter((path) => !/^M[\d\s.\-MLHVCSQAZ]+$/i.test(path))).toEqual([]);
  expect(new Set(drawings.map(String)).size).toBe(25);
});

test('the celebration waits for the lock to open, and then plays once', async () => {
  const context = await createTestContext();
  jest.useFakeTimers();
  const lockController = getLockController(context.platform);
  lockController.lockNow();
  renderWithTheme(
    context.platform,
    <ServicesProvider context={context}>
      <OverlayLayers>
        <BadgeCelebration />
      </OverlayLayers>
    </ServicesProvider>,
  );
  const findCelebration = () => screen.queryByLabelText('Well done! A new badge: First log');
  const countHaptics = () => context.device.events.filter((event) => event.startsWith('haptic')).length;

  await advanceTimers(100);
  await advanceTimers(100);
  await act(() => saveEntry(context, { date: '2027-01-15', minutes: 30 }));
  await advanceTimers(100);
  await advanceTimers(1000);
  expect([findCelebration(), countHaptics()]).toEqual([null, 0]);

  await act(() => lockController.unlock());
  await advanceTimers(1000);
  expect(findCelebration()).toBeOnTheScreen();
  await advanceTimers(5000);
  await advanceTimers(1000);
  expect([findCelebration(), countHaptics()]).toEqual([null, 1]);
});
