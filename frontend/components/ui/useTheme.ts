import { StyleSheet, useColorScheme } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { darkColors, lightColors, type ThemeColors } from './theme';

export function useTheme(): { colors: ThemeColors; isDark: boolean } {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** Builds the style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
