import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompareHeaders } from '../components/compare/CompareHeaders';
import { FootprintRow } from '../components/compare/FootprintRow';
import { PriceRows } from '../components/compare/PriceRows';
import { SpecRows } from '../components/compare/SpecRows';
import { TerraceSunRows } from '../components/compare/TerraceSunRows';
import {
  AppText,
  Button,
  EmptyState,
  Header,
  ListGroup,
  Notice,
  OfflineBanner,
  radii,
  Screen,
  Skeleton,
} from '../components/ui';
import { getModelQuery } from '../hooks/catalog/useModel';
import type { ScreenProps } from '../navigation/routes';
import { MIN_COMPARED_MODELS, useCompareStore } from '../stores/compareStore';
import { useProjects } from '../stores/projectStore';

export function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const selectedModels = useCompareStore((state) => state.models);
  const detailQueries = useQueries({ queries: selectedModels.map(({ id }) => getModelQuery(id)) });
  const projects = useProjects();
  const header = <Header title={t('compare.title')} />;

  if (selectedModels.length < MIN_COMPARED_MODELS) {
    return (
      <Screen header={header}>
        <EmptyState
          hasPictures
          icon="git-compare"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
        >
          <Button
            label={t('catalog.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  // The catalog's summaries fill the table at once; only the footprints and the sun wait for the details.
  const models = selectedModels.map((summary, index) => detailQueries[index].data ?? summary);
  const details = detailQueries.flatMap(({ data }) => data ?? []);
  const hasDetails = details.length === models.length;
  const hasFailed = detailQueries.some((query) => query.isError && !query.isFetching);

  return (
    <Screen
      header={
        <>
          {header}
          <CompareHeaders models={models} />
        </>
      }
    >
      <OfflineBanner />
      <ListGroup>
        <SpecRows models={models} />
      </ListGroup>
      <ListGroup>
        <PriceRows models={models} />
      </ListGroup>
      {hasDetails && (
        <ListGroup>
          <FootprintRow models={details} />
        </ListGroup>
      )}
      {hasDetails && projects.length > 0 && <TerraceSunRows models={details} projects={projects} />}
      {!hasDetails && !hasFailed && <Skeleton height={160} radius={radii.lg} />}
      {!hasDetails && hasFailed && (
        <Notice tone="warning" message={t('compare.footprintsFailed')}>
          <Button
            size="small"
            variant="plain"
            label={t('common.retry')}
            onPress={() => detailQueries.forEach((query) => void query.refetch())}
          />
        </Notice>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('catalog.price.notice')}
      </AppText>
    </Screen>
  );
}
