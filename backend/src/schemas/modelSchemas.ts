import { z } from 'zod';
import { manifestSchema, stageSchema } from '../modelImport/manifestSchema.ts';
import { createPageSchema, currencySchema, pageQuerySchema } from './commonSchemas.ts';
import { companySchema } from './companySchemas.ts';
import { coordinatesQuerySchema } from './placeSchemas.ts';

export const roofTypeSchema = z.enum(['gable', 'hip', 'flat', 'shed']).meta({ id: 'RoofType' });
export const priceScopeSchema = z.enum(['kit', 'assembled', 'turnkey']).meta({ id: 'PriceScope' });

export const modelImageSchema = z
  .object({ url: z.string(), thumbnailUrl: z.string(), blurhash: z.string() })
  .meta({ id: 'ModelImage' });

export const modelStageSchema = z
  .object({ name: z.string(), meshGroup: stageSchema })
  .meta({ id: 'ModelStage' });

export const modelVersionSchema = z
  .object({
    id: z.uuid(),
    modelFileUrl: z.string(),
    glassFileUrl: z.string().nullable(),
    shadeFileUrl: z.string().describe('The shade description, from which the app calculates hours of sun'),
    planImageUrls: z.array(z.string()).describe('One for each floor, lowest first'),
    fileSizeBytes: z.int().describe('Both GLB files and the shade file, not gzipped'),
    manifest: manifestSchema,
  })
  .meta({ id: 'ModelVersion' });

export const modelSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    company: companySchema.pick({ id: true, name: true }),
    areaM2: z.number(),
    bedrooms: z.int(),
    bathrooms: z.int(),
    floors: z.int(),
    price: z.number(),
    currency: currencySchema,
    priceScope: priceScopeSchema,
    priceDate: z.iso.date(),
    coverImage: modelImageSchema,
  })
  .meta({ id: 'ModelSummary' });

export const modelDetailSchema = modelSummarySchema
  .extend({
    description: z.string(),
    images: z.array(modelImageSchema),
    company: companySchema,
    roofType: roofTypeSchema,
    eaveDepthM: z.number(),
    footprintWidthM: z.number(),
    footprintDepthM: z.number(),
    stages: z.array(modelStageSchema),
    planImageUrl: z
      .string()
      .describe("The company's own plan, or else the generated plan of the lowest floor"),
    version: modelVersionSchema,
  })
  .meta({ id: 'ModelDetail' });

export const modelPageSchema = createPageSchema(modelSummarySchema)
  .extend({
    resultCount: z.int().describe('Counting stops at 1,000'),
    isResultCountCapped: z.boolean().describe('True when more models match than resultCount says'),
  })
  .meta({ id: 'ModelPage' });

export const modelSortSchema = z
  .enum(['newest', 'priceAsc', 'priceDesc', 'areaAsc', 'areaDesc'])
  .meta({ id: 'ModelSort', description: 'Sorting by price groups the models by currency' });

const quantitySchema = z.coerce.number().min(0).max(1e12);
const bedroomCountSchema = z.coerce.number().int().min(0).max(100);

export const modelQuerySchema = pageQuerySchema
  .extend({
    q: z.string().trim().max(100).optional().describe("Prefixes of words in the model's or company's name"),
    minAreaM2: quantitySchema.optional(),
    maxAreaM2: quantitySchema.optional(),
    bedrooms: bedroomCountSchema.optional(),
    minBedrooms: bedroomCountSchema.optional(),
    currency: currencySchema.optional(),
    minPrice: quantitySchema.optional(),
    maxPrice: quantitySchema.optional(),
    ...coordinatesQuerySchema.partial().shape,
    companyId: z.uuid().optional(),
    ids: z
      .string()
      .transform((text) => text.split(',').filter(Boolean))
      .pipe(z.array(z.uuid()).max(200))
      .optional()
      .describe('Up to 200 model ids, separated by commas'),
    sort: modelSortSchema.default('newest'),
  })
  .refine((query) => query.currency !== undefined || (query.minPrice ?? query.maxPrice) === undefined, {
    path: ['currency'],
    error: 'required',
  })
  .refine((query) => query.lat === undefined || query.lng !== undefined, { path: ['lng'], error: 'required' })
  .refine((query) => query.lng === undefined || query.lat !== undefined, {
    path: ['lat'],
    error: 'required',
  });

export const catalogCurrencySchema = z
  .object({ currency: currencySchema, minPrice: z.number(), maxPrice: z.number() })
  .meta({ id: 'CatalogCurrency' });

export type ModelImage = z.infer<typeof modelImageSchema>;
export type ModelStage = z.infer<typeof modelStageSchema>;
export type ModelVersion = z.infer<typeof modelVersionSchema>;
export type ModelSummary = z.infer<typeof modelSummarySchema>;
export type ModelDetail = z.infer<typeof modelDetailSchema>;
export type ModelPage = z.infer<typeof modelPageSchema>;
export type ModelSort = z.infer<typeof modelSortSchema>;
export type ModelQuery = z.infer<typeof modelQuerySchema>;
export type CatalogCurrency = z.infer<typeof catalogCurrencySchema>;
