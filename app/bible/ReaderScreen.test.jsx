import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createTestPlatform } from '@/tests/support/testContext';

// Jest does not compile the sheet's worklets, so the library's own mock is used.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

test('a long press and a plain press both open the verse actions', async () => {
  render(<App platform={createTestPlatform().platform} />);
  await userEvent.press(await screen.findByLabelText('Get started'));
  await userEvent.press(await screen.findByRole('tab', { name: 'Bible' }));
  await userEvent.press(await screen.findByLabelText('Start reading'));

  await userEvent.longPress(await screen.findByLabelText(/^Verse 1: In the beginning/), { duration: 800 });
  await userEvent.press(await screen.findByLabelText('Pink'));
  await userEvent.press(await screen.findByLabelText(/Pink highlight\.$/));
  await userEvent.press(await screen.findByLabelText('Bookmark'));
  expect(await screen.findByLabelText(/^Verse 1: .* Pink highlight\. Bookmarked\.$/)).toBeOnTheScreen();
});
