import type { Route } from '../http/defineRoute.ts';

/** Every operation under /api/v1. Express matches in this order, so a literal path precedes `/:id`. */
// prettier-ignore
export const apiRoutes: Route[] = [
];
