import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestApi } from '../../services/apiClient';
import { saveQuoteDraft } from '../../services/quotes/quoteForm';
import { cancelQueuedQuote } from '../../services/quotes/quoteJobs';
import { refreshQuoteList } from '../../services/quotes/quoteList';
import type { RequestItem } from '../../services/quotes/requestItems';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { showErrorToast } from '../../utils/showErrorToast';
import { useRequireSignIn } from '../account/useRequireSignIn';

export interface RequestActions {
  withdrawal: UseMutationResult<void, Error, RequestItem>;
  withdrawRequest: (request: RequestItem) => void;
  discardRequest: (request: RequestItem) => void;
  editRequest: (request: RequestItem) => void;
}

export function useRequestActions(accountId: string): RequestActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function confirmRemoval(action: 'withdraw' | 'discard', { companyName }: RequestItem): Promise<boolean> {
    return confirmAction({
      title: t(`quotes.${action}.title`),
      message: t(`quotes.${action}.message`, { company: companyName }),
      confirmLabel: t(`quotes.${action}.confirm`),
      cancelLabel: t('quotes.keepRequest'),
      isDestructive: true,
    });
  }

  // Not queued: the user must learn whether the withdrawal came before the company's answer.
  const withdrawal = useMutation({
    mutationFn: async ({ id }: RequestItem) => {
      await requestApi('patch', '/quotes/{id}', { path: { id }, body: { status: 'withdrawn' } });
    },
    onSuccess: () => showToast(t('quotes.withdraw.done')),
    onError: showErrorToast,
    onSettled: () => refreshQuoteList(accountId),
  });

  return {
    withdrawal,
    withdrawRequest: (request) =>
      requireSignIn(async () => {
        if (await confirmRemoval('withdraw', request)) withdrawal.mutate(request);
      }),
    async discardRequest(request) {
      if (await confirmRemoval('discard', request))
        await cancelQueuedQuote(accountId, request.id).catch(showErrorToast);
    },
    editRequest(request) {
      if (!request.modelId) return;
      saveQuoteDraft(accountId, request.modelId, request);
      navigation.navigate('RequestQuote', {
        modelId: request.modelId,
        projectId: request.projectId ?? undefined,
      });
    },
  };
}
