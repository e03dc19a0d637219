import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { FormScrollView } from './FormScrollView';
import { spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the content is a list or another view that scrolls by itself; it then has no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may cover the space that the footer leaves for it.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {isScrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
