import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArState } from '../../contexts/ArSessionContext';
import type { ArMode } from '../../stores/ar/arStore';
import { selectInstruction } from '../../stores/ar/instruction';
import { ShadowAimLine } from '../north/ShadowAimLine';
import { createThemedStyles, radii } from '../ui';
import { ScanCoaching } from './ScanCoaching';

const AIMING_MODES: ArMode[] = ['place', 'placeAtSavedHeading', 'alignPoints', 'referencePoints'];

/** What is drawn on the camera picture itself: coaching, the aim point and the reference photo. */
export function CameraGuides(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useArState((state) => state.mode);
  const isScanning = useArState((state) => selectInstruction(state) === 'scan');
  const hasGround = useArState((state) => state.groundPlane !== null);
  const isAimingAtShadow = useArState((state) => state.isAimingAtShadow);
  const referencePhotoUri = useArState((state) => state.referencePhotoUri);

  return (
    <View style={styles.layer}>
      {mode === 'relocalize' && referencePhotoUri !== null && (
        <Image
          source={{ uri: referencePhotoUri }}
          accessibilityLabel={t('ar.relocalize.photo')}
          style={styles.photo}
        />
      )}
      {isScanning && <ScanCoaching />}
      {hasGround && AIMING_MODES.includes(mode) && (
        <View style={styles.reticle}>
          <View style={styles.dot} />
        </View>
      )}
      {mode === 'north' && isAimingAtShadow && <ShadowAimLine />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  photo: { ...StyleSheet.absoluteFill, opacity: 0.5 },
  reticle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onOverlay,
    boxShadow: `0 0 4px ${colors.backdrop}`,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onOverlay },
}));
