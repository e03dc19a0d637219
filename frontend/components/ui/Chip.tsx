import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE, radii, spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** `radio` or `checkbox` announces `isSelected`; a `button` chip only opens or runs something. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, isSelected = false, icon, role = 'button' }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
