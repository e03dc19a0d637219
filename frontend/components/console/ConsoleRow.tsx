import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isMembershipConfirmed, useInboxSummary, useMembership } from '../../hooks/console/useCompanyData';
import { Badge, ListRow } from '../ui';

/** The way into the console from Profile. */
export function ConsoleRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const unreadCount = useInboxSummary(isMembershipConfirmed(membership)).data?.unreadCount;
  const { company, invitations = [] } = membership.data ?? {};
  const guestSubtitle =
    invitations.length > 0
      ? t('console.invitation.title', { name: invitations[0].companyName })
      : t('console.rowSubtitle');
  return (
    <ListRow
      icon="business-outline"
      title={t('console.title')}
      subtitle={company?.name ?? guestSubtitle}
      trailing={
        company && unreadCount ? (
          <Badge tone="accent" label={t('inbox.unreadCount', { count: unreadCount })} />
        ) : undefined
      }
      onPress={() => navigation.navigate('CompanyConsole')}
    />
  );
}
