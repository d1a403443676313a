import type { Account } from '../accounts/account';
import { getBrand, putBrand, type SealedBrand } from '../api/contracts/brand';
import { plainLine } from '../api/contracts/fields';
import { fromBase64, toBase64, type Bytes } from '../bytes';
import { labelledHash } from '../crypto/derive';
import { idFrom } from '../crypto/formSeed';
import type { Cipher } from '../crypto/primitives';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import { ownBrandKey } from './brandKey';
import { brandContact } from './contact';
import { brandLogo, brandRecord, type BrandContact, type LogoTone, type LogoType } from './formats';

export const brandName = plainLine(60);

export interface Logo {
  mimeType: LogoType;
  bytes: Bytes;
  /** Its ink, if a page of the same tone would hide it. */
  tone?: LogoTone;
}

export interface Brand {
  name: string;
  logo: Logo | null;
  contact?: BrandContact;
}

export async function openBrand(
  cipher: Cipher,
  key: Bytes,
  ownerId: string,
  brand: SealedBrand | null,
): Promise<Brand> {
  if (!brand) return { name: '', logo: null };
  const record = await brandRecord.open(cipher, key, ownerId, brand.nameEnc);
  const { name, contact, logoType, logoTone } = record;
  if (!brand.logo || !logoType) return { name, contact, logo: null };
  const bytes = await brandLogo.open(cipher, key, brand.logo.id, fromBase64(brand.logo.ciphertext));
  return { name, contact, logo: { mimeType: logoType, bytes, tone: logoTone } };
}

export async function loadBrand(account: Account): Promise<Brand> {
  const { brand } = await account.api.call(getBrand);
  return openBrand(account.primitives, ownBrandKey(account), account.userId, brand);
}

/** The same logo keeps its id, so that saving it again does not put every watermark out of date. */
async function sealLogo(cipher: Cipher, key: Bytes, { bytes }: Logo): Promise<SealedBrand['logo']> {
  const id = idFrom(toBase64(key), toBase64(labelledHash('brand logo id', bytes)));
  return { id, ciphertext: toBase64(await brandLogo.seal(cipher, key, id, bytes)) };
}

async function loadRecord(account: Account): Promise<object | null> {
  const { api, primitives: cipher, userId } = account;
  const { brand } = await api.call(getBrand);
  return brand && brandRecord.open(cipher, ownBrandKey(account), userId, brand.nameEnc);
}

export async function saveBrand(account: Account, { name, logo, contact }: Brand): Promise<void> {
  const { api, primitives: cipher, userId } = account;
  const key = ownBrandKey(account);
  const record = {
    ...(await unknownFieldsOfStored(loadRecord(account))),
    name: brandName.parse(name),
    logoType: logo?.mimeType,
    logoTone: logo?.tone,
    contact: contact && { ...contact, ...brandContact.parse(contact) },
  };
  await api.call(putBrand, {
    body: {
      nameEnc: await brandRecord.seal(cipher, key, userId, record),
      logo: logo && (await sealLogo(cipher, key, logo)),
    },
  });
}
