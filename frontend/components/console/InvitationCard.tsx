import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { requestApi } from '../../services/apiClient';
import type { Membership } from '../../types/console';
import { AppText, Button, Card, Row } from '../ui';

interface InvitationCardProps {
  invitation: Membership['invitations'][number];
  /** False for a member of another company. */
  canAccept?: boolean;
}

export function InvitationCard({
  invitation: { id, companyName },
  canAccept = true,
}: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const accept = useConsoleMutation(() =>
    requestApi('post', '/invitations/{id}/acceptance', { path: { id } }),
  );
  const decline = useConsoleMutation(() => requestApi('delete', '/invitations/{id}', { path: { id } }));
  return (
    <Card>
      <AppText variant="subheading">{t('console.invitation.title', { name: companyName })}</AppText>
      <AppText color="textSecondary">
        {t(canAccept ? 'console.invitation.message' : 'errors.alreadyInCompany')}
      </AppText>
      <Row isWrapping>
        {canAccept && (
          <Button
            size="small"
            label={t('console.invitation.accept')}
            isLoading={accept.isPending}
            onPress={accept.mutate}
          />
        )}
        <Button
          size="small"
          variant="neutral"
          label={t('console.invitation.decline')}
          isLoading={decline.isPending}
          onPress={decline.mutate}
        />
      </Row>
    </Card>
  );
}
