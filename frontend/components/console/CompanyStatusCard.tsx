import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { ConsoleCompany } from '../../types/console';
import { CompanyLogo } from '../catalog/CompanyLogo';
import { AppText, Badge, Button, Card, Notice, Row, spacing } from '../ui';

const STANDING_TONES = {
  pending: 'warning',
  rejected: 'danger',
  listed: 'success',
  lapsed: 'warning',
  suspended: 'danger',
} as const;

export function CompanyStatusCard({ company }: { company: ConsoleCompany }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { standing, paidUntil } = company;
  const textKey = standing === 'lapsed' && paidUntil === null ? 'unpaid' : standing;
  return (
    <Card>
      <Row gap="md">
        <CompanyLogo logoUrl={company.logoUrl} size={60} />
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {company.name}
          </AppText>
          <Badge tone={STANDING_TONES[standing]} label={t(`console.standings.${textKey}.label`)} />
        </View>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t(`console.standings.${textKey}.message`, { date: paidUntil ? formatDate(paidUntil) : '' })}
      </AppText>
      {company.statusNote !== null && (
        <Notice tone="danger" title={t('console.reason')} message={company.statusNote} />
      )}
      {standing === 'rejected' && (
        <Button
          size="small"
          label={t('console.editApplication')}
          onPress={() => navigation.navigate('ConsoleProfile')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1, gap: spacing.xs } });
