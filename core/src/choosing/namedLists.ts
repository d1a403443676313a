import * as z from 'zod/mini';
import {
  putList,
  readOwnLists,
  type ListRow,
  type OwnListRows,
  type SealedList,
} from '../api/contracts/choosing';
import { plainLine } from '../api/contracts/miniFields';
import { wholeReply } from '../api/contracts/paging';
import type { Api } from '../api/transport/client';
import type { Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import type { OpenedLink } from '../visitors/openLink';

export const MAX_LIST_NAME_LENGTH = 40;
export const listName = plainLine(MAX_LIST_NAME_LENGTH).check(z.minLength(1, 'Enter a name.'));

/** Under the gallery's key, bound to the list's id. */
const sealedName = sealedJson('list name', z.object({ name: z.string() }));

export type Named<Row> = Row & { name: string };
export type ListSettings = Named<Omit<SealedList, 'nameEnc'>>;
export type OwnList = Named<OwnListRows['lists'][number]>;

export interface OwnLists extends Pick<OwnListRows, 'sendings' | 'listPicks'> {
  lists: OwnList[];
}

/** A list whose name cannot be read can still be filled, so its name is then empty. */
export async function withName<Row extends Pick<ListRow, 'id' | 'nameEnc'>>(
  cipher: Cipher,
  galleryKey: Bytes,
  row: Row,
): Promise<Named<Row>> {
  const opened = await sealedName.open(cipher, galleryKey, row.id, row.nameEnc).catch(() => null);
  return { ...row, name: opened?.name ?? '' };
}

/** For a list that exists, `nameEnc` is its name as it was stored. */
export async function saveList(
  { api, primitives }: { api: Api; primitives: Cipher },
  gallery: { id: string; key: Bytes },
  { id, name, nameEnc: stored, ...settings }: ListSettings & { id: string; nameEnc?: string },
): Promise<void> {
  const kept =
    stored && (await unknownFieldsOfStored(sealedName.open(primitives, gallery.key, id, stored)));
  const nameEnc = await sealedName.seal(primitives, gallery.key, id, { ...kept, name });
  await api.call(putList, {
    params: { id: gallery.id, listId: id },
    body: { ...settings, nameEnc },
  });
}

export async function loadOwnLists({ api, cipher, gallery }: OpenedLink): Promise<OwnLists> {
  if (!gallery) throw new Error('Only a gallery has lists');
  const { lists, sendings, listPicks } = await wholeReply('listPicks', (query) =>
    api.call(readOwnLists, { query }),
  );
  const named = await Promise.all(lists.map((list) => withName(cipher, gallery.key, list)));
  return { lists: named, sendings, listPicks };
}
