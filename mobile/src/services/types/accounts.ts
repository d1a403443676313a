export type AccountsServices = Record<never, never>;
