import type { Routes } from '../../navigation/types';

export type SignaturesParams = Record<never, never>;

export const signaturesRoutes: Routes<SignaturesParams> = {};
