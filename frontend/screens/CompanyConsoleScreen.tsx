import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleHome } from '../components/console/ConsoleHome';
import { ConsoleIntro } from '../components/console/ConsoleIntro';
import { QueryScreen } from '../components/console/QueryScreen';
import { isMembershipConfirmed, useMembership } from '../hooks/console/useCompanyData';
import { useIsSignedIn } from '../stores/sessionStore';

export function CompanyConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const membership = useMembership();
  if (!isSignedIn) return <ConsoleIntro invitations={[]} />;
  return (
    <QueryScreen title={t('console.title')} query={membership} skeletonHeights={[140, 130, 220]}>
      {({ company, invitations }) =>
        company ? (
          <ConsoleHome
            company={company}
            invitations={invitations}
            isMembershipConfirmed={isMembershipConfirmed(membership)}
            onRefresh={membership.refetch}
          />
        ) : (
          <ConsoleIntro invitations={invitations} />
        )
      }
    </QueryScreen>
  );
}
