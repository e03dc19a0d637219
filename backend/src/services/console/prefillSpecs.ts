import { getSignedArea } from '../../modelImport/geometry/polygon.ts';
import type { ModelManifest } from '../../modelImport/manifestSchema.ts';
import { modelSpecsPatchSchema, type ModelSpecs } from '../../schemas/consoleModelSchemas.ts';

const BEDROOM_NAME = /bedroom|dormitorio|habitaci[oó]n|rec[aá]mara/i;
const BATHROOM_NAME = /bath|baño|\bwc\b/i;

/** The footprint is absent: the scale check needs a value that does not come from the file. */
function readSpecs(manifest: ModelManifest): Partial<ModelSpecs> {
  const roomNames = manifest.floors.flatMap(({ rooms }) => rooms.map(({ name }) => name ?? ''));
  const countRooms = (pattern: RegExp): number | null =>
    roomNames.filter((name) => pattern.test(name)).length || null;
  return {
    areaM2: Math.round(
      manifest.floors.reduce((sum, floor) => sum + Math.abs(getSignedArea(floor.outlinePolygon)), 0),
    ),
    floors: manifest.floorCount,
    bedrooms: countRooms(BEDROOM_NAME),
    bathrooms: countRooms(BATHROOM_NAME),
    roofType: manifest.roofType,
    eaveDepthM: Number(manifest.eaveDepthM.toFixed(2)),
  };
}

/** Fills the specs that are empty or still hold the previous file's value; a typed value is kept. */
export function prefillSpecs(
  specs: ModelSpecs,
  manifest: ModelManifest,
  previousManifest?: ModelManifest,
): ModelSpecs {
  const previousValues = previousManifest ? readSpecs(previousManifest) : {};
  const entries = Object.entries(readSpecs(manifest)).filter(([key, value]) => {
    const field = key as keyof ModelSpecs;
    const isUnedited = specs[field] === null || specs[field] === previousValues[field];
    return isUnedited && value !== null && modelSpecsPatchSchema.safeParse({ [field]: value }).success;
  });
  return { ...specs, ...Object.fromEntries(entries) };
}
