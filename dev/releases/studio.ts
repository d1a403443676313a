import type { Account } from '@glassine/core/accounts/account';
import { DAY } from '@glassine/core/clock';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { phraseOf, signUp } from '../testing/accounts';
import { withPreviews } from '../testing/media';
import { drawPhoto, exifTime } from '../testing/pictures';
import { primitives } from '../testing/primitives';
import type { TestServer } from '../testing/server';
import { uploadFiles, type TestFile } from '../testing/uploads';
import { RECORDING_DAY, type Access } from './recording';

export interface Studio {
  server: TestServer;
  open: OpenWorkspace;
  access: Access;
}

export const noAccess = (): Access => ({
  phrases: {},
  links: {},
  browserTokens: {},
  signatures: {},
  uploads: {},
});

/** The browser that this client uses, and will come back in. */
export const browserOf = ({ access }: Studio, name: string): { browserToken: string } => ({
  browserToken: (access.browserTokens[name] ??= newBrowserToken(primitives)),
});

export function idOf({ library }: OpenWorkspace, name: string): string {
  const item = library.descendants(null).find((one) => one.name === name);
  if (!item) throw new Error(`${name} is not in the Library`);
  return item.id;
}

/** `IMG_3.jpg` and `IMG_3-Edit.jpg` were taken at the same time. No two renditions are alike. */
export async function photo(name: string): Promise<TestFile> {
  const frame = Number(/\d+/.exec(name));
  const capturedAt = exifTime(RECORDING_DAY - DAY + frame * 1000);
  const bytes = await drawPhoto(
    frame * name.length,
    { width: 48, height: 32 },
    { capturedAt, grain: 0 },
  );
  const thumbnail = await sharp(bytes).resize(24).jpeg().toBuffer();
  return { ...(await withPreviews({ name, bytes })), thumbnail };
}

export async function addPhotos(
  open: OpenWorkspace,
  folder: string,
  names: string[],
): Promise<void> {
  await uploadFiles(open, await Promise.all(names.map(photo)), idOf(open, folder));
}

export async function enrol(
  { server, access }: Omit<Studio, 'open'>,
  name: string,
): Promise<Account> {
  const account = await signUp(server, `${name.toLowerCase()}@studio.example`, name);
  access.phrases[account.email] = (await phraseOf(account)).join(' ');
  return account;
}
