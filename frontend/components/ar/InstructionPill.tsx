import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArState } from '../../contexts/ArSessionContext';
import { useHasElapsed } from '../../hooks/ar/useHasElapsed';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectInstruction } from '../../stores/ar/instruction';
import { Entrance } from '../interactive/Entrance';
import { AppText, createThemedStyles, Icon, radii, spacing } from '../ui';

/** Viro 3.0.1 has no event for a session that failed to start. */
const START_TIMEOUT_MS = 15_000;

export function InstructionPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasStartTimedOut = useHasElapsed(START_TIMEOUT_MS);
  const currentInstruction = useArState(selectInstruction);
  const isTrackingLost = useArState(({ tracking, isPlaced }) => isPlaced && tracking !== 'normal');
  const instruction =
    currentInstruction === 'starting' && hasStartTimedOut ? 'notStarted' : currentInstruction;
  const message = instruction && t(`ar.instructions.${instruction}`);

  useAnnouncement(message);

  if (!message) return null;
  const isWarning = isTrackingLost || instruction === 'notStarted' || instruction === 'overlap';
  return (
    <Entrance key={instruction} style={styles.pill}>
      {isWarning && <Icon name="warning" color="sun" />}
      <View style={styles.texts}>
        <AppText variant="label" color="onOverlay" align={isWarning ? 'left' : 'center'}>
          {message}
        </AppText>
        {isTrackingLost && (
          <AppText variant="caption" color="onOverlaySecondary">
            {t('ar.placementKept')}
          </AppText>
        )}
      </View>
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  texts: { flexShrink: 1 },
}));
