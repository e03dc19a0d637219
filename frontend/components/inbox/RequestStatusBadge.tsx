import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanyQuote } from '../../types/console';
import { Badge } from '../ui';

const STATUS_TONES = { sent: 'accent', contacted: 'success', closed: 'neutral' } as const;

export function RequestStatusBadge({ status }: Pick<CompanyQuote, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  return status === 'withdrawn' ? null : (
    <Badge tone={STATUS_TONES[status]} label={t(`inbox.statuses.${status}`)} />
  );
}
