import * as z from 'zod';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, bytes, count, done, id, time } from './fields';
import { keyVersion } from './workspaces';

export const MOST_CLIENTS_PER_CALL = 100;
export const MOST_DISMISSALS_PER_CALL = 1000;

const recordEnc = bytes(128 * 1024);

export const clientRow = z.object({
  id,
  workspaceId: id,
  keyVersion,
  recordEnc,
  version: count,
  createdAt: time,
  updatedAt: time,
});

/** `version` is the one that the change was made to, and 0 for a new client. */
const clientVersion = z.object({ id, version: z.int32().min(0) });

const clientChanges = z
  .object({
    keyVersion,
    saved: z.array(clientVersion.extend({ recordEnc })).max(MOST_CLIENTS_PER_CALL),
    deleted: z.array(clientVersion).max(MOST_CLIENTS_PER_CALL),
  })
  .refine(({ saved, deleted }) => {
    const named = [...saved, ...deleted];
    return new Set(named.map((client) => client.id)).size === named.length;
  }, 'Name each client once.');

/** Something that no longer needs the studio, as it stood at `upTo`. */
export const dismissalRow = z.object({ id, upTo: time });

export type ClientRow = z.infer<typeof clientRow>;
export type ClientChanges = z.infer<typeof clientChanges>;
export type Dismissal = z.infer<typeof dismissalRow>;

export const patchClients = endpoint({
  summary: 'Make, change and delete clients, all or none, unless someone else saved one first',
  method: 'PATCH',
  path: '/workspaces/:id/clients',
  access: 'unlocked',
  params: byId,
  body: clientChanges,
  maxBodyBytes: 4 * MB,
  response: done,
});

export const putDismissals = endpoint({
  summary: 'Take things off what needs the studio, or with an `upTo` of 0 put them back',
  method: 'PUT',
  path: '/workspaces/:id/dismissals',
  access: 'unlocked',
  params: byId,
  body: z.object({ dismissals: z.array(dismissalRow).min(1).max(MOST_DISMISSALS_PER_CALL) }),
  response: done,
});
