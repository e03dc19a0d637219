import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeHeader, ListGroup, ListRow, Screen } from '../components/ui';
import { requestApi } from '../services/apiClient';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useQuery({ queryKey: ['models'], queryFn: () => requestApi('get', '/models', {}) });
  return (
    <Screen header={<LargeHeader title={t('common.tabs.catalog')} />}>
      <ListGroup>
        {data?.items.map((model) => (
          <ListRow
            key={model.id}
            title={model.name}
            onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
