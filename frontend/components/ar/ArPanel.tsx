import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { Entrance } from '../interactive/Entrance';
import {
  AppText,
  createThemedStyles,
  FormScrollView,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  Row,
  shadows,
  spacing,
} from '../ui';

interface ArPanelProps {
  title: string;
  /** Omitted for a step that the user cannot skip. */
  onClose?: () => void;
  headerAction?: ReactNode;
  /** Taller content scrolls. */
  maxHeight?: number;
  children: ReactNode;
}

function ignoreBackButton(): void {}

/** A low sheet without a backdrop, so that the house stays visible and can still be dragged. */
export function ArPanel({ title, onClose, headerAction, maxHeight, children }: ArPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onClose !== undefined, onClose ?? ignoreBackButton);

  return (
    <Entrance role="region" aria-label={title} style={[styles.panel, { maxHeight }]}>
      <Row style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {headerAction}
        {onClose && <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />}
      </Row>
      <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {children}
      </FormScrollView>
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    ...shadows.floating,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
