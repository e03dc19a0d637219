import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isNotFoundError } from '../../services/ApiError';
import { Card, EmptyState, ErrorState, Header, Screen, Skeleton, spacing } from '../ui';

const MIN_TWO_LINE_HEIGHT = 64;

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** The height of each block of the loaded screen. */
  skeletonHeights: number[];
  notFoundMessage?: string;
  /** Renders the whole screen once there is data. */
  children: (data: Data) => ReactElement;
}

export function SkeletonBlocks({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.blocks}>
      {heights.map((height, index) => (
        <Card key={index} style={[styles.block, { height }]}>
          <Skeleton width="45%" height={18} />
          {height > MIN_TWO_LINE_HEIGHT && <Skeleton width="80%" height={14} />}
        </Card>
      ))}
    </View>
  );
}

/** The loading, error and not-found states of a console screen. */
export function QueryScreen<Data>({
  title,
  query,
  skeletonHeights,
  notFoundMessage,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isNotFound = isNotFoundError(query.error);
  if (query.data !== undefined && !isNotFound) return children(query.data);

  function renderState(): ReactElement {
    if (isNotFound)
      return <EmptyState icon="eye-off-outline" title={t('console.notFound')} message={notFoundMessage} />;
    if (query.isError && !query.isFetching)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <SkeletonBlocks heights={skeletonHeights} />;
  }

  return <Screen header={<Header title={title} />}>{renderState()}</Screen>;
}

const styles = StyleSheet.create({
  block: { justifyContent: 'center', paddingVertical: 0 },
  blocks: { gap: spacing.lg },
});
