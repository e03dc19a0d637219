import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { errorSchema } from '../schemas/commonSchemas.ts';
import { API_PREFIX } from './apiRouter.ts';
import type { Route } from './defineRoute.ts';

const SECURITY_BY_SESSION: Record<Route['permission']['session'], ZodOpenApiOperationObject['security']> = {
  ignored: [],
  optional: [{}, { session: [] }],
  required: [{ session: [] }],
};
const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, upload }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: body } } };

  const file = binarySchema.describe(`At most ${upload.maxSizeBytes} bytes`);
  const schema = z.object({ ...(body instanceof z.ZodObject && body.shape), file });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response, download, status = 200 }: Route): ZodOpenApiResponsesObject {
  if (download)
    return { 200: { description: 'The file', content: { [download]: { schema: binarySchema } } } };
  if (!response) return { 204: { description: 'Success' } };
  return { [status]: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_SESSION[route.permission.session],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Failure', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sunplot API', version: '1.0.0' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
