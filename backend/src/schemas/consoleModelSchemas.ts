import { z } from 'zod';
import {
  errorCodeSchema,
  importOptionsSchema,
  importStepSchema,
  stageSchema,
} from '../modelImport/manifestSchema.ts';
import {
  GROUND_LEVEL_RANGE,
  MAX_MODEL_NAME_LENGTH,
  MAX_STAGE_NAME_LENGTH,
  SPEC_RANGES,
} from '../rules/console.ts';
import { findPolygonProblem } from '../rules/polygonValidity.ts';
import { PUBLISHING_PROBLEMS } from '../rules/publishing.ts';
import { createNameSchema, createRangeSchema, currencySchema, descriptionSchema } from './commonSchemas.ts';
import { modelImageSchema, modelVersionSchema, priceScopeSchema, roofTypeSchema } from './modelSchemas.ts';

export const modelSpecsSchema = z
  .object({
    name: createNameSchema(MAX_MODEL_NAME_LENGTH),
    description: descriptionSchema,
    areaM2: createRangeSchema(SPEC_RANGES.areaM2).nullable(),
    bedrooms: createRangeSchema(SPEC_RANGES.bedrooms).nullable(),
    bathrooms: createRangeSchema(SPEC_RANGES.bathrooms).nullable(),
    floors: createRangeSchema(SPEC_RANGES.floors).nullable(),
    footprintWidthM: createRangeSchema(SPEC_RANGES.footprintWidthM).nullable(),
    footprintDepthM: createRangeSchema(SPEC_RANGES.footprintDepthM).nullable(),
    roofType: roofTypeSchema.nullable(),
    eaveDepthM: createRangeSchema(SPEC_RANGES.eaveDepthM).nullable(),
    price: createRangeSchema(SPEC_RANGES.price).nullable(),
    currency: currencySchema.nullable(),
    priceScope: priceScopeSchema.nullable(),
    priceDate: z.iso.date().nullable(),
    stageNames: z
      .partialRecord(stageSchema, createNameSchema(MAX_STAGE_NAME_LENGTH))
      .describe('A stage without a name keeps the standard one'),
  })
  .meta({ id: 'ModelSpecs' });

export const modelSpecsPatchSchema = modelSpecsSchema.partial().meta({ id: 'ModelSpecsPatch' });

export const modelFileFieldsSchema = z.object({
  fileName: z
    .string()
    .optional()
    .describe("Replaces the file part's name, which a phone's picker can change"),
});
export const imageParamsSchema = z.object({ id: z.uuid(), imageId: z.uuid() });
export const priceConfirmationSchema = z.object({
  priceDate: z.iso.date().describe("Today, on the member's calendar"),
});

/** The importer's time and memory grow with the terrace's extent. */
const MAX_TERRACE_DISTANCE_M = 200;

/** The declared footprint is not an option here: it comes from the specs. */
export const adjustmentsSchema = importOptionsSchema
  .omit({ declaredFootprint: true })
  .extend({ groundLevelM: createRangeSchema(GROUND_LEVEL_RANGE).optional() })
  .refine(
    ({ terracePolygon }) => !terracePolygon || !findPolygonProblem(terracePolygon.map(({ x, z }) => [x, z])),
    {
      path: ['terracePolygon'],
      error: 'selfIntersecting',
    },
  )
  .refine(
    ({ terracePolygon }) => !terracePolygon?.some(({ x, z }) => Math.hypot(x, z) > MAX_TERRACE_DISTANCE_M),
    { path: ['terracePolygon'], error: 'tooBig' },
  )
  .meta({ id: 'ModelAdjustments' });

const importErrorSchema = z
  .object({ code: errorCodeSchema, parameters: z.record(z.string(), z.union([z.string(), z.number()])) })
  .meta({ id: 'ImportFailure' });

const modelImportSchema = z
  .object({
    id: z.uuid(),
    fileName: z.string(),
    status: z.enum(['queued', 'running', 'succeeded', 'failed']),
    step: importStepSchema.nullable(),
    progress: z.number().describe('From 0 to 1'),
    options: importOptionsSchema,
    error: importErrorSchema.nullable(),
  })
  .meta({ id: 'ModelImport' });

const editorImageSchema = modelImageSchema.extend({ id: z.uuid() }).meta({ id: 'EditorImage' });

const modelStateSchema = z.object({
  id: z.uuid(),
  status: z.enum(['draft', 'published', 'archived']),
  hasUnpublishedChanges: z.boolean(),
  takenDownReason: z.string().nullable(),
});

export const consoleModelSummarySchema = modelStateSchema
  .extend(modelSpecsSchema.pick({ name: true, price: true, currency: true, priceDate: true }).shape)
  .extend({ thumbnailUrl: z.string().nullable() })
  .meta({ id: 'ConsoleModelSummary', description: 'The values that buyers see, or those of a draft' });

export const consoleModelListSchema = z.object({ items: z.array(consoleModelSummarySchema) });

export const editorModelSchema = modelStateSchema
  .extend({
    specs: modelSpecsSchema,
    images: z.array(editorImageSchema),
    planImage: editorImageSchema.nullable().describe('Null while the generated plan is used'),
    version: modelVersionSchema.nullable(),
    latestImport: modelImportSchema.nullable(),
    problems: z.array(z.enum(PUBLISHING_PROBLEMS)).describe('What prevents publishing'),
  })
  .meta({ id: 'EditorModel' });

export const uploadLinkSchema = z
  .object({
    url: z.string(),
    pageUrl: z.string().describe('The page that asks for `code`'),
    code: z.string(),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'UploadLink' });

export type ModelSpecs = z.infer<typeof modelSpecsSchema>;
export type ModelAdjustments = z.infer<typeof adjustmentsSchema>;
export type ImportFailure = z.infer<typeof importErrorSchema>;
export type ConsoleModelSummary = z.infer<typeof consoleModelSummarySchema>;
export type EditorModel = z.infer<typeof editorModelSchema>;
export type UploadLink = z.infer<typeof uploadLinkSchema>;

/** Everything that the editor can change. */
export interface ModelContent {
  specs: ModelSpecs;
  /** The cover comes first. */
  imageIds: string[];
  planImageId: string | null;
  versionId: string | null;
  /** Equals `versionId` unless a later import is running or has failed. */
  importId: string | null;
}
