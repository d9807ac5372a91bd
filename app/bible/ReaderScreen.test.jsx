import { screen, userEvent } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/support/renderApp';

test('a long press and a plain press both open the verse actions', async () => {
  await renderApp();
  await pressControl('Get started');
  await pressControl('Finish');
  await userEvent.press(await screen.findByRole('tab', { name: 'Bible' }));
  await pressControl('Start reading');

  await userEvent.longPress(await screen.findByLabelText(/^Verse 1: In the beginning/), { duration: 800 });
  await pressControl('Pink');
  await pressControl(/Pink highlight\.$/);
  await pressControl('Bookmark');
  expect(await screen.findByLabelText(/^Verse 1: .* Pink highlight\. Bookmarked\.$/)).toBeOnTheScreen();
});
