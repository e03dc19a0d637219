import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from './AppText';
import { IsInsideSheetContext } from './AppTextInput';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { radii, spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered in a portal above the navigator, so `useRoute` and screen-level contexts are unavailable. */
  children: ReactNode;
}

/** VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the navigator. */
function Container({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={containerStyles.container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: { style?: View['props']['style'] }): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** A modal bottom sheet as high as its content. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) sheetRef.current?.present();
    else sheetRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.handle} />
          <Row>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" variant="neutral" label={t('common.close')} onPress={onClose} />
          </Row>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const containerStyles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    pointerEvents: 'none',
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginBottom: -spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  title: { flex: 1 },
}));
