import { useEffect } from 'react';
import { useArSession } from '../../contexts/ArSessionContext';
import { invertTransform, transformCameraPose } from '../../geometry/frames';
import type { ArState } from '../../stores/ar/arStore';
import type { ModelDetail } from '../../types/catalog';
import { useCastPublisher } from '../cast/useCastPublisher';

/** Sends the layout and the phone's viewpoint to a paired TV, without causing a render. */
export function useCastScene(model: ModelDetail): void {
  const { store, sceneStore } = useArSession();
  const publishView = useCastPublisher(model);

  useEffect(() => {
    function publishState({ isPlaced, camera, plotToSession, placement, pool }: ArState): void {
      if (!isPlaced || !camera) return;
      const { sunDirection, isViewerInside } = sceneStore.getState();
      publishView({
        placement,
        pool,
        sunDirection,
        isIndoors: isViewerInside,
        camera: transformCameraPose(invertTransform(plotToSession), camera),
      });
    }
    publishState(store.getState());
    return store.subscribe(publishState);
  }, [publishView, sceneStore, store]);
}
