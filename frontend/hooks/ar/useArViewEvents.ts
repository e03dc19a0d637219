import { useMemo } from 'react';
import { useArSession } from '../../contexts/ArSessionContext';
import type { ArViewProps } from '../../native/adapters/ar';
import { i18n } from '../../services/i18n';
import { type ArStore, reportPlane } from '../../stores/ar/arStore';
import { alignToImageTarget } from '../../stores/ar/locatingActions';
import { showToast } from '../../stores/toastStore';

type ArViewEvents = Omit<ArViewProps, 'ref' | 'sceneStore' | 'isActive'>;

/** Tracking flickers on mid-range Android phones; shorter interruptions are ignored. */
const TRACKING_LOSS_DELAY_MS = 800;

function createTrackingListener(store: ArStore): ArViewEvents['onTrackingChange'] {
  let latestTracking = store.getState().tracking;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const publishTracking = (): void => {
    clearTimeout(timer);
    timer = undefined;
    store.setState({ tracking: latestTracking });
  };
  return (tracking) => {
    latestTracking = tracking;
    if (tracking === 'normal') publishTracking();
    else timer ??= setTimeout(publishTracking, TRACKING_LOSS_DELAY_MS);
  };
}

/** Writes what the AR view reports to the store. The callbacks never change. */
export function useArViewEvents(): ArViewEvents {
  const { store } = useArSession();
  return useMemo(
    () => ({
      onTrackingChange: createTrackingListener(store),
      onCameraPose: (camera) => store.setState({ camera }),
      onPlaneDetected: (plane) => reportPlane(store, plane),
      onHouseLoad: (houseStatus) => store.setState({ houseStatus }),
      onImageTargetFound: (targetToSession) => {
        if (alignToImageTarget(store, targetToSession)) showToast(i18n.t('ar.relocalize.restored'));
      },
    }),
    [store],
  );
}
