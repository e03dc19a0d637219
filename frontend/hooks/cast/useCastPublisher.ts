import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { CastHouse, ViewState } from '../../../backend/src/rules/cast';
import { LAST_STAGE_INDEX } from '../../scene/stages';
import { publishFrame, stopCasting } from '../../services/castSession';
import type { ModelDetail } from '../../types/catalog';
import { useStageNames } from '../tour/useStageNames';

/** What a caller leaves out is the finished house, seen from outside. */
type PublishedView = Pick<ViewState, 'placement' | 'pool' | 'sunDirection'> &
  Partial<Pick<ViewState, 'plot' | 'stageIndex' | 'cutHeightM' | 'isIndoors'>> & {
    camera: Omit<ViewState['camera'], 'fovDeg'> & { fovDeg?: number };
  };

const DEFAULT_FOV_DEG = 50;

/**
 * Returns the function that hands the current view, in the plot frame, to a paired TV. It causes no render.
 * Casting stops when the screen loses focus, because no other screen shows it or can stop it.
 */
export function useCastPublisher(model: ModelDetail): (view: PublishedView) => void {
  const stageNames = useStageNames(model);
  const house = useMemo((): CastHouse => {
    const { modelFileUrl, glassFileUrl, manifest } = model.version;
    const { footprintWidthM, footprintDepthM, heightM } = manifest;
    return {
      name: model.name,
      modelFileUrl,
      glassFileUrl,
      size: { footprintWidthM, footprintDepthM, heightM },
    };
  }, [model]);

  useFocusEffect(useCallback(() => stopCasting, []));

  return useCallback(
    ({ camera, plot = null, stageIndex = LAST_STAGE_INDEX, cutHeightM = null, isIndoors = false, ...view }) =>
      publishFrame({
        house,
        stageName: stageIndex < LAST_STAGE_INDEX ? stageNames[stageIndex] : null,
        view: {
          ...view,
          plot,
          stageIndex,
          cutHeightM,
          isIndoors,
          camera: { fovDeg: DEFAULT_FOV_DEG, ...camera },
        },
      }),
    [house, stageNames],
  );
}
