// What a link's secret opens by itself. Apart from `visitors`, which the portal's first script holds.
import * as z from 'zod/mini';
import { endpoint } from './endpoint';
import { done, id, shortText, storedKey, storedRecord } from './miniFields';

const linkSender = z.object({
  senderName: shortText,
  brand: z.nullable(
    z.object({
      ownerId: id,
      /** Under the link's own brand key, which opens nothing else. */
      wrappedKey: storedKey,
      nameEnc: storedRecord,
      logoFileId: z.nullable(id),
    }),
  ),
  /** Null unless the link or its file request has expired, and could be extended. */
  moreTime: z.nullable(z.enum(['offered', 'asked'])),
});

export type LinkSender = z.infer<typeof linkSender>;

export const readSender = endpoint({
  summary: 'Read who sent a link, before its gates or after its end',
  method: 'GET',
  path: '/visit/sender',
  access: 'link',
  needsOnlySecret: true,
  response: linkSender,
});

export const askForMoreTime = endpoint({
  summary: 'Tell the sender of an expired link, once, that it is still wanted',
  method: 'POST',
  path: '/visit/more-time',
  access: 'link',
  needsOnlySecret: true,
  response: done,
});
