import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/support/renderApp';

test('a long press and a plain press both open the verse actions, and the end of a fling is saved', async () => {
  await renderApp();
  await pressControl('Get started');
  await pressControl('Finish');
  await userEvent.press(await screen.findByRole('tab', { name: 'Bible' }));
  await pressControl('Start reading');

  for (const row of await screen.findAllByLabelText(/^Verse \d+: /))
    fireEvent(row, 'layout', { nativeEvent: { layout: { width: 390, height: 100 } } });
  await userEvent.longPress(await screen.findByLabelText(/^Verse 1: In the beginning/), { duration: 800 });
  await pressControl('Pink');
  await pressControl(/Pink highlight\.$/);
  await pressControl('Bookmark');
  expect(await screen.findByLabelText(/^Verse 1: .* Pink highlight\. Bookmarked\.$/)).toBeOnTheScreen();

  fireEvent(screen.getByLabelText(/^Verse 1: /), 'momentumScrollEnd', {
    nativeEvent: {
      contentOffset: { y: 400 },
      contentSize: { width: 390, height: 3100 },
      layoutMeasurement: { height: 600 },
    },
  });
  await pressControl('Back');
  expect(await screen.findByText('Genesis 1:5')).toBeOnTheScreen();
});
