import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession } from '../../contexts/ArSessionContext';
import { MIN_REFERENCE_SEPARATION_M } from '../../geometry/anchorRecord';
import { getAimPoint, intersectGround } from '../../geometry/rays';
import type { Vector3 } from '../../geometry/types';
import type { ScreenPoint } from '../../native/adapters/ar';
import { type ArMode, selectGroundY } from '../../stores/ar/arStore';
import { addAlignmentPoint, placeHouse } from '../../stores/ar/locatingActions';
import { addReferencePoint } from '../../stores/ar/savingActions';
import { showToast } from '../../stores/toastStore';
import { useFormatters } from '../useFormatters';

const TAP_MODES: ArMode[] = ['place', 'placeAtSavedHeading', 'alignPoints', 'referencePoints'];

/** Returns the handler for choosing a ground point: under a finger, or without one at the screen's centre. */
export function useGroundTap(): (screenPoint?: ScreenPoint) => Promise<void> {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { store, viewRef } = useArSession();

  return useCallback(
    async (screenPoint) => {
      function applyPoint(point: Vector3, mode: ArMode): void {
        if (mode === 'referencePoints') {
          if (addReferencePoint(store, point) === 'added') return;
          showToast(
            t('ar.save.pointsTooClose', { distance: formatLength(MIN_REFERENCE_SEPARATION_M) }),
            'info',
          );
        } else if (mode === 'alignPoints') {
          const result = addAlignmentPoint(store, point);
          if (result.status === 'aligned') showToast(t('ar.relocalize.restored'));
          if (result.status !== 'mismatch') return;
          const distances = { tapped: formatLength(result.tappedM), saved: formatLength(result.savedM) };
          showToast(t('ar.relocalize.pointsMismatch', distances), 'error');
        } else {
          placeHouse(store, point);
        }
      }

      const ray = screenPoint && (await viewRef.current?.getRay(screenPoint));
      const state = store.getState();
      const groundY = selectGroundY(state);
      if (!TAP_MODES.includes(state.mode) || groundY === null || !state.camera) return;

      const point = screenPoint ? ray && intersectGround(ray, groundY) : getAimPoint(state.camera, groundY);
      if (point) applyPoint(point, state.mode);
      else showToast(t('ar.missedGround'), 'info');
    },
    [formatLength, store, t, viewRef],
  );
}
