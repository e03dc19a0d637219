import { z } from 'zod';

// Lengths are metres in the model frame: origin at the footprint's centre on the ground, Y up, front façade towards +Z.

export const STAGES = ['foundation', 'structure', 'roof', 'finishes'] as const;

export const stageSchema = z.enum(STAGES).meta({ id: 'Stage' });
export const unitSchema = z.enum(['m', 'cm', 'mm', 'in', 'ft']).meta({ id: 'LengthUnit' });
export const upAxisSchema = z.enum(['y', 'z']);
/** The side of the upright, squared source that becomes the front façade. */
export const frontSideSchema = z.enum(['+z', '+x', '-z', '-x']);

export const groundPointSchema = z.object({ x: z.number(), z: z.number() }).meta({ id: 'GroundPoint' });
/** An outer ring whose last point does not repeat the first. */
const polygonSchema = z.array(groundPointSchema);

const roomSchema = z
  .object({ name: z.string().nullable(), polygon: polygonSchema, areaM2: z.number() })
  .meta({ id: 'Room' });

const wallSegmentSchema = z
  .object({ start: groundPointSchema, end: groundPointSchema })
  .meta({ id: 'WallSegment' });

const floorSchema = z
  .object({
    /** Height of the walking surface above the ground. */
    elevationM: z.number(),
    outlinePolygon: polygonSchema,
    rooms: z.array(roomSchema),
    /** Faces of walls and windows that stop a walker; door openings have none. */
    wallSegments: z.array(wallSegmentSchema),
    /** The area of the model frame that `plan-<floorIndex>.png` covers: X to the right, Z downwards. */
    planBounds: z.object({ minX: z.number(), minZ: z.number(), maxX: z.number(), maxZ: z.number() }),
  })
  .meta({ id: 'Floor' });

const sourceGroupSchema = z
  .object({ name: z.string(), stage: stageSchema, triangleCount: z.int() })
  .meta({ id: 'SourceGroup' });

/** The app translates a notice by `code`, with `parameters` as interpolation values. */
const createNoticeSchema = <const Codes extends readonly string[]>(codes: Codes) =>
  z.object({ code: z.enum(codes), parameters: z.record(z.string(), z.union([z.string(), z.number()])) });

// The comment after each code lists its parameters.
const correctionSchema = createNoticeSchema([
  'unitConverted', // unit
  'upAxisConverted', // upAxis
  'squaredToAxes', // angleDeg
  'centered', // distanceM
  'groundLevelSet', // offsetM
  'terrainRemoved', // partCount
  'strayPartsRemoved', // partCount
  'materialsRepaired', // materialCount
  'texturesResized', // textureCount
  'geometrySimplified', // sourceTriangleCount, triangleCount
]).meta({ id: 'ImportCorrection' });

const warningSchema = createNoticeSchema([
  'roofMissing',
  'textureNotDecoded', // textureName
  'footprintMismatch', // measuredWidthM, measuredDepthM, declaredWidthM, declaredDepthM
]).meta({ id: 'ImportWarning' });

export const errorCodeSchema = z
  .enum([
    'fileTooLarge', // limitMb
    'archiveTooLarge', // limitMb, limitFileCount
    'tooManyTriangles', // limit
    'imageTooLarge', // textureName, limitMegapixels
    'unsupportedFormat',
    'nativeFormat', // application, exportFormat
    'unsupportedExtension', // extension
    'corruptFile', // format
    'missingFile', // fileName
    'noModelInArchive',
    'severalModelsInArchive', // fileNames
    'noGeometry',
    'unitUnknown', // width, depth, height, in the file's unit
    'noUnitMatches', // width, depth, height, declaredWidthM, declaredDepthM
    'implausibleSize', // widthM, depthM, heightM
    'tooDetailed', // triangleCount, limit
    'timeout', // limitSeconds
    'outOfMemory', // limitMb
    'internalError',
  ])
  .meta({ id: 'ImportErrorCode' });

export const importStepSchema = z
  .enum(['reading', 'normalizing', 'deriving', 'optimizing', 'writing'])
  .meta({ id: 'ImportStep' });

export const manifestSchema = z
  .object({
    formatVersion: z.literal(1),
    footprintWidthM: z.number(),
    footprintDepthM: z.number(),
    heightM: z.number(),
    eaveDepthM: z.number(),
    /** Null when the roof is missing or has none of these shapes. */
    roofType: z.enum(['gable', 'hip', 'flat', 'shed']).nullable(),
    /** The applied value of the import option with this name. */
    groundLevelM: z.number(),
    floorCount: z.int(),
    footprintPolygon: polygonSchema,
    terracePolygon: polygonSchema.nullable(),
    terraceElevationM: z.number(),
    /** Lowest floor first. */
    floors: z.array(floorSchema),
    hasGlass: z.boolean(),
    unit: unitSchema,
    upAxis: upAxisSchema,
    frontSide: frontSideSchema,
    sourceGroups: z.array(sourceGroupSchema),
    corrections: z.array(correctionSchema),
    warnings: z.array(warningSchema),
  })
  .meta({ id: 'ModelManifest' });

export const importOptionsSchema = z
  .object({
    declaredFootprint: z.object({ widthM: z.number().positive(), depthM: z.number().positive() }),
    unit: unitSchema,
    upAxis: upAxisSchema,
    frontSide: frontSideSchema,
    /** Height of the ground above the lowest kept point of the house. */
    groundLevelM: z.number(),
    stageByGroupName: z.record(z.string(), stageSchema),
    terracePolygon: polygonSchema.min(3).max(64).nullable(),
  })
  .partial()
  .meta({ id: 'ImportOptions' });

export type Stage = z.infer<typeof stageSchema>;
export type GroundPoint = z.infer<typeof groundPointSchema>;
export type ModelManifest = z.infer<typeof manifestSchema>;
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type LengthUnit = z.infer<typeof unitSchema>;
export type UpAxis = z.infer<typeof upAxisSchema>;
export type FrontSide = z.infer<typeof frontSideSchema>;
export type Floor = z.infer<typeof floorSchema>;
export type Room = z.infer<typeof roomSchema>;
export type WallSegment = z.infer<typeof wallSegmentSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type ImportErrorCode = z.infer<typeof errorCodeSchema>;
export type ImportStep = z.infer<typeof importStepSchema>;
