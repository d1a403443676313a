import * as z from 'zod/mini';
import { getPresets, putPresets } from '../api/contracts/presets';
import { isApiError } from '../api/errors';
import { findStudioKey, ownStudioKey } from '../brand/brandKey';
import type { Base64 } from '../bytes';
import { DecryptionError, nullIfNewer } from '../crypto/DecryptionError';
import { sealedJson } from '../crypto/sealed';
import { LAYOUTS, THEMES } from '../rules/galleryThemes';
import { linkRights, RIGHTS_OF } from '../rules/linkRights';
import { USUAL_LINK_DAYS } from '../sharing/expiry';
import type { Member } from '../workspaces/openWorkspace';

const MOST_TRIES = 5;

const schema = z.object({
  /** How a new gallery starts. */
  gallery: z.object({
    theme: z.int().check(z.gte(0), z.lt(THEMES.length)),
    layout: z.enum(LAYOUTS),
    note: z.string(),
    showBrand: z.boolean(),
  }),
  /** How a gallery's new link starts. */
  link: z.object({
    rights: linkRights,
    /** Null for a link that never expires. */
    lifetimeDays: z.nullable(z.int()),
  }),
  /** Only those that differ from the standard. A later release may add kinds and languages. */
  wordings: z.array(
    z.object({ kind: z.string(), language: z.string(), subject: z.string(), body: z.string() }),
  ),
  /** Of messages whose links name none. */
  language: z.optional(z.string()),
});

/** What an owner has saved for the whole studio. */
export type Presets = z.infer<typeof schema>;

export const STANDARD_PRESETS: Presets = {
  gallery: { theme: 0, layout: 'grid', note: '', showBrand: true },
  link: { rights: RIGHTS_OF.client, lifetimeDays: USUAL_LINK_DAYS.gallery },
  wordings: [],
};

/** Under the studio key, bound to the owner's id. */
const sealedPresets = sealedJson('presets', schema);

/** Damaged ones give way to the standard, or they could never be saved again. */
async function openPresets(
  { account, workspace }: Member,
  sealed: Base64 | null,
): Promise<Presets> {
  const key = sealed && (await findStudioKey(account, workspace));
  if (!sealed || !key) return STANDARD_PRESETS;
  try {
    return await sealedPresets.open(account.primitives, key, workspace.ownerId, sealed);
  } catch (error) {
    if (error instanceof DecryptionError) return STANDARD_PRESETS;
    throw error;
  }
}

/** Those of the workspace's owner, or the standard ones if this device cannot read them. */
export async function loadPresets(member: Member): Promise<Presets> {
  const params = { id: member.workspace.id };
  const { presetsEnc } = await member.account.api.call(getPresets, { params });
  return (await nullIfNewer(openPresets(member, presetsEnc))) ?? STANDARD_PRESETS;
}

/** Each try starts from what is saved now, so two devices' changes both stand. */
export async function changePresets(
  owner: Member,
  change: (saved: Presets) => Presets,
  triesLeft = MOST_TRIES,
): Promise<Presets> {
  const { account, workspace } = owner;
  const { api, primitives, userId } = account;
  if (workspace.ownerId !== userId) throw new Error('Only an owner saves presets');
  const saved = await api.call(getPresets, { params: { id: workspace.id } });
  const changed = change(await openPresets(owner, saved.presetsEnc));
  const presetsEnc = await sealedPresets.seal(primitives, ownStudioKey(account), userId, changed);
  try {
    await api.call(putPresets, { body: { presetsEnc, version: saved.version } });
    return changed;
  } catch (error) {
    if (triesLeft === 1 || !isApiError(error, 'presets_changed')) throw error;
    return changePresets(owner, change, triesLeft - 1);
  }
}
