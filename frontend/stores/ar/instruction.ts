import type { ar } from '../../locales/en/ar';
import { type ArState, selectIsPoolOverlapping } from './arStore';
import { selectAimedPose, selectIsViewerInside } from './sceneStore';

type Instruction = keyof typeof ar.instructions;

/** Within about 11° of straight down, a photo is square enough to be an image target. */
const DOWNWARD_FORWARD_Y = -0.98;

function selectEditInstruction(state: ArState): Instruction | null {
  if (selectIsPoolOverlapping(state)) return 'overlap';
  if (selectIsViewerInside(state)) return 'inside';
  return state.undoStack.length === 0 ? 'edit' : null;
}

/** The one thing to tell the user now. */
export function selectInstruction(state: ArState): Instruction | null {
  const { tracking, groundPlane, tappedPoints, camera } = state;
  if (tracking === 'unavailable' && !groundPlane && !state.isPlaced) return 'starting';
  if (tracking !== 'normal') return tracking;
  if (!groundPlane && !state.isPlaced) return 'scan';

  switch (state.mode) {
    case 'place':
    case 'placeAtSavedHeading':
      return selectAimedPose(state) ? 'place' : 'aimLower';
    case 'relocalize':
      return state.anchor?.imageTarget ? 'relocalizeTarget' : 'relocalize';
    case 'alignPoints':
      return tappedPoints.length === 0 ? 'firstAlignmentPoint' : 'secondAlignmentPoint';
    case 'referencePhoto':
      return camera && camera.forward.y < DOWNWARD_FORWARD_Y ? 'referenceTarget' : 'referencePhoto';
    case 'referencePoints':
      return (['firstReferencePoint', 'secondReferencePoint'] as const).at(tappedPoints.length) ?? null;
    case 'pool':
      return state.pool ? 'pool' : null;
    case 'edit':
      return selectEditInstruction(state);
    default:
      return null;
  }
}
