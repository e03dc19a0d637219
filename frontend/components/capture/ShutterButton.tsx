import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { createThemedStyles, radii } from '../ui';

interface ShutterButtonProps {
  action: 'takePhoto' | 'startRecording' | 'stopRecording';
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={t(`capture.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles[action]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onOverlay,
    backgroundColor: colors.backdrop,
  },
  disabled: { opacity: 0.5 },
  takePhoto: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.onOverlay },
  startRecording: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.recording },
  stopRecording: { width: 30, height: 30, borderRadius: 6, backgroundColor: colors.recording },
}));
