import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectSummaryText } from '../../hooks/quotes/useProjectSummaryText';
import { useFormatters } from '../../hooks/useFormatters';
import type { CompanyQuote } from '../../types/console';
import { AppText, Card, ListGroup, ListRow } from '../ui';

export function RequestFacts({ quote }: { quote: CompanyQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const getProjectSummaryText = useProjectSummaryText();
  const { projectSummary: project } = quote;
  const events = [
    { key: 'received', time: quote.createdAt },
    { key: 'contacted', time: quote.contactedAt },
    { key: 'closed', time: quote.closedAt },
  ] as const;
  return (
    <>
      {quote.message ? (
        <Card>
          <AppText selectable>{quote.message}</AppText>
        </Card>
      ) : null}
      <ListGroup>
        <ListRow title={t('inbox.facts.model')} value={quote.modelName} />
        <ListRow
          title={t('inbox.facts.price')}
          subtitle={`${t(`catalog.priceScopes.${quote.priceScope}`)} · ${formatDate(quote.priceDate)}`}
          value={formatPrice(quote.price, quote.currency)}
        />
        {quote.regionLabel !== null && <ListRow title={t('inbox.facts.region')} value={quote.regionLabel} />}
        {quote.startMonth !== null && (
          <ListRow title={t('inbox.facts.start')} value={formatDate(`${quote.startMonth}-01`, 'LLLL yyyy')} />
        )}
      </ListGroup>
      {project && (
        <ListGroup title={t('inbox.facts.project')}>
          <ListRow title={getProjectSummaryText(project)} />
        </ListGroup>
      )}
      <ListGroup title={t('inbox.history')}>
        {events.map(
          ({ key, time }) =>
            time !== null && (
              <ListRow key={key} title={t(`inbox.events.${key}`)} subtitle={formatDate(time, 'PPp')} />
            ),
        )}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('inbox.consent', { date: formatDate(quote.consentAt) })}
      </AppText>
    </>
  );
}
