import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { commentBody } from '@glassine/core/activity/comments';
import type { Refusal } from '@glassine/core/api/contracts/clientActions';
import {
  loadOwnLists,
  saveList,
  type ListSettings,
  type OwnLists,
} from '@glassine/core/choosing/namedLists';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { arriveAs, type Guest } from './activity';

type List = ListSettings & { id: string };

const UNLIMITED = {
  selectionMin: null,
  selectionMax: null,
  dueOn: null,
  isTogether: false,
  linkIds: null,
};

export async function addList(
  account: Account,
  gallery: Gallery,
  name: string,
  settings: Partial<ListSettings> = {},
): Promise<List> {
  const list = { ...UNLIMITED, ...settings, id: randomUUID(), name };
  await saveList(account, gallery, list);
  return list;
}

export interface Chooser extends Guest {
  lists(): Promise<OwnLists>;
  /** The photos that the list holds for them. */
  holds(list: List): Promise<string[]>;
  pick(list: List, ...photoIds: string[]): Promise<Refusal[]>;
  /** By default, having seen every pick of it. */
  unpick(list: List, photoId: string, pickIds?: string[]): Promise<Refusal[]>;
  /** By default, as it is now. */
  sendList(list: List, sending?: { note?: string; photoIds?: string[] }): Promise<Refusal[]>;
}

export async function arriveToChoose(...arrival: Parameters<typeof arriveAs>): Promise<Chooser> {
  const guest = await arriveAs(...arrival);
  const { cipher, send } = guest;
  const key = guest.gallery?.key ?? new Uint8Array();
  const lists = (): Promise<OwnLists> => loadOwnLists(guest);
  const picksOn = async ({ id }: List): Promise<OwnLists['listPicks']> =>
    (await lists()).listPicks.filter(({ listId }) => listId === id);
  const holds: Chooser['holds'] = async (list) => [
    ...new Set((await picksOn(list)).map(({ photoId }) => photoId)),
  ];
  const on = (list: List): { id: string; listId: string; isShared: boolean } => ({
    id: randomUUID(),
    listId: list.id,
    isShared: list.isTogether,
  });
  return {
    ...guest,
    lists,
    holds,
    pick: (list, ...photoIds) =>
      send(...photoIds.map((photoId) => ({ ...on(list), type: 'pick' as const, photoId }))),
    async unpick(list, photoId, seen) {
      const pickIds =
        seen ?? (await picksOn(list)).flatMap((pick) => (pick.photoId === photoId ? pick.id : []));
      return send({ ...on(list), type: 'unpick', photoId, pickIds });
    },
    async sendList(list, { note, photoIds } = {}) {
      const place = on(list);
      const bodyEnc = note ? await commentBody.seal(cipher, key, place.id, note) : null;
      return send({
        ...place,
        type: 'selection',
        bodyEnc,
        photoIds: photoIds ?? (await holds(list)),
      });
    },
  };
}
