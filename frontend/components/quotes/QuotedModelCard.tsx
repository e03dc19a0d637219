import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModelSummary } from '../../types/catalog';
import { PriceBlock } from '../catalog/PriceBlock';
import { AppText, Card, radii, RemoteImage, Row } from '../ui';

export function QuotedModelCard({ model }: { model: ModelSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <RemoteImage
          url={model.coverImage.thumbnailUrl}
          blurhash={model.coverImage.blurhash}
          style={styles.image}
        />
        <View style={styles.texts}>
          <AppText variant="subheading">{model.name}</AppText>
          <AppText color="textSecondary">{model.company.name}</AppText>
        </View>
      </Row>
      <View>
        <PriceBlock model={model} variant="subheading" />
        <AppText variant="caption" color="textSecondary">
          {t('quotes.form.priceNotice')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 108, height: 72, borderRadius: radii.md },
  texts: { flex: 1 },
});
