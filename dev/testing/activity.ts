import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { commentBody } from '@glassine/core/activity/comments';
import {
  sendClientActions,
  type ClientAction,
  type Refusal,
} from '@glassine/core/api/contracts/clientActions';
import { registerDevice } from '@glassine/core/api/contracts/notifications';
import { nameVisitor } from '@glassine/core/api/contracts/visitors';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { Service } from './service';
import { visit } from './sharing';

/** A named client in a gallery. Each call answers with what the server refused. */
export interface Guest extends OpenedLink {
  send(...actions: ClientAction[]): Promise<Refusal[]>;
  heart(photoId: string, on?: boolean): Promise<Refusal[]>;
  comment(photoId: string, text: string, id?: string): Promise<Refusal[]>;
  select(photoIds: string[], note?: string): Promise<Refusal[]>;
}

export async function arriveAs(
  service: Service,
  url: string,
  label: string,
  gates?: Parameters<typeof visit>[2],
): Promise<Guest> {
  const link = await visit(service, url, gates);
  const { api, cipher, gallery } = link;
  if (!gallery) throw new Error('That link does not lead to a gallery');
  await api.call(nameVisitor, { body: { label } });

  const seal = (id: string, text: string): Promise<string> =>
    commentBody.seal(cipher, gallery.key, id, text);
  const send: Guest['send'] = async (...actions) =>
    (await api.call(sendClientActions, { body: { actions } })).refused;
  return {
    ...link,
    send,
    heart: (photoId, on = true) => send({ id: randomUUID(), type: 'heart', photoId, on }),
    comment: async (photoId, text, id = randomUUID()) =>
      send({ id, type: 'comment', photoId, bodyEnc: await seal(id, text) }),
    async select(photoIds, note) {
      const id = randomUUID();
      return send({ id, type: 'selection', photoIds, bodyEnc: note ? await seal(id, note) : null });
    },
  };
}

/** Gives the token that this session's pushes will go to. */
export async function addPushDevice({ api }: Pick<Account, 'api'>): Promise<string> {
  const token = randomUUID();
  await api.call(registerDevice, { body: { platform: 'fcm', token } });
  return token;
}
