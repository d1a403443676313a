import * as z from 'zod/mini';
import type { Account } from '../accounts/account';
import { plainLine } from '../api/contracts/fields';
import { getOwnWatermark, getWatermark, putWatermark } from '../api/contracts/watermarks';
import { openBrand, type Logo } from '../brand/brand';
import { findBrandKey, findStudioKey, ownStudioKey } from '../brand/brandKey';
import type { Bytes } from '../bytes';
import { sealedJson } from '../crypto/sealed';
import type { Pictures } from '../previews/previews';
import type { Member } from '../workspaces/openWorkspace';

/** Neither can go so low that a picture is as good as clean. */
export const MARK_SIZE = { least: 0.15, most: 1 };
export const MARK_OPACITY = { least: 0.15, most: 1 };

export const MAX_MARK_LENGTH = 60;

/** Spaces, joiners, and the fillers that pass for letters. */
const INVISIBLE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

const between = ({ least, most }: typeof MARK_SIZE): z.ZodMiniNumber =>
  z.number().check(z.gte(least), z.lte(most));
const fraction = between({ least: 0, most: 1 });

const settings = z.object({
  kind: z.enum(['text', 'logo']),
  /** Also drawn in place of a logo that has been removed. */
  text: z.string().check(z.minLength(1)),
  isTiled: z.boolean(),
  /** Where a single mark stands, from the left and from the top. */
  across: fraction,
  down: fraction,
  size: between(MARK_SIZE),
  opacity: between(MARK_OPACITY),
});

export type WatermarkSettings = z.infer<typeof settings>;

/** It takes no key to read and names no studio, so any editor's device can always draw it. */
export const STANDARD_WATERMARK: WatermarkSettings = {
  kind: 'text',
  text: 'PROOF',
  isTiled: true,
  across: 0.5,
  down: 0.5,
  size: 0.4,
  opacity: 0.4,
};

/** Under the studio key, bound to the owner's id. */
const sealedSettings = sealedJson('watermark', settings);

/** What is drawn: the logo if there is one, and otherwise the text. */
export type Watermark = Omit<WatermarkSettings, 'kind'> & { logo: Logo | null };

/** Draws the mark into a picture, and gives that as a preview and as a thumbnail. */
export type DrawWatermark = (
  picture: Bytes,
  mark: Watermark,
  signal?: AbortSignal,
) => Promise<Pictures>;

export const toWatermark = (
  { kind, ...rest }: WatermarkSettings,
  logo: Logo | null,
): Watermark => ({
  ...rest,
  logo: kind === 'logo' ? logo : null,
});

/** Text that would draw nothing gives way to the standard word. */
export function tidyWatermark(chosen: WatermarkSettings): WatermarkSettings {
  const text = plainLine(MAX_MARK_LENGTH).parse(chosen.text.normalize().slice(0, MAX_MARK_LENGTH));
  return { ...chosen, text: INVISIBLE.test(text) ? STANDARD_WATERMARK.text : text };
}

export async function loadOwnWatermark(account: Account): Promise<WatermarkSettings> {
  const { settingsEnc } = await account.api.call(getOwnWatermark);
  if (!settingsEnc) return STANDARD_WATERMARK;
  return sealedSettings.open(
    account.primitives,
    ownStudioKey(account),
    account.userId,
    settingsEnc,
  );
}

export async function saveWatermark(account: Account, chosen: WatermarkSettings): Promise<void> {
  const { api, primitives, userId } = account;
  const record = tidyWatermark(chosen);
  const settingsEnc = await sealedSettings.seal(primitives, ownStudioKey(account), userId, record);
  await api.call(putWatermark, { body: { settingsEnc, usesLogo: chosen.kind === 'logo' } });
}

export interface VersionedWatermark {
  version: number;
  mark: Watermark;
}

/** The mark of the workspace's owner. Null for an editor until the owner has left the keys. */
export async function loadWatermark({
  account,
  workspace,
}: Member): Promise<VersionedWatermark | null> {
  const { api, primitives } = account;
  const { id, ownerId } = workspace;
  const { version, settingsEnc, brand } = await api.call(getWatermark, { params: { id } });
  if (!settingsEnc) return { version, mark: toWatermark(STANDARD_WATERMARK, null) };
  const [key, brandKey] = await Promise.all([
    findStudioKey(account, workspace),
    findBrandKey(account, workspace),
  ]);
  if (!key || !brandKey) return null;
  const chosen = await sealedSettings.open(primitives, key, ownerId, settingsEnc);
  const { logo } = await openBrand(primitives, brandKey, ownerId, brand);
  return { version, mark: toWatermark(chosen, logo) };
}
