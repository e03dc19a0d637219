import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsoleModelSummary } from '../../types/console';
import { Badge, Row } from '../ui';

const STATUS_TONES = {
  draft: 'neutral',
  published: 'success',
  archived: 'neutral',
  takenDown: 'danger',
} as const;

export function ModelStatusBadges({
  model,
}: {
  model: Pick<ConsoleModelSummary, 'status' | 'hasUnpublishedChanges' | 'takenDownReason'>;
}): ReactElement {
  const { t } = useTranslation();
  const status = model.takenDownReason === null ? model.status : 'takenDown';
  return (
    <Row gap="xs" isWrapping>
      <Badge tone={STATUS_TONES[status]} label={t(`console.models.statuses.${status}`)} />
      {model.hasUnpublishedChanges && <Badge tone="warning" label={t('console.models.unpublishedChanges')} />}
    </Row>
  );
}
