import type { Routes } from '../../navigation/types';
import { ClientScreen } from './page/ClientScreen';
import { StorageScreen } from './StorageScreen';

export type ClientsParams = { Client: { id: string }; Storage: undefined };

export const clientsRoutes: Routes<ClientsParams> = {
  Client: { screen: ClientScreen, path: 'client/:id' },
  Storage: { screen: StorageScreen, path: 'settings/storage' },
};
