import { FOOTPRINT_TOLERANCE_RATIO, getFootprintErrorRatio } from '../../rules/modelImport.ts';
import { listSourceGroups, type StagedPart } from '../classify/assignStages.ts';
import { roundTo } from '../collections.ts';
import { mergeBounds } from '../geometry/mesh.ts';
import { getConvexHull, getPlanSize, type Polygon } from '../geometry/polygon.ts';
import { listOuterRings, type Region } from '../geometry/region.ts';
import type { ImportOptions, ModelManifest, Warning } from '../manifestSchema.ts';
import type { House } from '../normalize/normalizeModel.ts';
import { computePlanBounds } from '../plan/planBounds.ts';
import { filterByRole, isGlass } from '../sourceModel.ts';
import { findRooms } from './findRooms.ts';
import { findTerrace, type Terrace } from './findTerrace.ts';
import { listWallSegments } from './listWallSegments.ts';
import { coversFootprint, findRoofType, measureEaveDepth } from './measureRoof.ts';

/** The manifest holds one ring, so the outline of separate wings is their convex hull. */
function toPolygon(outline: Region): Polygon {
  const rings = listOuterRings(outline);
  return rings.length === 1 ? rings[0] : getConvexHull(outline.flat());
}

function resolveTerrace(house: House, polygon: ImportOptions['terracePolygon']): Terrace | null {
  if (polygon === null) return null;
  const groundFloor = house.storeys[house.groundFloorIndex];
  const found = findTerrace(house.parts, groundFloor);
  return polygon ? { polygon, elevationM: found?.elevationM ?? 0 } : found;
}

function checkFootprint(house: House, declared: ImportOptions['declaredFootprint']): Warning[] {
  const measured = getPlanSize(house.footprint);
  if (!declared || getFootprintErrorRatio(measured, declared) <= FOOTPRINT_TOLERANCE_RATIO) return [];
  const parameters = {
    measuredWidthM: roundTo(measured.widthM, 2),
    measuredDepthM: roundTo(measured.depthM, 2),
    declaredWidthM: declared.widthM,
    declaredDepthM: declared.depthM,
  };
  return [{ code: 'footprintMismatch', parameters }];
}

export function describeHouse(
  house: House,
  stagedParts: StagedPart[],
  options: ImportOptions,
): ModelManifest {
  const { parts, storeys, footprint } = house;
  const { widthM, depthM } = getPlanSize(footprint);
  const terrace = resolveTerrace(house, options.terracePolygon);
  const planBounds = computePlanBounds(footprint, terrace?.polygon ?? []);
  const roofParts = filterByRole(parts, 'roof');
  const hasRoof = coversFootprint(
    stagedParts.filter(({ stage }) => stage === 'roof'),
    footprint,
  );
  const roofWarnings: Warning[] = hasRoof ? [] : [{ code: 'roofMissing', parameters: {} }];
  return {
    formatVersion: 1,
    footprintWidthM: widthM,
    footprintDepthM: depthM,
    heightM: mergeBounds(parts).max.y,
    eaveDepthM: roundTo(measureEaveDepth(roofParts, footprint), 2),
    roofType: hasRoof ? findRoofType(roofParts) : null,
    floorCount: storeys.length,
    footprintPolygon: toPolygon(storeys[house.groundFloorIndex].outline),
    terracePolygon: terrace?.polygon ?? null,
    terraceElevationM: terrace?.elevationM ?? 0,
    floors: storeys.map((storey) => ({
      elevationM: storey.elevationM,
      outlinePolygon: toPolygon(storey.outline),
      rooms: findRooms(house.rooms, storey),
      wallSegments: listWallSegments(parts, storey),
      planBounds,
    })),
    hasGlass: parts.some(isGlass),
    ...house.settings,
    sourceGroups: listSourceGroups(stagedParts),
    corrections: house.corrections,
    warnings: [...house.warnings, ...roofWarnings, ...checkFootprint(house, options.declaredFootprint)],
  };
}
