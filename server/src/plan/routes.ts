import type { Area } from '../area';

export const planArea: Area = { routes: [] };
