import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { stopCasting } from '../../services/castSession';
import { useCastStore } from '../../stores/castStore';
import { Button, ListGroup, ListRow, Notice, Sheet } from '../ui';
import { MirroringHelp } from './MirroringHelp';
import { PairingForm } from './PairingForm';
import { ReceiverList } from './ReceiverList';

interface CastSheetProps {
  /** From AR, the sheet explains that only mirroring shows the camera image. */
  source: 'tour' | 'ar';
  isOpen: boolean;
  onClose: () => void;
}

function CastSheetContent({ source, onClose }: Omit<CastSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { googleCast, openMirroringSettings } = useDeviceAdapters().cast;
  const status = useCastStore((state) => state.status);
  const [page, setPage] = useState<'options' | 'browser' | 'mirroring'>('options');
  const cameraNotice = source === 'ar' && <Notice icon="camera-outline" message={t('cast.cameraNotice')} />;

  if (status !== 'idle') {
    return (
      <>
        <ListGroup>
          <ListRow
            icon={status === 'casting' ? 'tv' : 'sync'}
            tone={status === 'casting' ? 'success' : 'warning'}
            title={t(`cast.status.${status}`)}
            subtitle={t(`cast.statusDetail.${status}`)}
          />
        </ListGroup>
        {cameraNotice}
        <Button
          label={t('cast.stop')}
          variant="danger"
          onPress={() => {
            stopCasting();
            onClose();
          }}
        />
      </>
    );
  }

  if (page !== 'options') {
    return (
      <>
        {page === 'browser' ? (
          <PairingForm onPaired={onClose} />
        ) : (
          <MirroringHelp openSettings={openMirroringSettings} />
        )}
        <Button
          label={t('cast.otherOptions')}
          variant="plain"
          size="small"
          onPress={() => setPage('options')}
        />
      </>
    );
  }

  return (
    <>
      {googleCast && <ReceiverList googleCast={googleCast} onPaired={onClose} />}
      <ListGroup>
        <ListRow
          icon="globe-outline"
          title={t('cast.browser.title')}
          subtitle={t('cast.browser.subtitle')}
          onPress={() => setPage('browser')}
        />
        <ListRow
          icon="copy-outline"
          title={t('cast.mirroring.title')}
          subtitle={t('cast.mirroring.subtitle')}
          onPress={() => setPage('mirroring')}
        />
      </ListGroup>
      {cameraNotice}
    </>
  );
}

export function CastSheet({ source, isOpen, onClose }: CastSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cast.title')} isOpen={isOpen} onClose={onClose}>
      <CastSheetContent source={source} onClose={onClose} />
    </Sheet>
  );
}
