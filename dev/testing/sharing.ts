import type { Api } from '@glassine/core/api/transport/client';
import type { LinkSettings } from '@glassine/core/api/contracts/sharing';
import {
  enterPasscode,
  sendVisitorCode,
  verifyVisitorCode,
  type VisitorProfile,
} from '@glassine/core/api/contracts/visitors';
import { deriveLinkKeys } from '@glassine/core/crypto/linkKeys';
import type { GalleryOrder } from '@glassine/core/galleries/arrangement';
import { createGallery } from '@glassine/core/galleries/editGallery';
import type { Gallery, GalleryDesign } from '@glassine/core/galleries/gallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import type { Item } from '@glassine/core/library/item';
import { parseLinkAddress } from '@glassine/core/sharing/linkAddress';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { makeLink, type MadeLink } from '@glassine/core/sharing/makeLink';
import { targetOf } from '@glassine/core/sharing/targetItems';
import { newBrowserToken, visitorBearer, type KeyedAddress } from '@glassine/core/visitors/bearer';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { primitives } from './primitives';
import { apiFor, type Service } from './service';

async function itemsById(open: OpenWorkspace, ids: readonly string[]): Promise<Item[]> {
  const library = await open.sync();
  return ids.map((id) => {
    const item = library.get(id);
    if (!item) throw new Error(`${id} is not in the Library`);
    return item;
  });
}

interface GalleryOptions extends Partial<GalleryDesign> {
  title: string;
  /** Files, or a folder whose subfolders become sections. */
  itemIds: readonly string[];
  /** By default, the order of `itemIds`. */
  order?: GalleryOrder;
  link?: Partial<LinkSettings>;
}

export async function draftGallery(
  open: OpenWorkspace,
  { itemIds, order = 'manual', ...design }: Omit<GalleryOptions, 'link'>,
): Promise<Gallery> {
  return createGallery(open, design, await itemsById(open, itemIds), { order });
}

export async function publishGallery(
  open: OpenWorkspace,
  { link, ...options }: GalleryOptions,
): Promise<MadeLink & { gallery: Gallery }> {
  const gallery = await draftGallery(open, options);
  return { gallery, ...(await publishWithLink(open, gallery.id, { ...OPEN_TO_ANYONE, ...link })) };
}

export async function shareItems(
  open: OpenWorkspace,
  itemIds: readonly string[],
  settings?: Partial<LinkSettings>,
): Promise<MadeLink> {
  const items = await itemsById(open, itemIds);
  return makeLink(open, targetOf(open.library, items), { ...OPEN_TO_ANYONE, ...settings });
}

export function addressOf(url: string): KeyedAddress {
  const address = parseLinkAddress(url);
  if (!address) throw new Error('That is not a whole link');
  return { ...address, ...deriveLinkKeys(address.linkId, address.secret) };
}

/** A browser that holds the link and has passed no gate. */
export function visitorApi(
  service: Pick<Service, 'url'>,
  url: string,
  browserToken = newBrowserToken(primitives),
): Api {
  return apiFor(service, visitorBearer(addressOf(url), browserToken));
}

export async function proveEmail(
  service: Service,
  api: Api,
  email: string,
): Promise<VisitorProfile> {
  await api.call(sendVisitorCode, { body: { email } });
  return api.call(verifyVisitorCode, { body: { email, code: service.mail.codeFor(email) } });
}

/** Opens a link as a client would, in a new browser unless `browserToken` names one. */
export async function visit(
  service: Service,
  url: string,
  {
    passcode,
    email,
    browserToken,
  }: { passcode?: string; email?: string; browserToken?: string } = {},
): Promise<OpenedLink> {
  const api = visitorApi(service, url, browserToken);
  if (passcode) await api.call(enterPasscode, { body: { passcode } });
  if (email) await proveEmail(service, api, email);
  return openLink(api, primitives, addressOf(url));
}
