import type { Route } from '../http/defineRoute.ts';
import { authRoutes } from './authRoutes.ts';

/** Every operation under /api/v1. Express matches in this order, so a literal path precedes `/:id`. */
// prettier-ignore
export const apiRoutes: Route[] = [
  ...authRoutes,
];
