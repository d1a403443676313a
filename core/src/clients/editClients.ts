import { patchClients, type ClientChanges } from '../api/contracts/clients';
import { ApiError, isApiError, notFound } from '../api/errors';
import { idFrom, newSeed } from '../crypto/formSeed';
import { workspaceKey } from '../crypto/workspaceKeys';
import { ignoreFailure } from '../pacing';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import {
  BLANK_CLIENT,
  MOST_FILED,
  clientDetails,
  clientRecord,
  type Client,
  type ClientDetails,
  type ClientRecord,
} from './client';

const MOST_TRIES = 5;

type Versioned = ClientChanges['deleted'][number];
type Saved = ClientRecord & Versioned;

export interface ClientEdits {
  saved?: Saved[];
  deleted?: Versioned[];
}

export function sendClients(
  { account, workspace }: OpenWorkspace,
  { saved = [], deleted = [] }: ClientEdits,
): Promise<unknown> {
  if (saved.some(({ filedIds }) => filedIds.length > MOST_FILED)) {
    throw new ApiError(422, 'client_full', 'A client can have at most 1,000 things of their own.');
  }
  return withCurrentKey(account, workspace, async ({ keyring }) => {
    const seal = async (client: Saved): Promise<ClientChanges['saved'][number]> => {
      const { id, version } = client;
      const key = workspaceKey(keyring);
      return {
        id,
        version,
        recordEnc: await clientRecord.seal(account.primitives, key, id, client),
      };
    };
    const body = {
      keyVersion: keyring.keyVersion,
      saved: await Promise.all(saved.map(seal)),
      deleted: deleted.map(({ id, version }) => ({ id, version })),
    };
    return account.api.call(patchClients, { params: { id: workspace.id }, body });
  });
}

/**
 * Each try plans from the clients as they now are, so two editors' changes both stand. After a lost
 * reply a plan meets its own result, and must leave that as it is.
 */
export async function changeClients(
  open: OpenWorkspace,
  plan: (clients: readonly Client[]) => ClientEdits,
  triesLeft = MOST_TRIES,
): Promise<void> {
  try {
    await sendClients(open, plan(await open.rows.fetch('clients')));
  } catch (error) {
    if (triesLeft === 1 || !isApiError(error, 'client_changed')) throw error;
    return changeClients(open, plan, triesLeft - 1);
  }
  await open.rows.sync().catch(ignoreFailure);
}

export function requireClient(clients: readonly Client[], id: string): Client {
  const client = clients.find((one) => one.id === id);
  if (!client) throw notFound('client');
  return client;
}

export const changeClient = (
  open: OpenWorkspace,
  id: string,
  change: (client: Client) => Partial<ClientRecord>,
): Promise<void> =>
  changeClients(open, (clients) => {
    const client = requireClient(clients, id);
    return { saved: [{ ...client, ...change(client) }] };
  });

const without = (ids: readonly string[], leaving: readonly string[]): string[] =>
  ids.filter((id) => !leaving.includes(id));

/** A thing has one client, so it leaves whichever had it. */
function filing(clients: readonly Client[], client: Saved, ids: readonly string[]): ClientEdits {
  const losing = clients
    .filter((other) => other.id !== client.id && other.filedIds.some((id) => ids.includes(id)))
    .map((other) => ({ ...other, filedIds: without(other.filedIds, ids) }));
  const filedIds = [...new Set([...client.filedIds, ...ids])];
  const declinedIds = without(client.declinedIds, ids);
  return { saved: [{ ...client, filedIds, declinedIds }, ...losing] };
}

/** Gives the new client's id. */
export async function createClient(
  open: OpenWorkspace,
  typed: Pick<ClientDetails, 'name'> & Partial<ClientDetails>,
  filedIds: readonly string[] = [],
  seed = newSeed(open.account.primitives),
): Promise<string> {
  const id = idFrom(seed, 'client');
  const details = clientDetails.parse({ ...BLANK_CLIENT, ...typed });
  await changeClients(open, (clients) => {
    const earlier = clients.find((one) => one.id === id) ?? { ...BLANK_CLIENT, id, version: 0 };
    return filing(clients, { ...earlier, ...details }, filedIds);
  });
  return id;
}

/** Changes only what is named. */
export async function editClient(
  open: OpenWorkspace,
  id: string,
  typed: Partial<ClientDetails>,
): Promise<void> {
  const details = clientDetails.partial().parse(typed);
  await changeClient(open, id, () => details);
}

/** Says which things are a client's and which are not, so that those are not offered again. */
export const refile = (
  open: OpenWorkspace,
  id: string,
  theirs: readonly string[],
  notTheirs: readonly string[],
): Promise<void> =>
  changeClients(open, (clients) => {
    const client = requireClient(clients, id);
    const filedIds = without(client.filedIds, notTheirs);
    const declinedIds = [...without(client.declinedIds, notTheirs), ...notTheirs].slice(
      -MOST_FILED,
    );
    return filing(clients, { ...client, filedIds, declinedIds }, theirs);
  });

/** Makes folders, galleries, links, requests or signatures a client's. */
export const fileUnder = (open: OpenWorkspace, id: string, ids: readonly string[]): Promise<void> =>
  refile(open, id, ids, []);
