import { assignStages } from './classify/assignStages.ts';
import { roundTo } from './collections.ts';
import { describeHouse } from './derive/describeHouse.ts';
import { type ImportOptions, type ImportStep, manifestSchema, type ModelManifest } from './manifestSchema.ts';
import { normalizeModel } from './normalize/normalizeModel.ts';
import { optimizeModel } from './optimize/optimizeModel.ts';
import { renderPlan } from './plan/renderPlan.ts';
import { readSource } from './read/readSource.ts';
import { buildShadeFiles } from './shade/buildShadeFiles.ts';
import { writeOutput } from './writeOutput.ts';

export interface ImportProgress {
  step: ImportStep;
  /** Share of the whole import that is done, from 0 to 1. */
  fraction: number;
}

export interface ImportRequest {
  inputPath: string;
  outputDirectory: string;
  options?: ImportOptions;
  onProgress?: (progress: ImportProgress) => void;
}

function serializeManifest(manifest: ModelManifest): string {
  return JSON.stringify(manifest, (_key, value: unknown) =>
    typeof value === 'number' ? roundTo(value, 3) : value,
  );
}

/**
 * Converts a builder's export into the files of a model version. Throws `ModelImportError` for a file that
 * it refuses, and then leaves `outputDirectory` as it was. Uploads go through `runImportProcess` instead.
 */
export async function importModel(request: ImportRequest): Promise<ModelManifest> {
  const { inputPath, outputDirectory, options = {}, onProgress } = request;
  onProgress?.({ step: 'reading', fraction: 0 });
  const source = await readSource(inputPath);

  onProgress?.({ step: 'normalizing', fraction: 0.3 });
  const house = normalizeModel(source, options);

  onProgress?.({ step: 'deriving', fraction: 0.55 });
  const parts = assignStages(house.parts, options.stageByGroupName);
  const description = describeHouse(house, parts, options);

  onProgress?.({ step: 'optimizing', fraction: 0.65 });
  const [plans, optimized] = await Promise.all([
    Promise.all(description.floors.map((_, floorIndex) => renderPlan(house, description, floorIndex))),
    optimizeModel(parts),
  ]);

  onProgress?.({ step: 'writing', fraction: 0.95 });
  const manifestJson = serializeManifest({
    ...description,
    hasGlass: optimized.files.has('glass.glb'),
    corrections: [...description.corrections, ...optimized.corrections],
    warnings: [...description.warnings, ...optimized.warnings],
  });
  const manifest = manifestSchema.parse(JSON.parse(manifestJson));
  const files = new Map<string, Uint8Array | string>([
    ...optimized.files,
    ...buildShadeFiles(parts, manifest),
  ]);
  plans.forEach((plan, floorIndex) => files.set(`plan-${floorIndex}.png`, plan));
  await writeOutput(outputDirectory, files.set('manifest.json', manifestJson));
  onProgress?.({ step: 'writing', fraction: 1 });
  return manifest;
}
