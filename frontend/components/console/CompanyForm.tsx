import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  isWebsiteAddress,
  MAX_COMPANY_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_WEBSITE_LENGTH,
} from '../../../backend/src/rules/console';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { useFormExit } from '../../hooks/console/useFormExit';
import { requestApi } from '../../services/apiClient';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import type { ConsoleCompany } from '../../types/console';
import { nameField, phoneField } from '../../utils/accountFields';
import { ControlledField, PHONE_INPUT_PROPS } from '../account/ControlledField';
import { AppText, Button, Header, Notice, Screen } from '../ui';
import { ConsoleOfflineBanner } from './ConsoleOfflineBanner';
import { LogoField } from './LogoField';

const formSchema = z.object({
  name: nameField,
  description: z.string(),
  contactPhone: phoneField,
  website: z
    .string()
    .trim()
    .refine((text) => text === '' || isWebsiteAddress(text)),
});

/** The application when `company` is null, and otherwise its profile. */
export function CompanyForm({ company }: { company: ConsoleCompany | null }): ReactElement {
  const { t } = useTranslation();
  const isApplication = company === null || company.standing === 'rejected';
  const isApproved = !isApplication && company.standing !== 'pending';
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: {
      name: company?.pendingName ?? company?.name ?? '',
      description: company?.description ?? '',
      contactPhone: company?.contactPhone ?? '',
      website: company?.website ?? '',
    },
  });
  const save = useConsoleMutation(async (values: z.infer<typeof formSchema>) => {
    const body = { ...values, contactPhone: values.contactPhone || null, website: values.website || null };
    await (company ? requestApi('put', '/company', { body }) : requestApi('post', '/company', { body }));
    showToast(t(isApplication ? 'console.profile.applied' : 'console.profile.saved'));
  });
  const withdraw = useConsoleMutation(() => requestApi('delete', '/company', {}));
  useFormExit({ isDirty: formState.isDirty, isSaved: save.isSuccess || withdraw.isSuccess });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('console.profile.withdrawTitle'),
      message: t('console.profile.withdrawMessage'),
      confirmLabel: t('console.profile.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdraw.mutate();
  }

  return (
    <Screen
      header={
        <Header title={t(isApplication ? 'console.profile.applicationTitle' : 'console.profile.title')} />
      }
      footer={
        <Button
          label={t(isApplication ? 'console.profile.submit' : 'common.save')}
          isLoading={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <ConsoleOfflineBanner />
      {company ? (
        <LogoField logoUrl={company.logoUrl} />
      ) : (
        <AppText color="textSecondary">{t('console.profile.applicationIntro')}</AppText>
      )}
      {company?.pendingName ? (
        <Notice
          tone="warning"
          icon="time"
          message={t('console.profile.renamePending', { name: company.name })}
        />
      ) : null}
      <ControlledField
        control={control}
        name="name"
        label={t('console.profile.name')}
        hint={t(isApproved ? 'console.profile.renameHint' : 'console.profile.nameHint')}
        error={formState.errors.name && t('console.profile.nameError')}
        autoCapitalize="words"
        autoComplete="organization"
        maxLength={MAX_COMPANY_NAME_LENGTH}
      />
      <ControlledField
        control={control}
        name="description"
        label={t('console.profile.description')}
        hint={t('console.profile.descriptionHint')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <ControlledField
        control={control}
        name="contactPhone"
        label={t('console.profile.phone')}
        {...PHONE_INPUT_PROPS}
      />
      <ControlledField
        control={control}
        name="website"
        label={t('console.profile.website')}
        hint={t('console.profile.contactHint')}
        error={formState.errors.website && t('console.profile.websiteError')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_WEBSITE_LENGTH}
      />
      {company && !isApproved && (
        <Button
          variant="danger"
          size="small"
          label={t('console.profile.withdraw')}
          isLoading={withdraw.isPending}
          onPress={confirmWithdrawal}
        />
      )}
    </Screen>
  );
}
