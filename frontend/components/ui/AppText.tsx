import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, type ColorName } from './theme';
import { useTheme } from './useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for prices and values that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
