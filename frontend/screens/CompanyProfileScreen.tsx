import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyHeader } from '../components/catalog/CompanyHeader';
import { ModelList } from '../components/catalog/ModelList';
import { Button, EmptyState, ErrorState, Header, Screen } from '../components/ui';
import { useCompany } from '../hooks/catalog/useCompany';
import { useModelList } from '../hooks/catalog/useModelList';
import { useResultCountText } from '../hooks/catalog/useResultCountText';
import type { ScreenProps } from '../navigation/routes';
import { isNotFoundError } from '../services/ApiError';

export function CompanyProfileScreen({ route, navigation }: ScreenProps<'CompanyProfile'>): ReactElement {
  const { t } = useTranslation();
  const { companyId } = route.params;
  const { data: company, error, isFetching, refetch } = useCompany(companyId);
  const result = useModelList({ companyId });
  const resultCountText = useResultCountText(result.data);
  const browseButton = (
    <Button label={t('catalog.browse')} onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })} />
  );

  function renderContent(): ReactElement {
    if (isNotFoundError(error)) {
      return (
        <EmptyState
          icon="business-outline"
          tone="neutral"
          title={t('catalog.company.notFoundTitle')}
          message={t('catalog.company.notFoundMessage')}
        >
          {browseButton}
        </EmptyState>
      );
    }
    if (!company && error && !isFetching)
      return <ErrorState error={error} onRetry={() => void Promise.all([refetch(), result.refetch()])} />;
    return (
      <ModelList
        result={result}
        header={<CompanyHeader company={company} resultCountText={resultCountText} />}
        emptyState={
          <EmptyState icon="home-outline" title={t('catalog.company.noModels')}>
            {browseButton}
          </EmptyState>
        }
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<Header title={t('catalog.company.title')} />}>
      {renderContent()}
    </Screen>
  );
}
