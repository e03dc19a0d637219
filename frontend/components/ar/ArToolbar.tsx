import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { selectIsPoolOverlapping, setMode } from '../../stores/ar/arStore';
import { undoEdit } from '../../stores/ar/layoutActions';
import { Entrance } from '../interactive/Entrance';
import { PressableScale } from '../interactive/PressableScale';
import {
  AppText,
  Button,
  createThemedStyles,
  Icon,
  IconButton,
  type IconName,
  radii,
  Row,
  spacing,
} from '../ui';

interface ToolProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

function Tool({ icon, label, onPress, isPrimary = false, isDisabled = false }: ToolProps): ReactElement {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'onOverlay';
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tool, isPrimary && styles.primary, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="micro" color={color} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </PressableScale>
  );
}

function UndoButton(): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  const canUndo = useArState(({ undoStack }) => undoStack.length > 0);
  return (
    <IconButton
      icon="arrow-undo"
      variant="overlay"
      label={t('ar.undo')}
      isDisabled={!canUndo}
      onPress={() => undoEdit(store)}
    />
  );
}

export function ArToolbar({ onCast, onSave }: { onCast: () => void; onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { store } = useArSession();
  const isPoolOverlapping = useArState(selectIsPoolOverlapping);
  const canRealign = useArState(({ anchor }) => anchor !== null);

  return (
    <Entrance style={[styles.container, { paddingBottom: insets.bottom + spacing.md }]}>
      <Row style={styles.shortcuts}>
        <UndoButton />
        <View style={styles.spacer} />
        {canRealign && (
          <Button
            label={t('ar.relocalize.realign')}
            icon="locate"
            variant="overlay"
            size="small"
            style={styles.shortcut}
            onPress={() => setMode(store, 'relocalize')}
          />
        )}
        <Button
          label={t('ar.adjust.open')}
          icon="move"
          variant="overlay"
          size="small"
          style={styles.shortcut}
          onPress={() => setMode(store, 'adjust')}
        />
      </Row>
      <View role="toolbar" style={styles.toolbar}>
        <Tool icon="sunny-outline" label={t('ar.toolbar.sun')} onPress={() => setMode(store, 'sun')} />
        <Tool icon="water-outline" label={t('ar.toolbar.pool')} onPress={() => setMode(store, 'pool')} />
        <Tool
          icon="camera-outline"
          label={t('ar.toolbar.capture')}
          onPress={() => setMode(store, 'capture')}
        />
        <Tool icon="tv-outline" label={t('ar.toolbar.cast')} onPress={onCast} />
        <Tool
          icon="bookmark"
          label={t('ar.toolbar.saveShort')}
          isPrimary
          isDisabled={isPoolOverlapping}
          onPress={onSave}
        />
      </View>
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  shortcuts: { pointerEvents: 'box-none' },
  shortcut: { borderRadius: radii.pill },
  spacer: { flex: 1, pointerEvents: 'none' },
  toolbar: { flexDirection: 'row', padding: 6, borderRadius: radii.lg, backgroundColor: colors.overlay },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 44,
    minHeight: 58,
    padding: spacing.xs,
    borderRadius: radii.lg - 6,
  },
  primary: { flexShrink: 1, backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
