import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTour } from '../../hooks/tour/useTour';
import { createPreviewSite } from '../../scene/tourSite';
import { DeviceStorageError } from '../../services/DeviceStorageError';
import type { ModelVersion } from '../../types/catalog';
import { AppText, Button, createThemedStyles, IconButton, Row, spacing } from '../ui';
import { HouseProgress } from './HouseProgress';
import { TourView } from './TourView';

const ROTATION_STEP_DEG = 45;

interface HouseViewerProps {
  version: ModelVersion;
  /** Stands a 1.7 m figure in front of the house. */
  hasScaleFigure?: boolean;
  /** Shows a full-screen button. */
  onExpand?: () => void;
  /** Must give the viewer a height. */
  style?: StyleProp<ViewStyle>;
}

/** An orbitable house for use inside a scroll view, with its own download progress and retry. */
export function HouseViewer({ version, hasScaleFigure, onExpand, style }: HouseViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const site = useMemo(
    () => createPreviewSite(version.manifest, hasScaleFigure),
    [version.manifest, hasScaleFigure],
  );
  const { tour, error, retry } = useTour(version, site);

  if (error) {
    return (
      <View style={[styles.viewer, styles.failure, style]}>
        <AppText color="textSecondary" align="center">
          {t(error instanceof DeviceStorageError ? 'errors.deviceStorageFull' : 'tour.loadFailed')}
        </AppText>
        <Button label={t('common.retry')} icon="refresh" size="small" onPress={retry} />
      </View>
    );
  }

  return (
    <View style={[styles.viewer, style]}>
      {tour ? (
        <>
          <TourView tour={tour} isEmbedded />
          <Row style={styles.buttons}>
            <IconButton
              icon="sync"
              variant="overlay"
              label={t('tour.rotate')}
              onPress={() => tour.moveCamera(({ orbit }) => orbit.rotateBy(ROTATION_STEP_DEG, 0))}
            />
            {onExpand && (
              <IconButton icon="expand" variant="overlay" label={t('tour.expand')} onPress={onExpand} />
            )}
          </Row>
        </>
      ) : (
        <HouseProgress versionId={version.id} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
