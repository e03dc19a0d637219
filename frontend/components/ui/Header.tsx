import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { MIN_TOUCH_SIZE, spacing } from './theme';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a screen that opens over the tabs. */
export function Header({ title, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="subheading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The header of a tab. */
export function LargeHeader({
  title,
  subtitle,
  trailing,
}: HeaderProps & { subtitle?: string }): ReactElement {
  return (
    <View style={[styles.header, styles.large]}>
      <View style={styles.title}>
        <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { paddingTop: spacing.lg },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
