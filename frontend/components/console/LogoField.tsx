import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { requestApi } from '../../services/apiClient';
import { uploadFile } from '../../services/fileTransfer';
import { CompanyLogo } from '../catalog/CompanyLogo';
import { Button, IconButton, Row } from '../ui';

/** A chosen logo is saved at once, apart from the form. */
export function LogoField({ logoUrl }: { logoUrl: string | null }): ReactElement {
  const { t } = useTranslation();
  const { files, pickers } = useDeviceAdapters();
  const upload = useConsoleMutation(async () => {
    const [sourceUri] = await pickers.pickImages(1);
    if (sourceUri) await uploadFile(files, 'post', '/company/logo', { sourceUri });
  });
  const remove = useConsoleMutation(() => requestApi('delete', '/company/logo', {}));
  return (
    <Row gap="md" isWrapping>
      <CompanyLogo logoUrl={logoUrl} size={72} />
      <Button
        size="small"
        variant="secondary"
        icon="image-outline"
        label={t(logoUrl ? 'console.profile.changeLogo' : 'console.profile.addLogo')}
        isLoading={upload.isPending}
        onPress={upload.mutate}
      />
      {logoUrl !== null && (
        <IconButton
          icon="trash-outline"
          label={t('console.profile.removeLogo')}
          isDisabled={remove.isPending}
          onPress={remove.mutate}
        />
      )}
    </Row>
  );
}
