import { getPolygonBounds, type GroundPoint } from '../../backend/src/rules/groundPolygon';
import type { ModelManifest } from '../types/catalog';
import type { LengthUnit, ModelAdjustments } from '../types/console';

/** As someone facing the front sees them. Each lies a quarter turn after the previous one, like `SIDES`. */
export const FACADES = ['front', 'right', 'back', 'left'] as const;
type Facade = (typeof FACADES)[number];

const SIDES = ['+z', '+x', '-z', '-x'] as const;
const DEFAULT_TERRACE_DEPTH_M = 3;

interface ImportSettings {
  unit: LengthUnit;
  /** The façade of the house, as it is shown now, that becomes the front. */
  entranceFacade: Facade;
  /** Null lets the import find it. */
  groundLevelM: number | null;
  isLyingDown: boolean;
}

type AppliedSettings = Pick<ModelManifest, 'unit' | 'upAxis' | 'frontSide' | 'groundLevelM'>;

export function getCurrentSettings({ unit, groundLevelM }: AppliedSettings): ImportSettings {
  return { unit, entranceFacade: 'front', groundLevelM, isLyingDown: false };
}

/** The options that differ from the applied ones. An undefined value clears an earlier adjustment. */
export function getAdjustments(applied: AppliedSettings, settings: ImportSettings): ModelAdjustments {
  const quarterTurnCount = FACADES.indexOf(settings.entranceFacade);
  const isResized = settings.unit !== applied.unit;
  return {
    // These were measured on the house as it was, and no longer fit it.
    ...((isResized || settings.isLyingDown) && { groundLevelM: undefined }),
    ...((isResized || settings.isLyingDown || quarterTurnCount > 0) && { terracePolygon: undefined }),

    ...(isResized && { unit: settings.unit }),
    ...(settings.isLyingDown && { upAxis: applied.upAxis === 'y' ? 'z' : 'y' }),
    ...(quarterTurnCount > 0 && {
      frontSide: SIDES[(SIDES.indexOf(applied.frontSide) + quarterTurnCount) % SIDES.length],
    }),
    ...(settings.groundLevelM !== applied.groundLevelM && {
      groundLevelM: settings.groundLevelM ?? undefined,
    }),
  };
}

/** A rectangle along the whole of one façade. */
export function createTerraceAlong(footprintPolygon: GroundPoint[], facade: Facade): GroundPoint[] {
  const house = getPolygonBounds(footprintPolygon);
  const { minX, maxX, minZ, maxZ } = {
    front: { ...house, minZ: house.maxZ, maxZ: house.maxZ + DEFAULT_TERRACE_DEPTH_M },
    right: { ...house, minX: house.maxX, maxX: house.maxX + DEFAULT_TERRACE_DEPTH_M },
    back: { ...house, maxZ: house.minZ, minZ: house.minZ - DEFAULT_TERRACE_DEPTH_M },
    left: { ...house, maxX: house.minX, minX: house.minX - DEFAULT_TERRACE_DEPTH_M },
  }[facade];
  return [
    { x: minX, z: minZ },
    { x: maxX, z: minZ },
    { x: maxX, z: maxZ },
    { x: minX, z: maxZ },
  ];
}
