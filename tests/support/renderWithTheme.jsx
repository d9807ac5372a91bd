import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/components/ui';
import { PlatformContext } from '@/hooks/core';

/** Mounts one part of the app, with the providers that every component needs. */
export function renderWithTheme(platform, element) {
  render(
    <PlatformContext value={platform}>
      <ThemeProvider>{element}</ThemeProvider>
    </PlatformContext>,
  );
}
