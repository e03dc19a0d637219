import { z } from 'zod';
import { pageQuerySchema } from './commonSchemas.ts';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const coordinatesQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
});

export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .describe('West, south, east, north. West exceeds east in a box across the antimeridian.');

const ringSchema = z.array(z.tuple([longitudeSchema, latitudeSchema])).min(4);

/** GeoJSON: positions are [lng, lat], and the last position of a ring repeats the first. */
export const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema).min(1) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema).min(1)).min(1) }),
  ])
  .meta({ id: 'RegionGeometry' });

export const regionSchema = z
  .object({ countryCode: countryCodeSchema, adminName: z.string(), bbox: boundingBoxSchema.nullable() })
  .meta({ id: 'Region' });

export const regionOutlineSchema = z
  .object({
    countryCode: countryCodeSchema,
    adminName: z.string(),
    bbox: boundingBoxSchema,
    polygon: geometrySchema,
    center: coordinatesSchema.describe('A position for a marker or label'),
  })
  .meta({ id: 'RegionOutline' });

export const placeSchema = z
  .object({
    id: z.string(),
    type: z.enum(['region', 'town']),
    name: z.string(),
    countryCode: countryCodeSchema,
    adminName: z.string().nullable().describe("A region's own name, or the name of a town's region"),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .meta({ id: 'Place' });

export const placeQuerySchema = z.object({
  q: z.string().trim().min(1).max(100),
  type: placeSchema.shape.type.optional(),
  limit: pageQuerySchema.shape.limit,
});

export const regionNameSchema = z.object({ countryCode: countryCodeSchema, adminName: z.string().max(200) });

export const viewportQuerySchema = z.object({
  west: coordinatesQuerySchema.shape.lng,
  south: coordinatesQuerySchema.shape.lat,
  east: coordinatesQuerySchema.shape.lng,
  north: coordinatesQuerySchema.shape.lat,
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
export type RegionGeometry = z.infer<typeof geometrySchema>;
export type Region = z.infer<typeof regionSchema>;
export type RegionName = z.infer<typeof regionNameSchema>;
export type RegionOutline = z.infer<typeof regionOutlineSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceQuery = z.infer<typeof placeQuerySchema>;
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;
