import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelDetail } from '../../types/catalog';
import { AppText, Badge, ListGroup, ListRow, Row, Section, spacing } from '../ui';
import { CompanyCard } from './CompanyCard';
import { PriceCard } from './PriceCard';
import { SpecTiles } from './SpecTiles';

/** Everything on Model detail below the pictures. */
export function ModelFacts({ model }: { model: ModelDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatNumber } = useFormatters();
  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {model.name}
        </AppText>
        <Row isWrapping isSpaced>
          <AppText color="textSecondary">{model.company.name}</AppText>
          <Badge tone="success" icon="checkmark-circle" label={t('modelDetail.scaleChecked')} />
        </Row>
      </View>
      <PriceCard model={model} />
      <SpecTiles model={model} />
      <Section title={t('modelDetail.about')}>
        {model.description !== '' && <AppText color="textSecondary">{model.description}</AppText>}
        <ListGroup>
          <ListRow
            title={t('modelDetail.specs.footprint')}
            value={formatDimensions(model.footprintWidthM, model.footprintDepthM)}
          />
          <ListRow
            title={t('modelDetail.specs.eaves')}
            value={`${formatNumber(model.eaveDepthM * 100, 0)} cm`}
          />
        </ListGroup>
      </Section>
      <Section title={t('modelDetail.company')}>
        <CompanyCard company={model.company} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ titles: { gap: spacing.xs } });
