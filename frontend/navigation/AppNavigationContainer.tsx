import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemedStatusBar, useTheme } from '../components/ui';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

export function AppNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <ThemedStatusBar />
      {children}
    </NavigationContainer>
  );
}
