import type { Routes } from '../../navigation/types';
import { GalleryDefaultsScreen } from './GalleryDefaultsScreen';
import { WordingsScreen } from './WordingsScreen';

export type PresetsParams = { Wordings: undefined; GalleryDefaults: undefined };

export const presetsRoutes: Routes<PresetsParams> = {
  Wordings: { screen: WordingsScreen, path: 'settings/messages' },
  GalleryDefaults: { screen: GalleryDefaultsScreen, path: 'settings/new-galleries' },
};
