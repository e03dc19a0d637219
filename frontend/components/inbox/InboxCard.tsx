import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { CompanyQuote } from '../../types/console';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Card, createThemedStyles, radii, Row, spacing } from '../ui';
import { RequestStatusBadge } from './RequestStatusBadge';

export function InboxCard({ quote }: { quote: CompanyQuote }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const name = quote.name ?? t('inbox.deletedBuyer');
  const isUnread = quote.readAt === null;
  const label = t(isUnread ? 'inbox.openUnread' : 'inbox.open', { name, modelName: quote.modelName });
  return (
    <PressableScale
      aria-label={label}
      pressedScale={0.98}
      onPress={() => navigation.navigate('ConsoleRequest', { quoteId: quote.id })}
      style={styles.item}
    >
      <Card style={styles.card}>
        <Row>
          {isUnread && <View style={styles.unreadDot} />}
          <AppText variant="subheading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(quote.createdAt)}
          </AppText>
        </Row>
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {[quote.modelName, quote.regionLabel].filter(Boolean).join(' · ')}
        </AppText>
        {quote.message ? (
          <AppText color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2}>
            {quote.message}
          </AppText>
        ) : null}
        <RequestStatusBadge status={quote.status} />
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { marginBottom: spacing.md },
  card: { gap: 6 },
  name: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
