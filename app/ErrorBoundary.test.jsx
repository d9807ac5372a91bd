import { screen, userEvent } from '@testing-library/react-native';

import { AppText } from '@/components/ui';
import { renderWithTheme } from '@/tests/support/renderWithTheme';
import { createTestPlatform } from '@/tests/support/testContext';

import { ErrorBoundary } from './ErrorBoundary';

test('a render error shows a retry, which mounts the content again', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const readText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <AppText>{readText()}</AppText>;
  renderWithTheme(
    createTestPlatform().platform,
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  const retryButton = await screen.findByLabelText('Try again');
  errorSpy.mockClear();
  readText.mockReturnValue('Recovered');
  await userEvent.press(retryButton);
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
