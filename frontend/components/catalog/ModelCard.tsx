import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelSummary } from '../../types/catalog';
import { isPriceOutdated } from '../../utils/price';
import { PressableScale } from '../interactive/PressableScale';
import {
  AppText,
  Card,
  createThemedStyles,
  Icon,
  RemoteImage,
  Row,
  Skeleton,
  spacing,
  type IconName,
} from '../ui';
import { CompareCheckbox } from './CompareCheckbox';
import { FavoriteButton } from './FavoriteButton';
import { PriceBlock } from './PriceBlock';

interface ModelCardProps {
  model: ModelSummary;
  onOpen: (modelId: string) => void;
}

export const ModelCard = memo(function ModelCard({ model, onOpen }: ModelCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatArea, formatDate, formatPrice } = useFormatters();
  const facts: { icon: IconName; text: string }[] = [
    { icon: 'resize-outline', text: formatArea(model.areaM2) },
    { icon: 'bed-outline', text: t('catalog.bedroomCount', { count: model.bedrooms }) },
    { icon: 'water-outline', text: t('catalog.bathroomCount', { count: model.bathrooms }) },
  ];
  const label = [
    model.name,
    model.company.name,
    ...facts.map(({ text }) => text),
    formatPrice(model.price, model.currency),
    t('catalog.price.asOf', { date: formatDate(model.priceDate) }),
    ...(isPriceOutdated(model.priceDate) ? [t('catalog.price.outdated')] : []),
  ].join(', ');
  return (
    <Card isPadded={false} testID="model-card">
      <PressableScale aria-label={label} pressedScale={0.985} onPress={() => onOpen(model.id)}>
        <RemoteImage
          url={model.coverImage.thumbnailUrl}
          blurhash={model.coverImage.blurhash}
          style={styles.picture}
        />
        <View style={styles.body}>
          <View>
            <AppText variant="heading" numberOfLines={2}>
              {model.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {model.company.name}
            </AppText>
          </View>
          <Row gap="lg" isWrapping style={styles.facts}>
            {facts.map(({ icon, text }) => (
              <Row key={icon} style={styles.fact}>
                <Icon name={icon} size={17} color="accent" />
                <AppText variant="caption">{text}</AppText>
              </Row>
            ))}
          </Row>
          <View style={styles.separator} />
          <View>
            <PriceBlock model={model} variant="subheading" />
            <AppText variant="caption" color="textSecondary">
              {t('catalog.price.shortNotice')}
            </AppText>
          </View>
        </View>
      </PressableScale>
      <CompareCheckbox model={model} style={styles.compare} />
      <FavoriteButton model={model} style={styles.favorite} />
    </Card>
  );
});

export function ModelCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Skeleton radius={0} style={styles.picture} />
      <View style={styles.body}>
        <Skeleton width="55%" height={24} />
        <Skeleton width="35%" height={14} />
        <Skeleton width="80%" height={18} />
        <Skeleton width="45%" height={24} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: { width: '100%', aspectRatio: 3 / 2, backgroundColor: colors.surfaceMuted },
  body: { gap: spacing.md, padding: spacing.lg },
  facts: { rowGap: spacing.xs },
  fact: { gap: 6 },
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  compare: { position: 'absolute', top: spacing.md, left: spacing.md },
  favorite: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
