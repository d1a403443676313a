export type ViewerServices = Record<never, never>;
