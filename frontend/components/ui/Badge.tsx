import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { radii, spacing, tones, type Tone } from './theme';
import { useTheme } from './useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="caption" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at its content's width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
