export type UploadsServices = Record<never, never>;
