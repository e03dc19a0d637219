import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { requestApi } from '../../services/apiClient';
import { showToast } from '../../stores/toastStore';
import { emailField } from '../../utils/accountFields';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ControlledField, EMAIL_INPUT_PROPS } from '../account/ControlledField';
import { Button, Card, Notice } from '../ui';

const formSchema = z.object({ email: emailField });

export function InviteForm(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { email: '' },
  });
  const invite = useConsoleMutation(
    async (body: { email: string }) => {
      await requestApi('post', '/company/invitations', { body });
      reset();
      showToast(t('console.team.invited', body));
    },
    { isErrorInline: true },
  );
  const submit = handleSubmit((values) => invite.mutate(values));
  return (
    <Card>
      <ControlledField
        control={control}
        name="email"
        label={t('console.team.email')}
        hint={t('console.team.emailHint')}
        returnKeyType="send"
        onSubmitEditing={submit}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {invite.isError && <Notice tone="danger" message={getErrorMessage(invite.error)} />}
      <Button
        size="small"
        icon="mail-outline"
        label={t('console.team.invite')}
        isLoading={invite.isPending}
        onPress={submit}
      />
    </Card>
  );
}
