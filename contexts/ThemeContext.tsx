import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from '../constants/theme';

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  /** Overrides the system appearance. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export const ThemeProvider = ({ scheme, children }: ThemeProviderProps) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
};

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
