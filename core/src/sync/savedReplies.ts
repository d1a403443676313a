// Lists that belong to one row, such as a gallery's photos or a link's opens, are too many to hold
// in the index. The device keeps each as it was last read.
import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import type { Endpoint } from '../api/contracts/endpoint';
import { isTemporary } from '../api/errors';
import type { Api } from '../api/transport/client';
import { ignoreFailure } from '../pacing';

const PREFIX = 'replies/';

export interface SavedRead<Result> {
  /** The row, or the account, that it belongs to. What is saved goes when that does. */
  subjectId: string;
  /** Tells it from the subject's other reads. It is stored unencrypted. */
  name: string;
  read(account: Account): Promise<Result>;
}

interface Keeper {
  account: Account;
  vault: Vault;
}

type Call = (endpoint: Endpoint, input?: { params?: unknown; query?: unknown }) => Promise<unknown>;

const keyOf = ({ subjectId, name }: Omit<SavedRead<unknown>, 'read'>): string =>
  `${PREFIX}${subjectId}/${name}`;

const addressOf = (...[{ path }, input]: Parameters<Call>): string =>
  JSON.stringify([path, input?.params, input?.query]);

const calling = (account: Account, call: Call): Account => ({
  ...account,
  api: { ...account.api, call: call as Api['call'] },
});

/** Saves the server's replies rather than what `read` makes of them, so any release can use them. */
export async function readAndSave<Result>(
  { account, vault }: Keeper,
  wanted: SavedRead<Result>,
): Promise<Result> {
  const replies: Record<string, unknown> = {};
  const result = await wanted.read(
    calling(account, async (...call) => {
      return (replies[addressOf(...call)] = await (account.api.call as Call)(...call));
    }),
  );
  vault.setJson(keyOf(wanted), replies).catch(ignoreFailure);
  return result;
}

/** The same, but while the server cannot be reached it reads from the replies that were saved. */
export async function readOrReplay<Result>(
  keeper: Keeper,
  wanted: SavedRead<Result>,
): Promise<Result> {
  try {
    return await readAndSave(keeper, wanted);
  } catch (error) {
    if (!isTemporary(error)) throw error;
    const replies = await keeper.vault
      .getJson<Record<string, unknown>>(keyOf(wanted))
      .catch(() => undefined);
    return wanted.read(
      calling(keeper.account, async (endpoint, input) => {
        const saved = endpoint.response?.safeParse(replies?.[addressOf(endpoint, input)]);
        if (!saved?.success) throw error;
        return saved.data;
      }),
    );
  }
}

/** How the names that begin with `start` go on, among a subject's saved reads. */
export async function savedNames(
  vault: Vault,
  subjectId: string,
  start: string,
): Promise<string[]> {
  const prefix = keyOf({ subjectId, name: start });
  return (await vault.keys(prefix)).map((key) => key.slice(prefix.length));
}

export async function forgetReplies(
  vault: Vault,
  isKept: (subjectId: string) => boolean,
): Promise<void> {
  const gone = (await vault.keys(PREFIX)).filter((key) => !isKept(key.split('/')[1] ?? ''));
  await Promise.all(gone.map((key) => vault.delete(key)));
}
