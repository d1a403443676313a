import type { Area } from '../area';

export const trashArea: Area = { routes: [] };
