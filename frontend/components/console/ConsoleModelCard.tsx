import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ConsoleModelSummary } from '../../types/console';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Card, createThemedStyles, Icon, ListRow, radii, spacing } from '../ui';
import { ModelStatusBadges } from './ModelStatusBadges';
import { PriceReminder } from './PriceReminder';
import { PrivateImage } from './PrivateImage';

export function ConsoleModelCard({
  model,
  requestCount,
}: {
  model: ConsoleModelSummary;
  requestCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPrice, formatDate } = useFormatters();
  const name = model.name || t('editor.untitled');
  const { price, currency, priceDate } = model;
  return (
    <Card isPadded={false}>
      <PressableScale
        aria-label={t('console.models.edit', { name })}
        pressedScale={0.98}
        onPress={() => navigation.navigate('ModelEditor', { modelId: model.id })}
        style={styles.summary}
      >
        {model.thumbnailUrl ? (
          <PrivateImage url={model.thumbnailUrl} style={styles.thumbnail} />
        ) : (
          <View style={styles.thumbnail}>
            <Icon name="home-outline" size={30} color="outline" />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {price && currency && priceDate
              ? `${formatPrice(price, currency)} · ${formatDate(priceDate)}`
              : t('console.models.noPrice')}
          </AppText>
          <ModelStatusBadges model={model} />
        </View>
      </PressableScale>
      <PriceReminder model={model} />
      {model.status !== 'draft' && (
        <View style={styles.requests}>
          <ListRow
            leading={<Icon name="chatbubbles-outline" color="textSecondary" />}
            title={t('console.models.requestCount', { count: requestCount })}
            onPress={
              requestCount > 0
                ? () => navigation.navigate('ConsoleInbox', { modelId: model.id, modelName: name })
                : undefined
            }
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 108,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: spacing.xs },
  requests: { marginBottom: -1, borderTopWidth: 1, borderTopColor: colors.border },
}));
