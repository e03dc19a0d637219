import { useTranslation } from 'react-i18next';
import { roundBearing } from '../../geometry/angles';
import type { ProjectSummary } from '../../types/account';
import { getDirectionName } from '../../utils/compassPoints';
import { useFormatters } from '../useFormatters';

export function useProjectSummaryText(): (summary: ProjectSummary) => string {
  const { t } = useTranslation();
  const { formatDimensions, formatLength } = useFormatters();
  return ({ plotWidthM, plotDepthM, headingDeg, pool }) =>
    [
      t('quotes.summary.plot', { size: formatDimensions(plotWidthM, plotDepthM) }),
      t('quotes.summary.heading', {
        direction: getDirectionName(t, headingDeg),
        degrees: roundBearing(headingDeg),
      }),
      pool
        ? t('quotes.summary.pool', {
            size: formatDimensions(pool.widthM, pool.lengthM),
            depth: formatLength(pool.depthM),
          })
        : t('quotes.summary.noPool'),
    ].join(' · ');
}
