import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemePreference } from '@/src/types/settings';

import { getTheme, type Theme } from './theme';

const ThemeContext = createContext(getTheme({ isDark: false, highContrast: false }));

interface ThemeProviderProps {
  preference: ThemePreference;
  highContrast: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  highContrast,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return <ThemeContext value={getTheme({ isDark, highContrast })}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
