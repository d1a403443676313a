import type { Routes } from '../../navigation/types';
import { ExportScreen } from './ExportScreen';

export type ExportingParams = { Export: { clientId?: string } | undefined };

export const exportingRoutes: Routes<ExportingParams> = {
  Export: { screen: ExportScreen, path: 'settings/export' },
};
