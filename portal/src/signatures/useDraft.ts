import { sealedJson } from '@glassine/core/crypto/sealed';
import { entriesSchema } from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';
import { handSchema } from '@glassine/core/signatures/handwriting/hand';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import * as z from 'zod';
import { storage } from '../platform/storage';
import { useUnsavedDraft, type DraftState } from './useFilling';

const draftSchema = entriesSchema.extend({ typedName: z.string(), hand: handSchema.nullable() });
const sealedDraft = sealedJson('signing draft', draftSchema);

const storageKey = (link: OpenedLink): string => `glassine.signing.${link.address.linkId}`;

export const forgetDraft = (link: OpenedLink): void => storage.remove(storageKey(link));

/** What the signer has filled in. It outlives a reload, encrypted under the link's key. */
export function useDraft(link: OpenedLink, fields: Field[]): DraftState {
  const [draft, change] = useUnsavedDraft(fields);
  const [untouched] = useState(draft);

  useLayoutEffect(() => {
    const stored = storage.get(storageKey(link));
    if (!stored) return;
    sealedDraft
      .open(link.cipher, link.shareKey, link.address.linkId, stored)
      .then(change, () => forgetDraft(link));
  }, [link, change]);

  useEffect(() => {
    if (draft === untouched) return;
    let isLatest = true;
    void sealedDraft.seal(link.cipher, link.shareKey, link.address.linkId, draft).then((sealed) => {
      if (isLatest) storage.set(storageKey(link), sealed);
    });
    return () => {
      isLatest = false;
    };
  }, [link, draft, untouched]);

  return [draft, change];
}
