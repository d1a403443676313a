import { libraryServices } from '../src/services/phone/library/services';
import type { Services } from '../src/services/types/services';
import { accountsServices } from './accounts';
import { downloadsServices } from './downloads';
import { generalServices } from './general';
import { notificationsServices } from './notifications';
import { planServices } from './plan';
import { previewsServices } from './previews';
import { signaturesServices } from './signatures';
import { uploadsServices } from './uploads';
import { viewerServices } from './viewer';

export function testServices(overrides: Partial<Services> = {}): Services {
  const general = { ...generalServices(), ...overrides };
  return {
    ...general,
    ...accountsServices(general),
    ...libraryServices(),
    ...uploadsServices(general),
    ...previewsServices(general),
    ...downloadsServices(general),
    ...viewerServices(general),
    ...signaturesServices(general),
    ...notificationsServices(general),
    ...planServices(general),
    ...overrides,
  };
}
