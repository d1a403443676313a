import type { Services } from '../types/services';
import { accountsServices } from './accounts/accountsServices';
import { downloadsServices } from './downloads/downloadsServices';
import { exportOutlets } from './exporting/exportOutlets';
import { generalServices } from './general/generalServices';
import { createKeptStorage } from './kept/keptStorage';
import { messagesServices } from './messages/messagesServices';
import { createPhonePush } from './notifications/push';
import { billing } from './plan/billing';
import { previewsServices } from './previews/previewsServices';
import { signaturesServices } from './signatures/signaturesServices';
import { uploadsServices } from './uploads/uploadsServices';
import { viewerServices } from './viewerServices';

export function phoneServices(serverUrl: string): Services {
  const general = generalServices(serverUrl);
  return {
    ...general,
    ...accountsServices(general),
    ...uploadsServices(general),
    ...previewsServices(general),
    ...downloadsServices(general),
    ...viewerServices(general),
    ...signaturesServices(general),
    ...messagesServices,
    desktop: null,
    exportOutlets,
    keptStorage: createKeptStorage(),
    push: createPhonePush(),
    billing,
  };
}
