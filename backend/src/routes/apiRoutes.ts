import type { Route } from '../http/defineRoute.ts';
import { accountRoutes } from './accountRoutes.ts';
import { authRoutes } from './authRoutes.ts';
import { castRoutes } from './castRoutes.ts';
import { catalogRoutes } from './catalogRoutes.ts';
import { consoleCompanyRoutes } from './consoleCompanyRoutes.ts';
import { consoleModelRoutes } from './consoleModelRoutes.ts';
import { placeRoutes } from './placeRoutes.ts';
import { projectRoutes } from './projectRoutes.ts';
import { quoteRoutes } from './quoteRoutes.ts';

/** Every operation under /api/v1. Express matches in this order, so a literal path precedes `/:id`. */
export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...castRoutes,
  ...catalogRoutes,
  ...placeRoutes,
  ...projectRoutes,
  ...authRoutes,
  ...quoteRoutes,
  ...consoleCompanyRoutes,
  ...consoleModelRoutes,
];
