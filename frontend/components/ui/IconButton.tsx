import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, radii, tones, type ColorName } from './theme';
import { useTheme } from './useTheme';

const variants = {
  surface: { foreground: 'text', background: 'surface' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  tinted: tones.accent,
  primary: { foreground: 'onAccent', background: 'accent' },
  plain: { foreground: 'textSecondary', background: 'transparent' },
  overlay: tones.overlay,
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  iconColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconColor,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = variants[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={iconColor ?? foreground} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
