import type { Routes } from '../../navigation/types';

export type RequestsParams = Record<never, never>;

export const requestsRoutes: Routes<RequestsParams> = {};
