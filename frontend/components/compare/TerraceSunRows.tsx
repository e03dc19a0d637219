import { useQueries } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HouseShade } from '../../../backend/src/rules/houseShade';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { getTerraceSunHours } from '../../geometry/sunHours';
import { getHouseShadeQuery } from '../../hooks/sunHours/houseShadeQuery';
import { SEASONS, useSolsticeTracks } from '../../hooks/sunHours/useSolsticeTracks';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelDetail } from '../../types/catalog';
import type { Project } from '../../types/project';
import { findBestIndexes } from '../../utils/comparison';
import { getDirectionName } from '../../utils/compassPoints';
import { formatSunDuration } from '../../utils/sunHoursText';
import { ShadeLoadError } from '../sunHours/ShadeLoadError';
import { SunHoursScope } from '../sunHours/SunHoursScope';
import { AppText, Chip, ListGroup, radii, Row, Skeleton, spacing } from '../ui';
import { CompareRow } from './CompareRow';

function SeasonRows({ shades, project }: { shades: HouseShade[]; project: Project }): ReactElement[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const solstices = useSolsticeTracks(project);

  return SEASONS.map((season) => {
    const { date, track } = solstices[season];
    const minutes = shades.map(
      ({ terraceSky }) =>
        terraceSky && getTerraceSunHours(terraceSky, track, project.headingDeg).totalMinutes,
    );
    return (
      <CompareRow
        key={season}
        label={t(`sunHours.compare.${season}`, { date: formatDate(date, t('sun.datePattern')) })}
        cells={minutes.map((value) =>
          value === null ? t('sunHours.compare.noTerrace') : formatSunDuration(value),
        )}
        // Summer is not ranked: some want its sun and others want shade.
        bestIndexes={
          season === 'winter'
            ? findBestIndexes(
                minutes.map((value) => value ?? 0),
                'highest',
              )
            : []
        }
      />
    );
  });
}

interface TerraceSunRowsProps {
  models: ModelDetail[];
  /** At least one. The first is selected initially. */
  projects: Project[];
}

/** Each model's terrace sun on a saved project's plot, at that project's heading. */
export function TerraceSunRows({ models, projects }: TerraceSunRowsProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const [projectId, setProjectId] = useState<string>();
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const queries = useQueries({ queries: models.map(({ version }) => getHouseShadeQuery(files, version)) });
  const shades = queries.flatMap(({ data }) => data ?? []);

  if (shades.length < models.length) {
    return queries.some((query) => query.isFetching) ? (
      <Skeleton height={220} radius={radii.lg} />
    ) : (
      <ShadeLoadError onRetry={() => queries.forEach((query) => void query.refetch())} />
    );
  }

  return (
    <ListGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {t('sunHours.compare.title')}
        </AppText>
        {projects.length > 1 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Row role="radiogroup" aria-label={t('sunHours.compare.plot')}>
              {projects.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === project.id}
                  onPress={() => setProjectId(id)}
                />
              ))}
            </Row>
          </ScrollView>
        )}
        <AppText variant="caption" color="textSecondary">
          {t('sunHours.compare.heading', {
            name: project.name,
            direction: getDirectionName(t, project.headingDeg),
          })}
        </AppText>
      </View>
      <SeasonRows shades={shades} project={project} />
      <View style={styles.footer}>
        <SunHoursScope />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
