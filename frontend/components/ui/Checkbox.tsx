import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MIN_TOUCH_SIZE, spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      pressedScale={0.99}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
