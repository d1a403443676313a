import type { Account } from '../accounts/account';
import { getBrand, putBrand } from '../api/contracts/brand';
import { plainLine } from '../api/contracts/fields';
import { fromBase64, toBase64, type Bytes } from '../bytes';
import { newId } from '../crypto/random';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import { ownBrandKey } from './brandKey';
import { brandLogo, brandRecord, type LogoTone, type LogoType } from './formats';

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
}

export async function loadBrand(account: Account): Promise<Brand> {
  const { api, primitives: cipher, userId } = account;
  const { brand } = await api.call(getBrand);
  if (!brand) return { name: '', logo: null };
  const key = ownBrandKey(account);
  const { name, logoType, logoTone } = await brandRecord.open(cipher, key, userId, brand.nameEnc);
  if (!brand.logo || !logoType) return { name, logo: null };
  const bytes = await brandLogo.open(cipher, key, brand.logo.id, fromBase64(brand.logo.ciphertext));
  return { name, logo: { mimeType: logoType, bytes, tone: logoTone } };
}

async function loadRecord(account: Account): Promise<object | null> {
  const { api, primitives: cipher, userId } = account;
  const { brand } = await api.call(getBrand);
  return brand && brandRecord.open(cipher, ownBrandKey(account), userId, brand.nameEnc);
}

export async function saveBrand(account: Account, { name, logo }: Brand): Promise<void> {
  const { api, primitives: cipher, userId } = account;
  const key = ownBrandKey(account);
  const id = newId(cipher);
  const record = {
    ...(await unknownFieldsOfStored(loadRecord(account))),
    name: brandName.parse(name),
    logoType: logo?.mimeType,
    logoTone: logo?.tone,
  };
  await api.call(putBrand, {
    body: {
      nameEnc: await brandRecord.seal(cipher, key, userId, record),
      logo: logo && { id, ciphertext: toBase64(await brandLogo.seal(cipher, key, id, logo.bytes)) },
    },
  });
}
