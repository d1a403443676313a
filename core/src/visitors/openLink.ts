import type { Api } from '../api/transport/client';
import {
  readSharedLogo,
  startVisit,
  type Opening,
  type SharedSectionRow,
} from '../api/contracts/visitors';
import {
  brandLogo,
  brandRecord,
  wrappedBrandKey,
  type BrandContact,
  type LogoTone,
  type LogoType,
} from '../brand/formats';
import type { Bytes } from '../bytes';
import { nullIfNewer } from '../crypto/DecryptionError';
import type { Cipher } from '../crypto/primitives';
import { COVER_CUT } from '../crypto/renditions';
import { grant, linkedShareKey } from '../crypto/shareKeys';
import { CENTRE } from '../galleries/cover';
import { cutRevision, type CoverDesign } from '../galleries/coverCut';
import { galleryDetails, sectionDetails, type GalleryDetails } from '../galleries/details';
import type { KeyedAddress } from './bearer';
import {
  openGranted,
  openListing,
  type LinkAccess,
  type Listing,
  type SharedFile,
} from './sharedItems';

type GalleryRow = NonNullable<Opening['gallery']>;

export interface SharedGallery
  extends
    Omit<GalleryDetails, 'sectionNames'>,
    Omit<GalleryRow, 'grant' | 'titleEnc' | 'cover' | 'sections'> {
  id: string;
  /** The same through every link to the gallery, so comments are sealed under it. */
  key: Bytes;
  cover: SharedFile | null;
  /** The cover has a cut for phones, made for this theme and focal point. */
  hasCoverCut: boolean;
  /** Consecutive runs of the listing. A name is empty for photos outside any section. */
  sections: { id: string; name: string; count: number }[];
}

export interface SharedBrand {
  name: string;
  contact?: BrandContact;
  logo: { mimeType: LogoType; tone: LogoTone | undefined; load(): Promise<Bytes> } | null;
}

export interface OpenedLink
  extends LinkAccess, Omit<Opening, 'linkedShareKey' | 'brand' | 'gallery' | 'listing'> {
  address: KeyedAddress;
  brand: SharedBrand | null;
  gallery: SharedGallery | null;
  listing: Listing;
}

/** Undefined until an editor's device has given the link this section's key. */
async function openSectionName(
  { cipher, shareKey }: LinkAccess,
  { id, nameEnc, grant: wrappedKey }: SharedSectionRow,
): Promise<string | undefined> {
  if (!nameEnc || !wrappedKey) return undefined;
  const key = await grant.open(cipher, shareKey, id, wrappedKey);
  return (await sectionDetails.open(cipher, key, id, nameEnc)).name;
}

async function hasCutFor(
  cipher: Cipher,
  { key, pictures: { preview, [COVER_CUT]: cut } }: SharedFile,
  design: CoverDesign,
): Promise<boolean> {
  if (!preview || !cut) return false;
  return cut.revision === (await cutRevision(cipher, { ...preview, key }, design, cut.revision));
}

async function openGallery(
  access: LinkAccess,
  id: string,
  row: GalleryRow,
): Promise<SharedGallery> {
  const { grant: wrappedKey, titleEnc, cover: coverRow, sections, ...design } = row;
  const key = await grant.open(access.cipher, access.shareKey, id, wrappedKey);
  const { sectionNames, ...details } = await galleryDetails.open(access.cipher, key, id, titleEnc);
  const named = sections.map(async (section) => ({
    id: section.id,
    count: section.count,
    name:
      (await nullIfNewer(openSectionName(access, section))) ??
      sectionNames?.[section.nameIndex ?? -1] ??
      '',
  }));
  const [opened, cover] = await Promise.all([
    Promise.all(named),
    coverRow && nullIfNewer(openGranted(access, coverRow)),
  ]);
  const look = { ...design, ...details, ...(row.hasOtherCover && { focalPoint: CENTRE }) };
  return {
    ...look,
    id,
    key,
    sections: opened,
    cover,
    hasCoverCut: cover !== null && (await hasCutFor(access.cipher, cover, look)),
  };
}

/** Its key is wrapped under a share's, or before the gates under the link's own brand key. */
export async function openSharedBrand(
  { api, cipher }: Pick<LinkAccess, 'api' | 'cipher'>,
  wrappingKey: Bytes,
  wrappingId: string,
  { ownerId, wrappedKey, nameEnc, logoFileId }: NonNullable<Opening['brand']>,
): Promise<SharedBrand | null> {
  const key = await wrappedBrandKey.open(cipher, wrappingKey, wrappingId, wrappedKey);
  const { name, contact, logoType, logoTone } = await brandRecord.open(
    cipher,
    key,
    ownerId,
    nameEnc,
  );
  if (!logoFileId || !logoType) return name ? { name, contact, logo: null } : null;
  const load = async (): Promise<Bytes> =>
    brandLogo.open(cipher, key, logoFileId, await api.download(readSharedLogo, {}));
  return { name, contact, logo: { mimeType: logoType, tone: logoTone, load } };
}

/**
 * Opens a link in one round trip, over an `api` whose token is `visitorBearer`. A closed gate is an
 * `ApiError`: pass `passcode_needed` or `email_needed` and call this again.
 */
export async function openLink(
  api: Api,
  cipher: Cipher,
  address: KeyedAddress,
): Promise<OpenedLink> {
  const { linkId, linkKey, exposed = false, marker } = address;
  const { linkedShareKey: wrapped, ...opening } = await api.call(startVisit, {
    body: { exposed, marker },
  });
  const access = {
    api,
    cipher,
    targetType: opening.targetType,
    shareKey: await linkedShareKey.open(cipher, linkKey, linkId, wrapped),
  };
  const [brand, gallery, listing] = await Promise.all([
    opening.brand &&
      nullIfNewer(openSharedBrand(access, access.shareKey, opening.shareId, opening.brand)),
    opening.gallery && openGallery(access, opening.targetId, opening.gallery),
    openListing(access, opening.listing),
  ]);
  return { ...opening, ...access, address, brand, gallery, listing };
}
