import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { useCurrentPosition } from '../../hooks/ar/useCurrentPosition';
import { setReferencePhoto } from '../../stores/ar/savingActions';
import { getCornerPoints } from '../../utils/getCornerPoints';
import { Button, Notice } from '../ui';
import { ReferenceStepPanel } from './ReferenceStepPanel';

export function ReferencePhotoPanel(): ReactElement {
  const { t } = useTranslation();
  const { store, viewRef } = useArSession();
  const position = useCurrentPosition();
  const isTracking = useArState(({ tracking }) => tracking === 'normal');

  const photo = useMutation({
    async mutationFn() {
      const view = viewRef.current;
      const { camera, viewSize } = store.getState();
      if (!view || !camera) throw new Error('The AR view has no camera pose');
      // Requested together, so that the rays belong to the photographed frame.
      const [cornerRays, { uri }] = await Promise.all([
        Promise.all(getCornerPoints(viewSize).map((point) => view.getRay(point))),
        view.takePhoto(),
      ]);
      // The user may have skipped or closed this step while the photo was pending.
      if (store.getState().mode !== 'referencePhoto') return;
      setReferencePhoto(store, { uri, camera, cornerRays, location: position });
    },
  });

  return (
    <ReferenceStepPanel title={t('ar.save.photoTitle')} message={t('ar.save.photoMessage')}>
      {photo.isError && <Notice tone="danger" message={t('capture.failed')} />}
      <Button
        label={t('ar.save.takePhoto')}
        icon="camera"
        isDisabled={!isTracking}
        isLoading={photo.isPending}
        onPress={() => photo.mutate()}
      />
    </ReferenceStepPanel>
  );
}
