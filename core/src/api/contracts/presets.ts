import * as z from 'zod';
import { MB } from '../../rules/sizes';
import { sealedBrand } from './brand';
import { endpoint } from './endpoint';
import { byId, bytes, ciphertext, count, done, shortText } from './fields';

/** Every wording at its longest, in every language and in any script. */
const MAX_PRESETS_BYTES = 256_000;

export const getPresets = endpoint({
  summary: 'Read the saved wordings and defaults of a workspace’s owner',
  method: 'GET',
  path: '/workspaces/:id/presets',
  access: 'unlocked',
  params: byId,
  response: z.object({ presetsEnc: ciphertext(MAX_PRESETS_BYTES).nullable(), version: count }),
});

export const putPresets = endpoint({
  summary: 'Save one’s wordings and defaults, unless another device saved first',
  method: 'PUT',
  path: '/account/presets',
  access: 'unlocked',
  body: z.object({
    presetsEnc: bytes(MAX_PRESETS_BYTES),
    /** The version that the change was made to. */
    version: z.int32(),
  }),
  maxBodyBytes: MB,
  response: done,
});

export const getLetterhead = endpoint({
  summary: 'Read whom a workspace’s links are from: its owner’s name, and their brand on Pro',
  method: 'GET',
  path: '/workspaces/:id/letterhead',
  access: 'unlocked',
  params: byId,
  response: z.object({ senderName: shortText, brand: sealedBrand.nullable() }),
});
