import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { parseInput } from './apiError.ts';
import type { Route } from './defineRoute.ts';
import { withUploadedFile, type UploadedFile } from './upload.ts';

export const API_PREFIX = '/api/v1';

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const caller = await route.permission.authorize(request, dependencies);
    const params = route.params && parseInput(route.params, request.params);
    const query = route.query && parseInput(route.query, request.query);

    const callController = (file?: UploadedFile): Promise<unknown> => {
      const body = route.body && parseInput(route.body, request.body ?? {});
      return route.handle({ caller, params, query, body, file, request, response }, dependencies);
    };
    const result = await (route.upload
      ? withUploadedFile(request, response, route.upload, callController)
      : callController());

    if (route.download) return;
    response.set('Cache-Control', route.permission.session === 'required' ? 'no-store' : 'private, no-cache');
    // Parsing drops undeclared properties, so a column that a query selects by accident is never sent.
    if (route.response) response.status(route.status ?? 200).json(route.response.parse(result));
    else response.status(204).end();
  };
}

export function createApiRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) router[route.method](route.path, createHandler(route, dependencies));
  return router;
}
