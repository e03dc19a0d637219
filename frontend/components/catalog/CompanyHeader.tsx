import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApiSchemas } from '../../types/apiOperations';
import { AppText, Card, OfflineBanner, radii, Row, Skeleton, spacing } from '../ui';
import { CompanyLogo } from './CompanyLogo';
import { ServiceRegions } from './ServiceRegions';

interface CompanyHeaderProps {
  company: ApiSchemas['Company'] | undefined;
  resultCountText: string | undefined;
}

export function CompanyHeader({ company, resultCountText }: CompanyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <OfflineBanner />
      {company ? (
        <Card>
          <Row gap="lg">
            <CompanyLogo logoUrl={company.logoUrl} size={64} />
            <AppText role="heading" variant="heading" style={styles.name}>
              {company.name}
            </AppText>
          </Row>
          {company.description !== '' && <AppText color="textSecondary">{company.description}</AppText>}
          <AppText variant="label">{t('catalog.company.serviceRegions')}</AppText>
          <ServiceRegions regions={company.serviceRegions} />
        </Card>
      ) : (
        <Skeleton height={240} radius={radii.lg} />
      )}
      {resultCountText !== undefined && (
        <AppText role="heading" variant="subheading">
          {resultCountText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  name: { flex: 1 },
});
