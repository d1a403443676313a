import type { Area } from '../area';

export const libraryArea: Area = { routes: [] };
