import type { Brand } from '@glassine/core/brand/brand';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { FileItem } from '@glassine/core/library/item';

/** The screens that a client's page is drawn for, in their own pixels. */
export const DEVICES = {
  laptop: { width: 1040, height: 820, bezel: 16, corner: 36, gutter: 40, cover: 400, title: 60 },
  phone: { width: 390, height: 800, bezel: 14, corner: 68, gutter: 16, cover: 300, title: 38 },
};

type Device = keyof typeof DEVICES;

export interface PageContent {
  gallery: Gallery;
  cover: FileItem | undefined;
  files: readonly FileItem[];
  brand: Brand | undefined;
}

export type PageProps = PageContent & { device: Device };
