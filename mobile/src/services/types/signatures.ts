export type SignaturesServices = Record<never, never>;
