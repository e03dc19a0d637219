import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInSteps } from '../components/account/SignInSteps';
import { INTRO_PICTURE_STYLE } from '../components/account/StepIntro';
import { QuoteConfirmation } from '../components/quotes/QuoteConfirmation';
import { QuoteForm } from '../components/quotes/QuoteForm';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  radii,
  RemoteImage,
  Screen,
  Skeleton,
  spacing,
} from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import type { ScreenProps } from '../navigation/routes';
import { isNotFoundError } from '../services/ApiError';
import { useProjects } from '../stores/projectStore';
import { useUser } from '../stores/sessionStore';

export function RequestQuoteScreen({ navigation, route }: ScreenProps<'RequestQuote'>): ReactElement {
  const { modelId, projectId } = route.params;
  const { t } = useTranslation();
  const user = useUser();
  const modelQuery = useModel(modelId);
  const project = useProjects().find(({ id, model }) =>
    projectId ? id === projectId : model.id === modelId,
  );
  const [queuedQuote, setQueuedQuote] = useState<{ accountId: string; quoteId: string } | null>(null);
  // Offline, a saved project's snapshot stands in for the model.
  const model = modelQuery.data ?? (modelQuery.isError ? project?.model : undefined);

  if (model && queuedQuote && queuedQuote.accountId === user?.id) {
    return <QuoteConfirmation {...queuedQuote} model={model} />;
  }

  if (!model || isNotFoundError(modelQuery.error)) {
    return (
      <Screen header={<Header title={t('quotes.form.title')} />}>
        {isNotFoundError(modelQuery.error) ? (
          <EmptyState
            icon="home-outline"
            title={t('modelDetail.notFoundTitle')}
            message={t('modelDetail.notFoundMessage')}
          >
            <Button
              label={t('catalog.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
            />
          </EmptyState>
        ) : modelQuery.isError ? (
          <ErrorState error={modelQuery.error} onRetry={() => void modelQuery.refetch()} />
        ) : (
          <FormSkeleton />
        )}
      </Screen>
    );
  }

  if (user) {
    return (
      <QuoteForm
        key={user.id}
        user={user}
        model={model}
        project={project}
        onQueued={(quoteId) => setQueuedQuote({ accountId: user.id, quoteId })}
      />
    );
  }

  const { thumbnailUrl, blurhash } = model.coverImage;
  return (
    <SignInSteps
      intro={{
        picture: <RemoteImage url={thumbnailUrl} blurhash={blurhash} style={INTRO_PICTURE_STYLE} />,
        title: t('quotes.signIn.title'),
        message: t('quotes.signIn.message', { company: model.company.name, model: model.name }),
      }}
    />
  );
}

function FormSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={176} radius={radii.lg} />
      <Skeleton width="40%" height={20} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={54} radius={radii.md} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
});
