import type { Route } from './http/route';
import type { Job } from './jobs/job';

/** One part of the product, as the server sees it. */
export interface Area {
  routes: Route[];
  jobs?: Job<never>[];
}
