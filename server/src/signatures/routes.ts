import type { Area } from '../area';

export const signaturesArea: Area = { routes: [] };
