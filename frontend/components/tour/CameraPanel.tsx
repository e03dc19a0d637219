import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { tour as tourText } from '../../locales/en/tour';
import type { Tour } from '../../scene/Tour';
import type { TourCamera, TourMode } from '../../scene/TourCamera';
import { AppText, IconButton, Row, spacing, type IconName } from '../ui';

interface CameraAction {
  name: keyof typeof tourText.camera.actions;
  icon: IconName;
  move: (camera: TourCamera) => void;
}

const TURN_DEG = 30;
const TILT_DEG = 15;
const ZOOM_SCALE = 1.35;
const STEP_M = 0.5;
const PAN_FRACTION = 0.2;

const PAN_ACTIONS: CameraAction[] = [
  { name: 'panLeft', icon: 'arrow-back', move: ({ orbit }) => orbit.panBy(PAN_FRACTION, 0) },
  { name: 'panRight', icon: 'arrow-forward', move: ({ orbit }) => orbit.panBy(-PAN_FRACTION, 0) },
  { name: 'panForward', icon: 'arrow-up', move: ({ orbit }) => orbit.panBy(0, PAN_FRACTION) },
  { name: 'panBack', icon: 'arrow-down', move: ({ orbit }) => orbit.panBy(0, -PAN_FRACTION) },
];

const ACTIONS: Record<TourMode, CameraAction[]> = {
  above: [
    { name: 'turnLeft', icon: 'arrow-undo', move: ({ orbit }) => orbit.rotateBy(TURN_DEG, 0) },
    { name: 'turnRight', icon: 'arrow-redo', move: ({ orbit }) => orbit.rotateBy(-TURN_DEG, 0) },
    { name: 'viewHigher', icon: 'chevron-up', move: ({ orbit }) => orbit.rotateBy(0, -TILT_DEG) },
    { name: 'viewLower', icon: 'chevron-down', move: ({ orbit }) => orbit.rotateBy(0, TILT_DEG) },
    { name: 'zoomOut', icon: 'remove', move: ({ orbit }) => orbit.zoomBy(1 / ZOOM_SCALE) },
    { name: 'zoomIn', icon: 'add', move: ({ orbit }) => orbit.zoomBy(ZOOM_SCALE) },
  ],
  walk: [
    { name: 'turnLeft', icon: 'arrow-undo', move: ({ walker }) => walker.rotateBy(-TURN_DEG, 0) },
    { name: 'turnRight', icon: 'arrow-redo', move: ({ walker }) => walker.rotateBy(TURN_DEG, 0) },
    { name: 'lookUp', icon: 'chevron-up', move: ({ walker }) => walker.rotateBy(0, TILT_DEG) },
    { name: 'lookDown', icon: 'chevron-down', move: ({ walker }) => walker.rotateBy(0, -TILT_DEG) },
    { name: 'stepBack', icon: 'arrow-down', move: ({ walker }) => walker.moveBy(0, -STEP_M) },
    { name: 'stepForward', icon: 'arrow-up', move: ({ walker }) => walker.moveBy(0, STEP_M) },
  ],
};

/** Explains the gestures, and offers buttons that do the same. */
export function CameraPanel({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const mode = useStore(tour.status, (status) => status.mode);
  const renderButton = ({ name, icon, move }: CameraAction): ReactElement => (
    <IconButton
      key={name}
      icon={icon}
      variant="neutral"
      label={t(`tour.camera.actions.${name}`)}
      onPress={() => tour.moveCamera(move)}
    />
  );

  return (
    <View style={styles.panel}>
      <AppText variant="caption" color="textSecondary">
        {t(`tour.camera.help.${mode}`)}
      </AppText>
      <Row isSpaced gap="xs">
        {ACTIONS[mode].map(renderButton)}
      </Row>
      {mode === 'above' && (
        <Row gap="md" style={styles.panRow}>
          {PAN_ACTIONS.map(renderButton)}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md }, panRow: { justifyContent: 'center' } });
