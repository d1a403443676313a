export type DownloadsServices = Record<never, never>;
