import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModelDetail } from '../../types/catalog';
import { CompanyLogo } from '../catalog/CompanyLogo';
import { ServiceRegions } from '../catalog/ServiceRegions';
import { AppText, Card, ListRow, spacing } from '../ui';

export function CompanyCard({ company }: Pick<ModelDetail, 'company'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<CompanyLogo logoUrl={company.logoUrl} />}
        title={company.name}
        subtitle={t('modelDetail.viewCompany')}
        onPress={() => navigation.navigate('CompanyProfile', { companyId: company.id })}
      />
      <View style={styles.regions}>
        <AppText variant="label">{t('catalog.company.serviceRegions')}</AppText>
        <ServiceRegions regions={company.serviceRegions} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ regions: { gap: spacing.sm, padding: spacing.lg } });
