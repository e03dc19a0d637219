import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { storeUser } from '../../services/account/session';
import { requestApi } from '../../services/apiClient';
import { useIsSignedIn } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import type { User } from '../../types/account';
import { nameField, phoneField } from '../../utils/accountFields';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button, Notice, Sheet } from '../ui';
import { ControlledField, NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from './ControlledField';

const formSchema = z.object({ displayName: nameField, phone: phoneField });

interface ProfileSheetProps {
  user: User;
  isOpen: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet's content, so closing the sheet keeps what was typed. */
export function ProfileSheet({ user, isOpen, onClose }: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    values: { displayName: user.displayName, phone: user.phone ?? '' },
  });
  const save = useMutation({
    mutationFn: async ({ displayName, phone }: z.infer<typeof formSchema>) =>
      storeUser(await requestApi('patch', '/me', { body: { displayName, phone: phone || null } })),
    onSuccess() {
      onClose();
      showToast(t('account.edit.saved'));
    },
  });

  return (
    // A sheet would cover Sign in, which opens when the session expires.
    <Sheet title={t('account.card.edit')} isOpen={isOpen && isSignedIn} onClose={onClose}>
      <ControlledField
        control={control}
        name="displayName"
        label={t('account.fields.name')}
        {...NAME_INPUT_PROPS}
      />
      <ControlledField
        control={control}
        name="phone"
        label={t('account.fields.phone')}
        hint={t('account.edit.phoneHint')}
        {...PHONE_INPUT_PROPS}
      />
      {save.isError && <Notice tone="danger" message={getErrorMessage(save.error)} />}
      <Button
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
    </Sheet>
  );
}
