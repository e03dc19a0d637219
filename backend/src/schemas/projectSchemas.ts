import { z } from 'zod';
import { POOL_LIMITS } from '../rules/pool.ts';
import { PLOT_LABEL_MAX_LENGTH, PLOT_SIDE_LIMITS_M, PROJECT_NAME_MAX_LENGTH } from '../rules/project.ts';
import { createPageSchema, createRangeSchema, idSchema, timestampSchema } from './commonSchemas.ts';
import { modelDetailSchema } from './modelSchemas.ts';
import { coordinatesSchema } from './placeSchemas.ts';

const MAX_OFFSET_M = 100_000;
const MAX_ANCHOR_JSON_LENGTH = 20_000;
/** JSON.stringify overflows the stack on a value that is nested thousands of levels deep. */
const MAX_ANCHOR_DEPTH = 20;
const MAX_SNAPSHOT_JSON_LENGTH = 100_000;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

const offsetSchema = createRangeSchema({ min: -MAX_OFFSET_M, max: MAX_OFFSET_M });
const angleSchema = createRangeSchema({ min: -360, max: 360 });

export const poolSchema = z
  .object({
    lengthM: createRangeSchema(POOL_LIMITS.lengthM),
    widthM: createRangeSchema(POOL_LIMITS.widthM),
    depthM: createRangeSchema(POOL_LIMITS.depthM),
    offsetX: offsetSchema,
    offsetZ: offsetSchema,
    rotationDeg: angleSchema,
  })
  .meta({ id: 'Pool' });

const anchorSchema = z
  .record(z.string(), z.unknown())
  .refine(
    (anchor) =>
      isWithinDepth(anchor, MAX_ANCHOR_DEPTH) && JSON.stringify(anchor).length <= MAX_ANCHOR_JSON_LENGTH,
    'tooBig',
  )
  .describe("The app's record for finding the same spot again; stored as it is");

const modelSnapshotSchema = modelDetailSchema
  .omit({ version: true })
  .refine((model) => JSON.stringify(model).length <= MAX_SNAPSHOT_JSON_LENGTH, 'tooBig');

/** What the owner edits. A change to any of these makes a new revision. */
const projectFieldsSchema = coordinatesSchema.extend({
  name: z.string().trim().min(1).max(PROJECT_NAME_MAX_LENGTH),
  plotLabel: z.string().max(PLOT_LABEL_MAX_LENGTH),
  timeZone: z.string().max(64).refine(isTimeZone, 'invalid'),
  plotWidthM: createRangeSchema(PLOT_SIDE_LIMITS_M),
  plotDepthM: createRangeSchema(PLOT_SIDE_LIMITS_M),
  plotHeadingDeg: angleSchema,
  headingDeg: angleSchema,
  offsetX: offsetSchema,
  offsetZ: offsetSchema,
  elevationM: offsetSchema,
  pool: poolSchema.nullable(),
  anchor: anchorSchema.nullable(),
  modelVersionId: idSchema,
  thumbnailId: idSchema.nullable().describe('A media id, which may be uploaded afterwards'),
  referencePhotoId: idSchema.nullable().describe('A media id, which may be uploaded afterwards'),
});

export const projectInputSchema = projectFieldsSchema
  .extend({
    model: modelSnapshotSchema,
    baseRevision: z.int32().min(0).describe('The revision that the edit started from; 0 for a new project'),
    writerId: idSchema.describe("Identifies the phone's copy, so that it never conflicts with its own edits"),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.describe('Increases with each edit of the same writer'),
  })
  .meta({ id: 'ProjectInput' });

const mediaTypeSchema = z.enum(['photo', 'video', 'thumbnail', 'referencePhoto']).meta({ id: 'MediaType' });

export const mediaSchema = z
  .object({
    id: idSchema,
    type: mediaTypeSchema,
    url: z.string().describe("Requires the owner's session"),
    mimeType: z.string(),
    durationS: z.number().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Media' });

export const mediaInputSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  type: mediaTypeSchema,
  durationS: z.coerce.number().min(0).max(3600).optional().describe('Used when the video states no duration'),
  createdAt: timestampSchema,
});

export const projectSchema = projectFieldsSchema
  .extend({
    id: idSchema,
    revision: z.int(),
    model: modelDetailSchema,
    media: z.array(mediaSchema).describe('Oldest first, including the thumbnail and the reference photo'),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Project' });

const projectRevisionSchema = projectSchema
  .pick({ id: true, name: true, revision: true })
  .extend({ mediaIds: z.array(idSchema) })
  .meta({ id: 'ProjectRevision' });

export const projectPageSchema = createPageSchema(projectRevisionSchema).meta({ id: 'ProjectPage' });

export type ProjectPool = z.infer<typeof poolSchema>;
export type ProjectAnchor = z.infer<typeof anchorSchema>;
export type ModelSnapshot = z.infer<typeof modelSnapshotSchema>;
export type ProjectInput = z.infer<typeof projectInputSchema>;
export type Project = z.infer<typeof projectSchema>;
export type ProjectRevision = z.infer<typeof projectRevisionSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type MediaInput = z.infer<typeof mediaInputSchema>;
