import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { roundBearing, SNAP_STEP_DEG } from '../../geometry/angles';
import { raiseBy } from '../../geometry/placement';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNorthConfidence, setMode } from '../../stores/ar/arStore';
import { editLayout, nudgeHouse, turnHouse } from '../../stores/ar/layoutActions';
import { AppText, createThemedStyles, IconButton, type IconButtonProps, radii, Row, spacing } from '../ui';
import { ArPanel } from './ArPanel';

const MOVE_STEP_M = 0.5;
const HEIGHT_STEP_M = 0.1;
/** Two fit side by side on the narrowest phone; with larger text each takes a row. */
const STEPPER_WIDTH = 156;

interface StepperProps {
  label: string;
  value: string;
  decrease: IconButtonProps;
  increase: IconButtonProps;
}

function Stepper({ label, value, decrease, increase }: StepperProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" style={[styles.stepper, { flexBasis: STEPPER_WIDTH * fontScale }]}>
      <IconButton variant="neutral" {...decrease} />
      <View style={styles.texts}>
        <AppText variant="micro" color="textSecondary" align="center">
          {label}
        </AppText>
        <AppText variant="label" align="center" isTabular>
          {value}
        </AppText>
      </View>
      <IconButton variant="neutral" {...increase} />
    </Row>
  );
}

/** A button for everything that a gesture does, and the height for sloping ground. */
export function AdjustPanel(): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { store } = useArSession();
  const headingDeg = useArState(({ placement }) => roundBearing(placement.headingDeg));
  const elevationM = useArState(({ placement }) => placement.elevationM);
  const isNorthKnown = useArState(
    (state) => state.northSource === 'saved' || selectNorthConfidence(state) !== null,
  );
  const moveStep = `±${formatLength(MOVE_STEP_M)}`;

  const moveHouse = (x: number, z: number): void =>
    nudgeHouse(store, { x: x * MOVE_STEP_M, z: z * MOVE_STEP_M });
  const raiseHouse = (heightM: number): void =>
    editLayout(store, { placement: raiseBy(store.getState().placement, heightM) });

  return (
    <ArPanel title={t('ar.adjust.title')} onClose={() => setMode(store, 'edit')}>
      <Row isWrapping>
        <Stepper
          label={t('ar.adjust.sideways')}
          value={moveStep}
          decrease={{ icon: 'arrow-back', label: t('ar.adjust.left'), onPress: () => moveHouse(-1, 0) }}
          increase={{ icon: 'arrow-forward', label: t('ar.adjust.right'), onPress: () => moveHouse(1, 0) }}
        />
        <Stepper
          label={t('ar.adjust.distance')}
          value={moveStep}
          decrease={{ icon: 'arrow-down', label: t('ar.adjust.nearer'), onPress: () => moveHouse(0, 1) }}
          increase={{ icon: 'arrow-up', label: t('ar.adjust.farther'), onPress: () => moveHouse(0, -1) }}
        />
        <Stepper
          label={t(isNorthKnown ? 'ar.adjust.heading' : 'ar.adjust.turn')}
          value={isNorthKnown ? `${headingDeg}°` : `±${SNAP_STEP_DEG}°`}
          decrease={{
            icon: 'return-up-back',
            label: t('ar.adjust.turnLeft'),
            onPress: () => turnHouse(store, -SNAP_STEP_DEG),
          }}
          increase={{
            icon: 'return-up-forward',
            label: t('ar.adjust.turnRight'),
            onPress: () => turnHouse(store, SNAP_STEP_DEG),
          }}
        />
        <Stepper
          label={t('ar.adjust.height')}
          value={formatLength(elevationM)}
          decrease={{
            icon: 'remove',
            label: t('ar.adjust.lower'),
            onPress: () => raiseHouse(-HEIGHT_STEP_M),
          }}
          increase={{ icon: 'add', label: t('ar.adjust.raise'), onPress: () => raiseHouse(HEIGHT_STEP_M) }}
        />
      </Row>
    </ArPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
