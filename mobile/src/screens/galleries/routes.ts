import type { Routes } from '../../navigation/types';
import { GalleryScreen } from './GalleryScreen';
import type { GalleryTab } from './GalleryView';

export type GalleriesParams = { Gallery: { id: string; tab?: GalleryTab; sectionId?: string } };

export const galleriesRoutes: Routes<GalleriesParams> = {
  Gallery: { screen: GalleryScreen, path: 'gallery/:id/:tab?' },
};
