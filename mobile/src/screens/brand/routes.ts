import type { Routes } from '../../navigation/types';
import { WatermarkScreen } from '../watermarks/WatermarkScreen';
import { BrandScreen } from './BrandScreen';

export type BrandParams = { Brand: undefined; Watermark: undefined };

export const brandRoutes: Routes<BrandParams> = {
  Brand: { screen: BrandScreen, path: 'settings/brand' },
  Watermark: { screen: WatermarkScreen, path: 'settings/brand/watermark' },
};
