import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/useServices';
import { useAppSelector } from '../state/store';
import { ThemeContext, themes } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { applyAppearance } = useServices();
  const choice = useAppSelector((state) => state.appearance.choice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];
  useEffect(() => applyAppearance(choice, theme.colors.page), [applyAppearance, choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
