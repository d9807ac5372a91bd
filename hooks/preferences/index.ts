import { createContext } from 'react';

import type { Theme } from '@/constants/theme';
import { useRequiredContext } from '@/hooks/core';
import type { Preferences } from '@/services/preferences';

interface ThemeState {
  theme: Theme;
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export const ThemeContext = createContext<ThemeState | null>(null);

export const usePreferences = () => useRequiredContext(ThemeContext, 'ThemeProvider');
export const useTheme = () => usePreferences().theme;
