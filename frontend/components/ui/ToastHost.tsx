import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../stores/toastStore';
import { Entrance } from '../interactive/Entrance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { radii, shadows, spacing } from './theme';
import { createThemedStyles } from './useTheme';

const TOAST_DURATION_MS = 4000;
const iconByKind = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

/** Draws the message that `showToast` requests. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Entrance key={toast.message} role="status" style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon name={iconByKind[toast.kind]} color="background" />
      <AppText variant="label" color="background" style={styles.message}>
        {toast.message}
      </AppText>
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flex: 1 },
}));
