import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CastAdapter } from '../../native/adapters/cast';
import { showToast } from '../../stores/toastStore';
import { Button } from '../ui';
import { NumberedSteps } from './NumberedSteps';

export function MirroringHelp({
  openSettings,
}: {
  openSettings: CastAdapter['openMirroringSettings'];
}): ReactElement {
  const { t } = useTranslation();
  if (!openSettings) {
    return (
      <NumberedSteps
        steps={[
          t('cast.sameNetwork'),
          t('cast.mirroring.controlCenterStep'),
          t('cast.mirroring.chooseTvStep'),
        ]}
      />
    );
  }
  return (
    <>
      <NumberedSteps steps={[t('cast.sameNetwork'), t('cast.mirroring.settingsStep')]} />
      <Button
        label={t('cast.mirroring.openSettings')}
        // Some manufacturers remove this settings page.
        onPress={() => void openSettings().catch(() => showToast(t('cast.mirroring.noSettings'), 'info'))}
      />
    </>
  );
}
