import type { Routes } from '../../navigation/types';
import { LinkScreen } from './LinkScreen';

export type SharingParams = { Link: { id: string } };

export const sharingRoutes: Routes<SharingParams> = {
  Link: { screen: LinkScreen, path: 'link/:id' },
};
