import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { bodyOf, commentBody, withText, type WithText } from '@glassine/core/activity/comments';
import { replyToClient } from '@glassine/core/api/contracts/activity';
import {
  readOwnPicks,
  type CommentRow,
  type Refusal,
  type Verdict,
} from '@glassine/core/api/contracts/clientActions';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Mark } from '@glassine/core/review/marks';
import type { Readers } from '@glassine/core/review/threads';
import { may } from '@glassine/core/rules/linkRights';
import { arriveAs, type Guest } from './activity';

interface NoteOptions {
  mark?: Mark;
  pin?: number;
  versionId?: string;
  /** By default, as the link was when they arrived. */
  isShared?: boolean;
}

export interface Reviewer extends Guest {
  /** Gives the comment's id. */
  note(photoId: string, text: string, options?: NoteOptions): Promise<string>;
  /** By default on the photo's first version. */
  decide(photoId: string, verdict: Verdict | null, versionId?: string): Promise<Refusal[]>;
  thread(): Promise<WithText<CommentRow>[]>;
}

export async function arriveToReview(...arrival: Parameters<typeof arriveAs>): Promise<Reviewer> {
  const guest = await arriveAs(...arrival);
  const { api, cipher, rights, send } = guest;
  const key = guest.gallery?.key ?? new Uint8Array();
  return {
    ...guest,
    async note(photoId, text, { mark, pin, ...options } = {}) {
      const id = randomUUID();
      const bodyEnc = await commentBody.seal(cipher, key, id, bodyOf(text, mark, pin));
      const isShared = may(rights, 'sharedComments');
      const [refusal] = await send({ id, type: 'comment', photoId, bodyEnc, isShared, ...options });
      if (refusal) throw new Error(refusal.message);
      return id;
    },
    decide: (photoId, verdict, versionId = photoId) =>
      send({ id: randomUUID(), type: 'verdict', photoId, versionId, verdict }),
    async thread() {
      const { comments } = await api.call(readOwnPicks, { query: {} });
      return Promise.all(comments.map((row) => withText(cipher, key, row)));
    },
  };
}

export async function replyAs(
  { api, primitives }: Account,
  gallery: Gallery,
  { mark, pin, ...place }: Readers & { photoId: string; mark?: Mark; pin?: number },
  text: string,
): Promise<string> {
  const id = randomUUID();
  const bodyEnc = await commentBody.seal(primitives, gallery.key, id, bodyOf(text, mark, pin));
  await api.call(replyToClient, { params: { id: gallery.id }, body: { id, bodyEnc, ...place } });
  return id;
}

/** A ring drawn by hand about a point. */
export const ringAbout = (x: number, y: number, radius = 900): Mark =>
  Array.from({ length: 40 }, (_, step) => [
    Math.round(x + Math.cos(step / 5.8) * (radius + step * 4)),
    Math.round(y + Math.sin(step / 5.8) * (radius + step * 4) * 1.3),
  ]);
