import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised, ...shadows.card },
  label: { flexShrink: 1 },
}));
