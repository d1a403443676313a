import type { Routes } from '../../navigation/types';
import { RequestScreen } from './RequestScreen';

export type RequestsParams = { FileRequest: { id: string } };

export const requestsRoutes: Routes<RequestsParams> = {
  FileRequest: { screen: RequestScreen, path: 'request/:id' },
};
