import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingProjectScreen } from '../components/projects/MissingProjectScreen';
import { FullScreenTour } from '../components/tour/FullScreenTour';
import { TourSunPanel } from '../components/tour/TourSunPanel';
import { pickPlacement } from '../geometry/placement';
import { getInitialSunTime, getSunDirection, getSunPositionAtTime } from '../geometry/sunPosition';
import { useTour } from '../hooks/tour/useTour';
import { useFormatters } from '../hooks/useFormatters';
import type { ScreenProps } from '../navigation/routes';
import type { TourSite } from '../scene/tourSite';
import { useProject } from '../stores/projectStore';
import type { Project } from '../types/project';

function createProjectSite(project: Project): TourSite {
  return {
    layout: project.model.version.manifest,
    placement: pickPlacement(project),
    pool: project.pool,
    plot: { widthM: project.plotWidthM, depthM: project.plotDepthM, headingDeg: project.plotHeadingDeg },
  };
}

function ProjectTour({ latestProject }: { latestProject: Project }): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  // A background sync replaces the stored project, which must not restart a tour in progress.
  const [project] = useState(latestProject);
  const site = useMemo(() => createProjectSite(project), [project]);
  const { tour, error, retry } = useTour(project.model.version, site);

  const [sunTime, setSunTime] = useState(() => getInitialSunTime(project, new Date()));
  useEffect(() => {
    tour?.setSunDirection(getSunDirection(getSunPositionAtTime(project, sunTime)));
  }, [tour, project, sunTime]);

  const [headingDeg, setHeadingDeg] = useState(project.headingDeg);
  const placement = useMemo(() => ({ ...site.placement, headingDeg }), [site, headingDeg]);
  useEffect(() => tour?.setHeading(headingDeg), [tour, headingDeg]);

  return (
    <FullScreenTour
      tour={tour}
      error={error}
      retry={retry}
      model={project.model}
      title={latestProject.name}
      subtitle={t('tour.plotSize', { dimensions: formatDimensions(project.plotWidthM, project.plotDepthM) })}
      sunPanel={{
        label: t('tour.sun'),
        icon: 'sunny-outline',
        content: (
          <TourSunPanel
            project={latestProject}
            version={project.model.version}
            study={{ location: project, time: sunTime, placement, pool: project.pool }}
            onTimeChange={setSunTime}
            onHeadingChange={setHeadingDeg}
          />
        ),
      }}
    />
  );
}

export function RemoteTourScreen({ route }: ScreenProps<'RemoteTour'>): ReactElement {
  const project = useProject(route.params.projectId);
  return project ? <ProjectTour key={project.id} latestProject={project} /> : <MissingProjectScreen />;
}
