import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyForm } from '../components/console/CompanyForm';
import { QueryScreen } from '../components/console/QueryScreen';
import { useMembership } from '../hooks/console/useCompanyData';

export function ConsoleProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('console.profile.title')}
      query={useMembership()}
      skeletonHeights={[72, 76, 140, 76]}
    >
      {({ company }) => <CompanyForm company={company} />}
    </QueryScreen>
  );
}
