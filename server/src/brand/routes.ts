import type { Area } from '../area';

export const brandArea: Area = { routes: [] };
