import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES_BY_NAME } from '@/constants/theme';
import { usePlatform } from '@/hooks/core';
import { ThemeContext } from '@/hooks/preferences';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  readPreferences,
  writePreferences,
} from '@/services/preferences';

export function ThemeProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    readPreferences(platform).then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, [platform]);

  const state = useMemo(
    () =>
      preferences && {
        preferences,
        theme: THEMES_BY_NAME[preferences.theme === 'system' ? systemThemeName : preferences.theme],
        updatePreferences(changes: Partial<Preferences>) {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          return writePreferences(platform, nextPreferences);
        },
      },
    [platform, preferences, systemThemeName],
  );

  const backgroundColor = state?.theme.colors.background;
  useEffect(() => {
    if (backgroundColor) platform.systemUi.setRootBackgroundColor(backgroundColor);
  }, [platform, backgroundColor]);

  return state && <ThemeContext value={state}>{children}</ThemeContext>;
}
