import type { Services } from '../types/services';
import { accountsServices } from './accounts/services';
import { downloadsServices } from './downloads/services';
import { generalServices } from './general/services';
import { libraryServices } from './library/services';
import { notificationsServices } from './notifications/services';
import { planServices } from './plan/services';
import { previewsServices } from './previews/services';
import { signaturesServices } from './signatures/services';
import { uploadsServices } from './uploads/services';
import { viewerServices } from './viewer/services';

export function browserServices(serverUrl: string): Services {
  const general = generalServices(serverUrl);
  const pictures = previewsServices(general);
  return {
    ...general,
    ...accountsServices(general),
    ...libraryServices(),
    ...uploadsServices(general),
    ...pictures,
    ...downloadsServices(general),
    ...viewerServices(general),
    ...signaturesServices(pictures.previews),
    ...notificationsServices(general),
    ...planServices(general),
  };
}
