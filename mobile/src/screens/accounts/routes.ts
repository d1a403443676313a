import type { Routes } from '../../navigation/types';

export type AccountsParams = Record<never, never>;

export const accountsRoutes: Routes<AccountsParams> = {};
