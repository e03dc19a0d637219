import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { Entrance } from '../interactive/Entrance';
import { AppText } from './AppText';
import { Button } from './Button';
import { radii, shadows, spacing } from './theme';
import { createThemedStyles } from './useTheme';

/** Draws the dialog that `confirmAction` requests. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = useDialogStore((state) => state.pending);
  // Keeps the modal mounted between two consecutive dialogs: iOS cannot present one while it dismisses another.
  const previous = useDeferredValue(current);
  const pending = current ?? previous;
  if (!pending) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={pending.title}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.backdrop}>
        <Entrance style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {pending.title}
          </AppText>
          <AppText color="textSecondary">{pending.message}</AppText>
          <View style={styles.actions}>
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={pending.cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={() => closeDialog(false)}
            />
          </View>
        </Entrance>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
