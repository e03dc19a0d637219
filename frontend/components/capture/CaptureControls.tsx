import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Capture, useCapture } from '../../hooks/ar/useCapture';
import { useBackButton } from '../../hooks/useBackButton';
import { Entrance } from '../interactive/Entrance';
import {
  AppText,
  Button,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  Notice,
  radii,
  Row,
  SegmentedControl,
  spacing,
} from '../ui';
import { CaptureReview } from './CaptureReview';
import { ShutterButton } from './ShutterButton';

interface CaptureControlsProps {
  onAttach: (capture: Capture) => Promise<void>;
  onClose: () => void;
}

/** The shutter, and the review of what it captured. Both cover the AR view, which stays mounted. */
export function CaptureControls({ onAttach, onClose }: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [type, setType] = useState<Capture['type']>('photo');
  const { state, takePhoto, startRecording, stopRecording, reset } = useCapture();
  const isRecording = state.status === 'recording';
  const isIdle = !isRecording && state.status !== 'busy';
  useBackButton(state.status !== 'captured', isIdle ? onClose : stopRecording);

  if (state.status === 'captured') {
    return <CaptureReview capture={state.capture} onAttach={onAttach} onClose={reset} />;
  }

  const startCapture = type === 'photo' ? takePhoto : startRecording;
  return (
    <View style={[styles.layer, { paddingBottom: insets.bottom + spacing.lg }]}>
      {state.status === 'failed' && (
        <Notice tone="overlay" icon="alert-circle" message={t('capture.failed')} />
      )}
      {state.status === 'microphoneDenied' && (
        <Notice tone="overlay" icon="mic-off" message={t('capture.microphoneDenied')}>
          <Button
            label={t('common.openSettings')}
            size="small"
            style={styles.settings}
            onPress={() => void Linking.openSettings()}
          />
        </Notice>
      )}
      {state.status === 'idle' && type === 'video' && (
        <Notice tone="overlay" icon="mic" message={t('capture.microphoneReason')} />
      )}
      {isRecording ? (
        <Row role="timer" style={styles.countdown}>
          <View style={styles.recordingDot} />
          <AppText variant="label" color="onOverlay" isTabular>
            {t('capture.secondsLeft', { seconds: state.remainingS })}
          </AppText>
        </Row>
      ) : (
        <SegmentedControl
          label={t('capture.kind')}
          value={type}
          onChange={(newType) => {
            if (!isIdle) return;
            setType(newType);
            reset();
          }}
          options={[
            { value: 'photo', label: t('capture.photo'), icon: 'camera' },
            { value: 'video', label: t('capture.video'), icon: 'videocam' },
          ]}
          style={styles.types}
        />
      )}
      <Entrance style={styles.shutterRow}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common.close')}
          isDisabled={!isIdle}
          onPress={onClose}
        />
        <ShutterButton
          action={isRecording ? 'stopRecording' : type === 'photo' ? 'takePhoto' : 'startRecording'}
          isDisabled={state.status === 'busy'}
          onPress={() => void (isRecording ? stopRecording() : startCapture())}
        />
        <View style={styles.spacer} />
      </Entrance>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  types: { alignSelf: 'center', minWidth: 220 },
  settings: { alignSelf: 'flex-start', marginTop: spacing.sm },
  countdown: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  recordingDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.recording },
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  spacer: { width: MIN_TOUCH_SIZE },
}));
