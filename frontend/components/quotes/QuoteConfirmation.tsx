import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../hooks/quotes/useRequests';
import type { ModelSummary } from '../../types/catalog';
import { Button, EmptyState, Screen } from '../ui';

const APPEARANCES = {
  sent: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'time', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface QuoteConfirmationProps {
  accountId: string;
  quoteId: string;
  model: ModelSummary;
}

/** Follows the request, so that "Waiting to send" becomes "Request sent" when the connection returns. */
export function QuoteConfirmation({ accountId, quoteId, model }: QuoteConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useRequests(accountId).requests.find(({ id }) => id === quoteId)?.status;
  const outcome = status === 'waiting' || status === 'rejected' ? status : 'sent';
  const footer = (
    <>
      <Button
        label={t('quotes.confirmation.viewRequests')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true })}
      />
      <Button label={t('common.done')} variant="plain" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        {...APPEARANCES[outcome]}
        title={t(`quotes.confirmation.${outcome}.title`)}
        message={t(`quotes.confirmation.${outcome}.message`, {
          company: model.company.name,
          model: model.name,
        })}
      />
    </Screen>
  );
}
