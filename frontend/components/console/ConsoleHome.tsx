import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useCompanyModels, useInboxSummary } from '../../hooks/console/useCompanyData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ConsoleCompany, Membership } from '../../types/console';
import { getPriceReminderDays } from '../../utils/priceReminder';
import { Header, ListGroup, ListRow, Row, Screen } from '../ui';
import { CompanyStatusCard } from './CompanyStatusCard';
import { ConsoleOfflineBanner } from './ConsoleOfflineBanner';
import { InvitationCard } from './InvitationCard';
import { SetupChecklist } from './SetupChecklist';
import { SummaryTile } from './SummaryTile';

interface ConsoleHomeProps {
  company: ConsoleCompany;
  invitations: Membership['invitations'];
  isMembershipConfirmed: boolean;
  onRefresh: () => Promise<unknown>;
}

export function ConsoleHome({
  company,
  invitations,
  isMembershipConfirmed,
  onRefresh,
}: ConsoleHomeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: models, isError: hasModelsError } = useCompanyModels(isMembershipConfirmed);
  const { data: inbox, isError: hasInboxError } = useInboxSummary(isMembershipConfirmed);
  const agingPriceCount = models?.filter((model) => getPriceReminderDays(model) !== null).length ?? 0;

  return (
    <Screen
      header={<Header title={t('console.title')} />}
      refreshControl={<RefreshControl {...usePullToRefresh(onRefresh)} />}
    >
      <ConsoleOfflineBanner />
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} canAccept={false} />
      ))}
      <CompanyStatusCard company={company} />
      <Row gap="md" style={styles.tiles}>
        <SummaryTile
          icon="chatbubbles"
          title={t('inbox.title')}
          summary={inbox && t('inbox.unreadCount', { count: inbox.unreadCount })}
          hasFailed={hasInboxError}
          isHighlighted={Boolean(inbox?.unreadCount)}
          onPress={() => navigation.navigate('ConsoleInbox')}
        />
        <SummaryTile
          icon="home"
          hasFailed={hasModelsError}
          title={t('console.models.title')}
          summary={
            models &&
            t('console.models.publishedCount', {
              count: models.filter(({ status }) => status === 'published').length,
            })
          }
          onPress={() => navigation.navigate('ConsoleModels')}
        />
      </Row>
      {agingPriceCount > 0 && (
        <ListGroup>
          <ListRow
            icon="time-outline"
            tone="warning"
            title={t('console.models.agingPrices', { count: agingPriceCount })}
            subtitle={t('console.models.agingPricesHelp')}
            onPress={() => navigation.navigate('ConsoleModels')}
          />
        </ListGroup>
      )}
      {models?.every(({ status }) => status === 'draft') && <SetupChecklist company={company} />}
      <ListGroup title={t('console.company')}>
        <ListRow
          icon="storefront-outline"
          title={t('console.profile.title')}
          onPress={() => navigation.navigate('ConsoleProfile')}
        />
        <ListRow
          icon="map-outline"
          title={t('console.regions.title')}
          value={String(company.regionCount)}
          onPress={() => navigation.navigate('ConsoleRegions')}
        />
        <ListRow
          icon="people-outline"
          title={t('console.team.title')}
          onPress={() => navigation.navigate('ConsoleTeam')}
        />
        {company.standing === 'listed' && (
          <ListRow
            icon="eye-outline"
            title={t('console.viewAsBuyer')}
            onPress={() => navigation.navigate('CompanyProfile', { companyId: company.id })}
          />
        )}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
