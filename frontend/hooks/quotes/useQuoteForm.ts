import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/ApiError';
import { jobQueue } from '../../services/queue/appQueue';
import {
  createQueuedQuote,
  deleteQuoteDraft,
  getInitialQuoteValues,
  quoteFormSchema,
  saveQuoteDraft,
  type QuoteFormValues,
} from '../../services/quotes/quoteForm';
import { sendQuote, sendQuoteJobs } from '../../services/quotes/quoteJobs';
import { isOpenRequest, type RequestItem } from '../../services/quotes/requestItems';
import { confirmAction } from '../../stores/dialogStore';
import type { User } from '../../types/account';
import type { ModelSummary } from '../../types/catalog';
import type { Project } from '../../types/project';
import type { Place } from '../location/usePlaceSearch';
import { useIsOutOfArea } from './useIsOutOfArea';
import { useProjectRegionName, useRegionCandidates } from './usePlotRegion';
import { useRequests } from './useRequests';

export interface QuoteFormInput {
  user: User;
  model: ModelSummary;
  project: Project | undefined;
  onQueued: (quoteId: string) => void;
}

interface QuoteFormState {
  form: UseFormReturn<QuoteFormValues>;
  regionSuggestions: Place[];
  isOutOfArea: boolean;
  /** An earlier request for the same model that is still open. */
  openRequest: RequestItem | undefined;
  isProjectShared: boolean;
  setProjectShared: (isShared: boolean) => void;
  hasConsent: boolean;
  setConsent: (hasConsent: boolean) => void;
  isSending: boolean;
  error: Error | null;
  submitForm: () => void;
}

export function useQuoteForm({ user, model, project, onQueued }: QuoteFormInput): QuoteFormState {
  const { t } = useTranslation();
  const [quoteId] = useState(randomUUID);
  const [consentAt, setConsentAt] = useState<string | null>(null);
  const [isProjectShared, setIsProjectShared] = useState(false);
  const requests = useRequests(user.id).requests.filter(({ id }) => id !== quoteId);
  const lastRequest = requests.find(({ name }) => name !== null);
  const form = useForm({
    resolver: standardSchemaResolver(quoteFormSchema),
    defaultValues: getInitialQuoteValues(
      user,
      model.id,
      lastRequest && { ...lastRequest, ...(project && { regionLabel: null }) },
    ),
    mode: 'onTouched',
  });

  const projectRegionName = useProjectRegionName(project);
  const regionLabel = useWatch({ control: form.control, name: 'regionLabel' });
  const { suggestions, locations } = useRegionCandidates(regionLabel);
  const isOutOfArea = useIsOutOfArea(
    model.id,
    project && regionLabel === projectRegionName ? [project] : locations,
  );
  const openRequest = requests.find((request) => request.modelId === model.id && isOpenRequest(request));

  useEffect(() => {
    if (projectRegionName && form.getValues('regionLabel') === '')
      form.setValue('regionLabel', projectRegionName);
  }, [form, projectRegionName]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveQuoteDraft(user.id, model.id, values),
      }),
    [form, user.id, model.id],
  );

  async function confirmWarning(warning: 'repeated' | 'outOfArea'): Promise<boolean> {
    const values = { company: model.company.name, model: model.name };
    return confirmAction({
      title: t(`quotes.${warning}.title`),
      message: t(`quotes.${warning}.message`, values),
      confirmLabel: t('quotes.form.sendAnyway'),
    });
  }

  /** A rejected request for this model is either this form's own attempt or the one that it replaces. */
  async function removeRejectedJobs(): Promise<void> {
    await jobQueue.removeJobs((job) =>
      sendQuoteJobs
        .selectJobs([job], user.id)
        .some(({ rejection, payload }) => rejection && payload.body.modelId === model.id),
    );
  }

  const sending = useMutation({
    async mutationFn(values: QuoteFormValues) {
      if (!consentAt) return;
      const sharedProject = isProjectShared ? project : undefined;
      const result = await sendQuote(
        user.id,
        createQueuedQuote({ id: quoteId, model, values, consentAt, sharedProject }),
      );
      await removeRejectedJobs();
      if (result.status === 'rejected') {
        const invalidNames = quoteFormSchema
          .keyof()
          .options.filter((name) => result.rejection.fields?.[name]);
        invalidNames.forEach((name) => form.setError(name, { message: name }, { shouldFocus: true }));
        if (invalidNames.length > 0) return;
        throw new ApiError(422, { ...result.rejection, message: `Quote ${quoteId} was rejected` });
      }
      deleteQuoteDraft(user.id, model.id);
      onQueued(quoteId);
    },
  });

  return {
    form,
    regionSuggestions: suggestions,
    isOutOfArea,
    openRequest,
    isProjectShared,
    setProjectShared(isShared) {
      setIsProjectShared(isShared);
      // The consent text now lists more than the user agreed to.
      if (isShared) setConsentAt(null);
    },
    hasConsent: consentAt !== null,
    setConsent: (hasConsent) => setConsentAt(hasConsent ? new Date().toISOString() : null),
    isSending: sending.isPending,
    error: sending.error,
    submitForm: form.handleSubmit(async (values) => {
      if (openRequest && !(await confirmWarning('repeated'))) return;
      if (isOutOfArea && !(await confirmWarning('outOfArea'))) return;
      sending.mutate(values);
    }),
  };
}
