import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { getPolygonBounds } from '../../../backend/src/rules/groundPolygon';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelDetail, ModelManifest } from '../../types/catalog';
import { formatSvgPoints } from '../../utils/formatSvgPoints';
import { AppText, spacing, useTheme } from '../ui';
import { CompareRow } from './CompareRow';

const MARGIN_M = 0.3;

function getDrawingBounds({
  footprintPolygon,
  terracePolygon,
}: ModelManifest): ReturnType<typeof getPolygonBounds> {
  return getPolygonBounds([...footprintPolygon, ...(terracePolygon ?? [])]);
}

/** Draws every footprint, with its terrace, in a view box of the same size, and so to the same scale. */
export function FootprintRow({ models }: { models: ModelDetail[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDimensions } = useFormatters();
  const allBounds = models.map((model) => getDrawingBounds(model.version.manifest));
  const widthM = Math.max(...allBounds.map(({ minX, maxX }) => maxX - minX)) + 2 * MARGIN_M;
  const depthM = Math.max(...allBounds.map(({ minZ, maxZ }) => maxZ - minZ)) + 2 * MARGIN_M;
  const cells = models.map(({ id, version: { manifest }, footprintWidthM, footprintDepthM }, index) => (
    <View key={id} style={{ gap: spacing.xs }}>
      <View aria-hidden style={{ aspectRatio: widthM / depthM }}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${allBounds[index].minX - MARGIN_M} ${allBounds[index].minZ - MARGIN_M} ${widthM} ${depthM}`}
        >
          {manifest.terracePolygon && (
            <Polygon
              points={formatSvgPoints(manifest.terracePolygon)}
              fill={colors.warningTint}
              stroke={colors.sun}
              strokeWidth={widthM / 120}
            />
          )}
          <Polygon
            points={formatSvgPoints(manifest.footprintPolygon)}
            fill={colors.accentTint}
            stroke={colors.accent}
            strokeWidth={widthM / 70}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="caption" isTabular>
        {formatDimensions(footprintWidthM, footprintDepthM)}
      </AppText>
    </View>
  ));
  return <CompareRow label={t('compare.rows.footprint')} cells={cells} />;
}
