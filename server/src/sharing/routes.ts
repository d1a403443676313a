import type { Area } from '../area';

export const sharingArea: Area = { routes: [] };
