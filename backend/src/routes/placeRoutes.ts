import { z } from 'zod';
import {
  getRegionAtPoint,
  getRegionByName,
  listPlaces,
  listRegions,
} from '../controllers/placeController.ts';
import { anyone, defineRoute } from '../http/defineRoute.ts';
import {
  coordinatesQuerySchema,
  placeQuerySchema,
  placeSchema,
  regionNameSchema,
  regionOutlineSchema,
  viewportQuerySchema,
} from '../schemas/placeSchemas.ts';

export const placeRoutes = [
  defineRoute({
    operationId: 'listPlaces',
    summary: 'Search the bundled regions and towns',
    method: 'get',
    path: '/places',
    permission: anyone,
    query: placeQuerySchema,
    response: z.object({ items: z.array(placeSchema) }),
    handle: listPlaces,
  }),
  defineRoute({
    operationId: 'listRegions',
    summary: "List up to 1,000 region outlines in a map's viewport, simplified to its size",
    method: 'get',
    path: '/regions',
    permission: anyone,
    query: viewportQuerySchema,
    response: z.object({ items: z.array(regionOutlineSchema) }),
    handle: listRegions,
  }),
  defineRoute({
    operationId: 'getRegionByName',
    summary: 'Get the outline of a bundled region',
    method: 'get',
    path: '/regions/outline',
    permission: anyone,
    query: regionNameSchema,
    response: regionOutlineSchema,
    handle: getRegionByName,
  }),
  defineRoute({
    operationId: 'getRegionAtPoint',
    summary: 'Get the bundled region of a point',
    method: 'get',
    path: '/regions/at',
    permission: anyone,
    query: coordinatesQuerySchema,
    response: z.object({ region: regionOutlineSchema.nullable() }),
    handle: getRegionAtPoint,
  }),
];
