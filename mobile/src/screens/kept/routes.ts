import type { Routes } from '../../navigation/types';
import { KeptScreen } from './KeptScreen';

export type KeptParams = { Kept: undefined };

export const keptRoutes: Routes<KeptParams> = {
  Kept: { screen: KeptScreen, path: 'settings/on-this-device' },
};
