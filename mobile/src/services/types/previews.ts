export type PreviewsServices = Record<never, never>;
