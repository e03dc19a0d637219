import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { roundBearing } from '../../geometry/angles';
import { useFormatters } from '../../hooks/useFormatters';
import type { Project } from '../../types/project';
import { getDirectionName } from '../../utils/compassPoints';
import { formatCoordinates } from '../../utils/parseCoordinates';
import { ListGroup, ListRow } from '../ui';
import { SitePlan } from './SitePlan';

export function ProjectFacts({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const { pool, headingDeg } = project;
  return (
    <ListGroup>
      <SitePlan project={project} />
      <ListRow
        icon="resize"
        title={t('projects.facts.plot')}
        value={formatDimensions(project.plotWidthM, project.plotDepthM)}
      />
      <ListRow
        icon="compass"
        title={t('projects.facts.front')}
        value={`${getDirectionName(t, headingDeg)}, ${roundBearing(headingDeg)}°`}
      />
      <ListRow
        icon="water"
        title={t('projects.facts.pool')}
        value={pool ? formatDimensions(pool.widthM, pool.lengthM) : t('projects.facts.noPool')}
      />
      <ListRow icon="location" title={t('projects.facts.location')} subtitle={formatCoordinates(project)} />
    </ListGroup>
  );
}
