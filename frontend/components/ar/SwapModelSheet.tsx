import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getModelQuery } from '../../hooks/catalog/useModel';
import { useModelList } from '../../hooks/catalog/useModelList';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { isOffline } from '../../stores/connectionStore';
import type { ModelDetail } from '../../types/catalog';
import { NO_FILTERS, toModelQuery } from '../../utils/catalogFilters';
import { showErrorToast } from '../../utils/showErrorToast';
import {
  AppText,
  Button,
  ErrorState,
  ListGroup,
  ListRow,
  radii,
  RemoteImage,
  SearchField,
  Sheet,
  Skeleton,
} from '../ui';

interface ModelChoicesProps {
  currentModel: ModelDetail;
  onSelect: (model: ModelDetail) => void;
  onClose: () => void;
}

function ModelChoices({ currentModel, onSelect, onClose }: ModelChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const queryClient = useQueryClient();
  const [searchText, setSearchText] = useState('');
  const list = useModelList(toModelQuery({ ...NO_FILTERS, searchText: useDebouncedValue(searchText) }));

  const selection = useMutation({
    mutationFn: (id: string) =>
      isOffline()
        ? queryClient.ensureQueryData(getModelQuery(id))
        : queryClient.fetchQuery(getModelQuery(id)),
    onSuccess: (model) => {
      // Choosing the current model again moves a saved project to its latest version.
      if (model.version.id !== currentModel.version.id) onSelect(model);
      onClose();
    },
    onError: showErrorToast,
  });

  return (
    <>
      <SearchField label={t('ar.swap.search')} value={searchText} onChangeText={setSearchText} />
      {list.isPending && <Skeleton height={280} radius={radii.lg} />}
      {list.isLoadingError && <ErrorState error={list.error} onRetry={() => void list.refetch()} />}
      {list.data?.models.length === 0 && <AppText color="textSecondary">{t('ar.swap.empty')}</AppText>}
      {list.data && (
        <ListGroup>
          {list.data.models.map(({ id, name, company, areaM2, coverImage }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={`${company.name} · ${formatArea(areaM2)}`}
              leading={
                <RemoteImage
                  url={coverImage.thumbnailUrl}
                  blurhash={coverImage.blurhash}
                  style={styles.picture}
                />
              }
              trailing={selection.isPending && selection.variables === id ? <ActivityIndicator /> : undefined}
              isSelected={id === currentModel.id}
              onPress={() => selection.mutate(id)}
            />
          ))}
        </ListGroup>
      )}
      {list.hasNextPage && (
        <Button
          label={t('ar.swap.showMore')}
          variant="secondary"
          isLoading={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </>
  );
}

export function SwapModelSheet({
  isOpen,
  ...choicesProps
}: ModelChoicesProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('ar.swap.title')} isOpen={isOpen} onClose={choicesProps.onClose}>
      <ModelChoices {...choicesProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { width: 78, height: 52, borderRadius: radii.sm } });
