import type { Area } from '../area';

export const visitorsArea: Area = { routes: [] };
