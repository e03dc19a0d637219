import { z } from 'zod';
import { getCompany, listNearbyCompanies } from '../controllers/companyDirectoryController.ts';
import { getModel, listCurrencies, listModels } from '../controllers/modelController.ts';
import { anyone, defineRoute } from '../http/defineRoute.ts';
import { optionalUser } from '../middleware/permissions.ts';
import { idParamsSchema } from '../schemas/commonSchemas.ts';
import {
  companyProfileSchema,
  nearbyCompanyPageSchema,
  nearbyCompanyQuerySchema,
} from '../schemas/companySchemas.ts';
import {
  catalogCurrencySchema,
  modelDetailSchema,
  modelPageSchema,
  modelQuerySchema,
} from '../schemas/modelSchemas.ts';

export const catalogRoutes = [
  defineRoute({
    operationId: 'listModels',
    summary: 'Search the published models of active companies',
    method: 'get',
    path: '/models',
    permission: optionalUser,
    query: modelQuerySchema,
    response: modelPageSchema,
    handle: listModels,
  }),
  defineRoute({
    operationId: 'listCurrencies',
    summary: "List the catalog's currencies with their price ranges",
    method: 'get',
    path: '/models/currencies',
    permission: anyone,
    response: z.object({ items: z.array(catalogCurrencySchema) }),
    handle: listCurrencies,
  }),
  defineRoute({
    operationId: 'getModel',
    summary: 'Get a published model of an active company',
    method: 'get',
    path: '/models/:id',
    permission: anyone,
    params: idParamsSchema,
    response: modelDetailSchema,
    handle: getModel,
  }),
  defineRoute({
    operationId: 'listNearbyCompanies',
    summary: 'List the active companies that serve a point',
    method: 'get',
    path: '/companies/near',
    permission: anyone,
    query: nearbyCompanyQuerySchema,
    response: nearbyCompanyPageSchema,
    handle: listNearbyCompanies,
  }),
  defineRoute({
    operationId: 'getCompany',
    summary: 'Get an active company',
    method: 'get',
    path: '/companies/:id',
    permission: anyone,
    params: idParamsSchema,
    response: companyProfileSchema,
    handle: getCompany,
  }),
];
