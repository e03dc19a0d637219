import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { importModel, type ImportRequest } from './importModel.ts';
import { type ImportOptions, importOptionsSchema } from './manifestSchema.ts';
import { ModelImportError } from './ModelImportError.ts';

const USAGE = `Usage: model:import <inputFile> --output-directory <directory>
  [--footprint <widthM>x<depthM>] [--unit m|cm|mm|in|ft] [--up-axis y|z]
  [--front-side=+z|+x|-z|-x] [--ground-level=<metres above the lowest point>]`;

function parseFootprint(text: string): ImportOptions['declaredFootprint'] {
  const [widthM, depthM, ...rest] = text.split(/[x×]/i).map(Number);
  if (!(widthM > 0 && depthM > 0) || rest.length > 0) {
    throw new Error(`--footprint must be <widthM>x<depthM>, such as 12x10; received ${text}`);
  }
  return { widthM, depthM };
}

function parseRequest(): ImportRequest {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      footprint: { type: 'string' },
      unit: { type: 'string' },
      'up-axis': { type: 'string' },
      'front-side': { type: 'string' },
      'ground-level': { type: 'string' },
    },
  });
  if (positionals.length !== 1 || !values['output-directory']) throw new Error(USAGE);
  // `npm run` changes to the package directory and records the caller's in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? '.';
  return {
    inputPath: resolve(workingDirectory, positionals[0]),
    outputDirectory: resolve(workingDirectory, values['output-directory']),
    options: importOptionsSchema.parse({
      declaredFootprint: values.footprint === undefined ? undefined : parseFootprint(values.footprint),
      unit: values.unit,
      upAxis: values['up-axis'],
      frontSide: values['front-side'],
      groundLevelM: values['ground-level'] === undefined ? undefined : Number(values['ground-level']),
    }),
  };
}

function formatError(error: unknown): string {
  if (error instanceof ModelImportError) return `${error.code}: ${error.message}`;
  if (error instanceof z.ZodError) return `${z.prettifyError(error)}\n${USAGE}`;
  return error instanceof Error ? error.message : String(error);
}

try {
  const manifest = await importModel(parseRequest());
  const { footprintWidthM, footprintDepthM, heightM, floorCount, corrections, warnings } = manifest;
  console.log(
    `footprint ${footprintWidthM} x ${footprintDepthM} m, height ${heightM} m, floors ${floorCount}`,
  );
  for (const { code, parameters } of corrections)
    console.log(`correction ${code} ${JSON.stringify(parameters)}`);
  for (const { code, parameters } of warnings) console.log(`warning ${code} ${JSON.stringify(parameters)}`);
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
