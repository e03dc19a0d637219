import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroundPose, Pool } from '../../../backend/src/rules/pool';
import { movePool, rotatePool } from '../../geometry/poolPlacement';
import { IconButton, Row } from '../ui';

const MOVE_STEP_M = 0.5;
const ROTATION_STEP_DEG = 15;
const MOVES = [
  { direction: 'left', icon: 'arrow-back', rightM: -MOVE_STEP_M, backM: 0 },
  { direction: 'back', icon: 'arrow-up', rightM: 0, backM: MOVE_STEP_M },
  { direction: 'front', icon: 'arrow-down', rightM: 0, backM: -MOVE_STEP_M },
  { direction: 'right', icon: 'arrow-forward', rightM: MOVE_STEP_M, backM: 0 },
] as const;

interface PoolPositionControlsProps {
  pool: Pool;
  house: GroundPose;
  onPoolChange: (pool: Pool) => void;
}

/** The button equivalents of dragging and twisting the pool. */
export function PoolPositionControls({ pool, house, onPoolChange }: PoolPositionControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isSpaced gap="xs">
      {MOVES.map((move) => (
        <IconButton
          key={move.direction}
          icon={move.icon}
          variant="tinted"
          label={t(`pool.move.${move.direction}`)}
          onPress={() => onPoolChange(movePool(pool, house, move))}
        />
      ))}
      <View style={styles.mirrored}>
        <IconButton
          icon="refresh"
          variant="tinted"
          label={t('pool.rotateAnticlockwise')}
          onPress={() => onPoolChange(rotatePool(pool, -ROTATION_STEP_DEG))}
        />
      </View>
      <IconButton
        icon="refresh"
        variant="tinted"
        label={t('pool.rotateClockwise')}
        onPress={() => onPoolChange(rotatePool(pool, ROTATION_STEP_DEG))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
