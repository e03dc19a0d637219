import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequests } from '../../hooks/quotes/useRequests';
import type { ModelSummary } from '../../types/catalog';
import { StepIntro } from '../account/StepIntro';
import { Button, createThemedStyles, IconTile, radii, RemoteImage, Screen, spacing } from '../ui';

const OUTCOME_ICONS = {
  sent: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'time', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
} as const;
const ICON_SIZE = 60;

interface QuoteConfirmationProps {
  accountId: string;
  quoteId: string;
  model: ModelSummary;
}

/** Follows the request, so that "Waiting to send" becomes "Request sent" when the connection returns. */
export function QuoteConfirmation({ accountId, quoteId, model }: QuoteConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useRequests(accountId).requests.find(({ id }) => id === quoteId)?.status;
  const outcome = status === 'waiting' || status === 'rejected' ? status : 'sent';
  const { thumbnailUrl, blurhash } = model.coverImage;

  const picture = (
    <>
      <RemoteImage url={thumbnailUrl} blurhash={blurhash} style={styles.picture} />
      <View style={styles.icon}>
        <IconTile {...OUTCOME_ICONS[outcome]} size={ICON_SIZE} />
      </View>
    </>
  );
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
      <View aria-live="polite" style={styles.content}>
        <StepIntro
          picture={picture}
          title={t(`quotes.confirmation.${outcome}.title`)}
          message={t(`quotes.confirmation.${outcome}.message`, {
            company: model.company.name,
            model: model.name,
          })}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  picture: { width: '100%', maxWidth: 420, aspectRatio: 3 / 2, borderRadius: radii.lg },
  icon: {
    marginTop: -ICON_SIZE / 2 - spacing.md,
    padding: spacing.xs,
    borderRadius: radii.lg - 2,
    backgroundColor: colors.background,
  },
}));
