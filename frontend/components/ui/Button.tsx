import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, radii, spacing, tones } from './theme';
import { useTheme } from './useTheme';

const variants = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: tones.accent,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  plain: { foreground: 'accent', background: 'transparent' },
  danger: tones.danger,
  overlay: tones.overlay,
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = variants[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'label' : 'subheading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  regular: { minHeight: 54 },
  small: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
