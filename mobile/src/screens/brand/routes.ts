import type { Routes } from '../../navigation/types';
import { BrandScreen } from './BrandScreen';

export type BrandParams = { Brand: undefined };

export const brandRoutes: Routes<BrandParams> = {
  Brand: { screen: BrandScreen, path: 'settings/brand' },
};
