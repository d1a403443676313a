import type { Area } from '../area';

export const uploadsArea: Area = { routes: [] };
