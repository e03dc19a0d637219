import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ModelDetail } from '../../types/catalog';
import { AppText, Card, Icon, radii, spacing, type IconName } from '../ui';

export function SpecTiles({ model }: { model: ModelDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatLength } = useFormatters();
  const tiles: { icon: IconName; value: string | number; label: string }[] = [
    { icon: 'resize-outline', value: formatArea(model.areaM2), label: t('modelDetail.specs.area') },
    { icon: 'bed-outline', value: model.bedrooms, label: t('modelDetail.specs.bedrooms') },
    { icon: 'water-outline', value: model.bathrooms, label: t('modelDetail.specs.bathrooms') },
    { icon: 'layers-outline', value: model.floors, label: t('modelDetail.specs.floors') },
    {
      icon: 'arrow-up-outline',
      value: formatLength(model.version.manifest.heightM),
      label: t('modelDetail.specs.height'),
    },
    {
      icon: 'home-outline',
      value: t(`modelDetail.roofTypes.${model.roofType}`),
      label: t('modelDetail.specs.roof'),
    },
  ];
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, value, label }) => (
        <Card key={icon} accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
          <Icon name={icon} color="accent" />
          <View>
            <AppText variant="subheading">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '30%', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
});
