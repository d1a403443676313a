import type { SealedContents } from '../api/contracts/galleries';
import { fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { deriveKey } from '../crypto/derive';
import type { Cipher } from '../crypto/primitives';
import { newId, newKey } from '../crypto/random';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import { isForGuests, type LinkRights } from '../rules/linkRights';
import type { Arrangement, Section } from './arrangement';
import { sectionDetails } from './details';

const withIds = (arrangement: Arrangement, idAt: (index: number) => string): Arrangement => ({
  ...arrangement,
  sections: arrangement.sections.map((one, index) => ({ ...one, id: one.id ?? idAt(index) })),
});

/** Release 1.0 stored no ids. The server's migration gave its sections these same ones. */
export const withStoredSectionIds = (galleryId: string, arrangement: Arrangement): Arrangement =>
  withIds(arrangement, (index) => galleryId.slice(0, -12) + String(index).padStart(12, '0'));

/** Gives new sections their ids, and a gallery that has none its secret. */
export const readyToSave = (cipher: Cipher, arrangement: Arrangement): Arrangement => ({
  ...withIds(arrangement, () => newId(cipher)),
  sectionSecret: arrangement.sectionSecret ?? toBase64(newKey(cipher)),
});

/** The gallery's key yields none, so a link opens only the sections that it is granted. */
export const sectionKey = (sectionSecret: Base64, id: string): Bytes =>
  deriveKey(fromBase64(sectionSecret), 'section key', id);

/** Each saved section with its key. */
export function keyedSections({
  sections,
  sectionSecret,
}: Arrangement): (Required<Section> & { key: Bytes })[] {
  if (!sectionSecret) return [];
  return sections.flatMap(({ id, ...section }) =>
    id ? { ...section, id, key: sectionKey(sectionSecret, id) } : [],
  );
}

/** A section's details are sealed afresh at every save, so it has to carry what a later release added. */
export async function withUnknownDetails(
  cipher: Cipher,
  arrangement: Arrangement,
  stored: readonly { id: string; nameEnc: Base64 | null }[],
): Promise<Arrangement> {
  if (!arrangement.sectionSecret) return arrangement;
  const sealed = new Map(stored.map(({ id, nameEnc }) => [id, nameEnc]));
  const sections = keyedSections(arrangement).map(async ({ key, ...section }) => {
    const opening = sectionDetails.open(cipher, key, section.id, sealed.get(section.id) ?? '');
    return { ...(await unknownFieldsOfStored(opening)), ...section };
  });
  return { ...arrangement, sections: await Promise.all(sections) };
}

export const sealSections = (
  cipher: Cipher,
  arrangement: Arrangement,
): Promise<SealedContents['sections']> =>
  Promise.all(
    keyedSections(arrangement).map(async ({ id, key, fileIds, ...details }) => ({
      id,
      nameEnc: await sectionDetails.seal(cipher, key, id, details),
      fileIds,
    })),
  );

/** A file that an edit carries into a section that was saved before, by the sections' ids. */
interface SectionMove {
  fileId: string;
  from: string;
  to: string;
}

export function sectionMoves(before: Arrangement, after: Arrangement): SectionMove[] {
  const sectionOf = new Map(
    before.sections.flatMap(({ id, fileIds }) => fileIds.map((fileId) => [fileId, id] as const)),
  );
  return after.sections.flatMap(({ id: to, fileIds }) =>
    fileIds.flatMap((fileId) => {
      const from = sectionOf.get(fileId);
      return from && to && from !== to ? { fileId, from, to } : [];
    }),
  );
}

/** The files that a link starts to show. What is hidden from guests stays so wherever it goes. */
export function revealedBy(
  moves: readonly SectionMove[],
  rights: LinkRights,
  hiddenFileIds: ReadonlySet<string>,
): string[] {
  if (!rights.sectionIds) return [];
  const shown = new Set(rights.sectionIds);
  return moves
    .filter(({ from, to }) => shown.has(to) && !shown.has(from))
    .map(({ fileId }) => fileId)
    .filter((fileId) => !(isForGuests(rights) && hiddenFileIds.has(fileId)));
}
