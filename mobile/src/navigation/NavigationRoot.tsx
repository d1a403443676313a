import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { useTheme } from '../theme';
import { createLinking } from './linking';

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { serverUrl } = useServices();
  const { scheme, colors } = useTheme();
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [scheme, colors],
  );
  return (
    // A title would put decrypted names into the browser's history.
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
