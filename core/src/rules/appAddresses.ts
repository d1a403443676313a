import { APP_RETURN_PATH } from '../api/contracts/accountsIdentity';

/** How each of the app's addresses begins. The server answers any other with a 404. */
const APP_SECTIONS = [
  'activity',
  'client',
  'clients',
  'gallery',
  'home',
  'in-person',
  'join',
  'library',
  'link',
  'new-signature',
  'releases',
  'request',
  'search',
  'settings',
  'signature',
  'template',
  APP_RETURN_PATH,
] as const;

type AppSection = (typeof APP_SECTIONS)[number];

export type AppPath = AppSection | `${AppSection}/${string}`;

export function isAppAddress(url: string): boolean {
  const first = url.split(/[/?]/)[1];
  return first === '' || APP_SECTIONS.some((section) => section === first);
}
