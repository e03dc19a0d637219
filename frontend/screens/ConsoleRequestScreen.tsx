import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleOfflineBanner } from '../components/console/ConsoleOfflineBanner';
import { QueryScreen } from '../components/console/QueryScreen';
import { BuyerCard } from '../components/inbox/BuyerCard';
import { RequestFacts } from '../components/inbox/RequestFacts';
import { Button, Header, Screen } from '../components/ui';
import { useConsoleMutation, useConsoleQuery } from '../hooks/console/useConsoleQuery';
import type { ScreenProps } from '../navigation/routes';
import { requestApi } from '../services/apiClient';
import { confirmAction } from '../stores/dialogStore';

export function ConsoleRequestScreen({ route }: ScreenProps<'ConsoleRequest'>): ReactElement {
  const { t } = useTranslation();
  const path = { id: route.params.quoteId };
  const query = useConsoleQuery(['request', path.id], (signal) =>
    requestApi('get', '/company/quotes/{id}', { path, signal }),
  );
  const changeStatus = useConsoleMutation((status: 'contacted' | 'closed') =>
    requestApi('patch', '/quotes/{id}', { path, body: { status } }),
  );
  const pendingStatus = changeStatus.isPending ? changeStatus.variables : null;
  // The buyer may have withdrawn the request, which then has to leave the screen.
  const submitStatus = (status: 'contacted' | 'closed'): void =>
    changeStatus.mutate(status, { onError: () => void query.refetch() });

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inbox.closeTitle'),
      message: t('inbox.closeMessage'),
      confirmLabel: t('inbox.close'),
    });
    if (isConfirmed) submitStatus('closed');
  }

  return (
    <QueryScreen
      title={t('inbox.requestTitle')}
      query={query}
      skeletonHeights={[190, 110, 230]}
      notFoundMessage={t('inbox.notFound')}
    >
      {(quote) => (
        <Screen
          header={<Header title={t('inbox.requestTitle')} />}
          footer={
            quote.status !== 'closed' && (
              <>
                {quote.status === 'sent' && (
                  <Button
                    icon="checkmark"
                    label={t('inbox.markContacted')}
                    isLoading={pendingStatus === 'contacted'}
                    onPress={() => submitStatus('contacted')}
                  />
                )}
                <Button
                  variant="plain"
                  size="small"
                  label={t('inbox.close')}
                  isLoading={pendingStatus === 'closed'}
                  onPress={confirmClosing}
                />
              </>
            )
          }
        >
          <ConsoleOfflineBanner />
          <BuyerCard quote={quote} />
          <RequestFacts quote={quote} />
        </Screen>
      )}
    </QueryScreen>
  );
}
