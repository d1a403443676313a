import type { Area } from '../area';

export const galleriesArea: Area = { routes: [] };
