import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { getPolygonBounds } from '../../../backend/src/rules/groundPolygon';
import { getPoolCorners, getRectangleCorners, transformPolygonToPlot } from '../../../backend/src/rules/pool';
import type { Project } from '../../types/project';
import { formatSvgPoints } from '../../utils/formatSvgPoints';
import { AppText, Icon, spacing, useTheme } from '../ui';

const HEIGHT = 220;
const MARGIN_FRACTION = 0.08;

/** The plot, house, terrace and pool from above, to one scale, with north up. */
export function SitePlan({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { footprintPolygon, terracePolygon } = project.model.version.manifest;
  const plotPose = { offsetX: 0, offsetZ: 0, headingDeg: project.plotHeadingDeg };
  const plot = transformPolygonToPlot(getRectangleCorners(project.plotWidthM, project.plotDepthM), plotPose);
  const house = transformPolygonToPlot(footprintPolygon, project);
  const terrace = transformPolygonToPlot(terracePolygon ?? [], project);
  const pool = project.pool ? getPoolCorners(project.pool) : [];

  const { minX, minZ, maxX, maxZ } = getPolygonBounds([...plot, ...house, ...terrace, ...pool]);
  const marginM = MARGIN_FRACTION * Math.max(maxX - minX, maxZ - minZ);
  const viewBox = [minX - marginM, minZ - marginM, maxX - minX + 2 * marginM, maxZ - minZ + 2 * marginM].join(
    ' ',
  );
  const lineWidthM = marginM / 12;

  return (
    <View accessible role="img" aria-label={t('projects.facts.sitePlan')}>
      <Svg width="100%" height={HEIGHT} viewBox={viewBox}>
        <Polygon
          points={formatSvgPoints(plot)}
          fill={colors.successTint}
          stroke={colors.success}
          strokeWidth={lineWidthM}
          strokeDasharray={[4 * lineWidthM, 3 * lineWidthM]}
        />
        {terrace.length > 0 && <Polygon points={formatSvgPoints(terrace)} fill={colors.sun} opacity={0.6} />}
        {pool.length > 0 && <Polygon points={formatSvgPoints(pool)} fill={colors.accent} />}
        <Polygon points={formatSvgPoints(house)} fill={colors.textSecondary} />
      </Svg>
      <View style={styles.northArrow}>
        <Icon name="caret-up" size={16} color="danger" />
        <AppText variant="label" color="textSecondary">
          {t('north.letters.n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  northArrow: { position: 'absolute', top: spacing.md, right: spacing.lg, alignItems: 'center' },
});
