import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { spacing, type Tone } from './theme';
import { createThemedStyles } from './useTheme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <AppText color={tone === 'danger' ? 'danger' : 'text'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && !isOption && <Icon name="chevron-forward" size={18} color="outline" />)}
      {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
}));
