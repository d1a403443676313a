import type { Services } from '../types/services';
import { accountsServices } from './accounts/accountsServices';
import { downloadsServices } from './downloads/downloadsServices';
import { createExportOutlets } from './exporting/exportOutlets';
import { generalServices } from './general/generalServices';
import { createKeptStorage } from './kept/keptStorage';
import { messagesServices } from './messages/messagesServices';
import { onDrag } from './library/dragging';
import { focusItem, onKey } from './library/keyboard';
import { createBrowserPush } from './notifications/push';
import { previewsServices } from './previews/previewsServices';
import { signaturesServices } from './signatures/signaturesServices';
import { uploadsServices } from './uploads/uploadsServices';
import { viewerServices } from './viewerServices';

export function browserServices(serverUrl: string): Services {
  const general = generalServices(serverUrl);
  const pictures = previewsServices(general);
  const { downloads } = downloadsServices(general);
  return {
    ...general,
    ...accountsServices(general),
    ...uploadsServices(general),
    ...pictures,
    downloads,
    ...viewerServices(general),
    ...signaturesServices(pictures.previews),
    ...messagesServices,
    desktop: { onKey, onDrag, focusItem },
    exportOutlets: createExportOutlets(downloads),
    keptStorage: createKeptStorage(),
    push: createBrowserPush(serverUrl),
    billing: null,
  };
}
