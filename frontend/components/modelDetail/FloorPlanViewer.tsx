import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resolveFileUrl } from '../../services/apiClient';
import type { ModelDetail } from '../../types/catalog';
import { getPlanLabel } from '../../utils/getPlanLabel';
import { getPlanUrls } from '../../utils/getPlanUrls';
import { Chip, createThemedStyles, Row, spacing } from '../ui';
import { ZoomableView } from './ZoomableView';

/** Fills its parent with a zoomable plan and, for several floors, a floor switch. */
export function FloorPlanViewer({
  model,
}: {
  model: Pick<ModelDetail, 'name' | 'planImageUrl' | 'version'>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [floorIndex, setFloorIndex] = useState(0);
  const planUrls = getPlanUrls(model);
  return (
    <View style={styles.viewer}>
      <ZoomableView key={floorIndex}>
        <Image
          source={resolveFileUrl(planUrls[floorIndex])}
          contentFit="contain"
          // Zooming needs the full resolution.
          allowDownscaling={false}
          accessible
          accessibilityLabel={t('modelDetail.planOf', { name: model.name })}
          style={[styles.plan, planUrls.length > 1 && styles.planAboveSwitch]}
        />
      </ZoomableView>
      {planUrls.length > 1 && (
        <Row role="radiogroup" gap="xs" isWrapping style={styles.floors}>
          {planUrls.map((url, index) => (
            <Chip
              key={url}
              role="radio"
              label={getPlanLabel(model.version.manifest, index)}
              isSelected={index === floorIndex}
              onPress={() => setFloorIndex(index)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.planBackground },
  plan: { flex: 1 },
  planAboveSwitch: { marginBottom: spacing.xxxl + spacing.lg },
  floors: { position: 'absolute', left: spacing.lg, bottom: spacing.md, maxWidth: '64%' },
}));
