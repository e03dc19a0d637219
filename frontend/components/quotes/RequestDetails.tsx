import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProjectSummaryText } from '../../hooks/quotes/useProjectSummaryText';
import { useFormatters } from '../../hooks/useFormatters';
import { getConsentText } from '../../services/quotes/consentText';
import type { RequestItem } from '../../services/quotes/requestItems';
import { PriceBlock } from '../catalog/PriceBlock';
import { AppText, Card, Notice, Section } from '../ui';

export function RequestDetails({ request }: { request: RequestItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getProjectSummaryText = useProjectSummaryText();
  const { statement, details } = getConsentText(t, request);
  const fields = [
    [t('account.fields.name'), request.name],
    [t('account.fields.email'), request.email],
    [t('quotes.details.phone'), request.phone],
    [t('quotes.form.region'), request.regionLabel],
    [t('quotes.form.startMonth'), request.startMonth && formatDate(`${request.startMonth}-01`, 'LLLL yyyy')],
    [t('quotes.details.message'), request.message],
    [t('quotes.details.project'), request.projectSummary && getProjectSummaryText(request.projectSummary)],
  ].filter(([, value]) => value);

  return (
    <>
      <Card>
        <PriceBlock model={request} variant="subheading" />
      </Card>
      <Section title={t('quotes.details.dataTitle')}>
        {request.status === 'withdrawn' ? (
          <Notice tone="neutral" icon="shield-checkmark" message={t('quotes.details.erased')} />
        ) : (
          <Card>
            {fields.map(([label, value]) => (
              <View key={label} accessible>
                <AppText variant="caption" color="textSecondary">
                  {label}
                </AppText>
                <AppText selectable>{value}</AppText>
              </View>
            ))}
          </Card>
        )}
      </Section>
      <Section title={t('quotes.details.consentTitle')}>
        <Card>
          <AppText variant="label">{statement}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          <AppText variant="caption" color="success">
            {t('quotes.details.acceptedAt', { time: formatDate(request.consentAt, 'PPp') })}
          </AppText>
        </Card>
      </Section>
    </>
  );
}
