import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArState } from '../../contexts/ArSessionContext';
import { useGroundTap } from '../../hooks/ar/useGroundTap';
import { selectAimedPose } from '../../stores/ar/sceneStore';
import { Entrance } from '../interactive/Entrance';
import { Button, radii, shadows, spacing } from '../ui';

/** Places the house on its outline, as an alternative to tapping the ground. */
export function PlaceControls(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tapGround = useGroundTap();
  const isAimingAtGround = useArState((state) => selectAimedPose(state) !== null);
  if (!isAimingAtGround) return null;

  return (
    <Entrance style={[styles.container, { marginBottom: insets.bottom + spacing.xl }]}>
      <Button label={t('ar.placeHere')} icon="home" style={styles.button} onPress={() => void tapGround()} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  button: { paddingHorizontal: spacing.xxl, borderRadius: radii.pill, ...shadows.floating },
});
