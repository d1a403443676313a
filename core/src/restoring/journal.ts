// A device's copy of the changes to who may see what. A restore from backup loses the latest of them
// on the server, so it is kept apart from the caches that a resync clears.
import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import type { EndpointOutput } from '../api/contracts/endpoint';
import { PAGE_ROWS, wholeReply } from '../api/contracts/paging';
import {
  JOURNAL_KEPT_MS,
  readJournal,
  REPLAY_BYTES,
  replayJournal,
  type JournalEntry,
} from '../api/contracts/restoring';
import type { Task } from '../background/scheduler';
import { stopAll, type TaskDevice } from '../background/tasks';
import { SECOND } from '../clock';
import { DecryptionError } from '../crypto/DecryptionError';
import { chunks, remembered } from '../lists';
import { oneAtATime } from '../pacing';
import { rotateEveryKey } from '../team/manageTeam';

const VAULT_KEY = 'journal-1';

interface Journal {
  /** Oldest first, and only the latest for each id. */
  entries: JournalEntry[];
  readUpTo: number;
  /** The restore after which they were last handed back. */
  replayedFor: number | null;
}

async function readHeld(vault: Vault): Promise<Journal> {
  const held = await vault.getJson<Journal>(VAULT_KEY).catch((error: unknown) => {
    // A damaged copy is of no use, and must not keep its owner from resuming.
    if (!(error instanceof DecryptionError)) throw error;
  });
  return held ?? { entries: [], readUpTo: 0, replayedFor: null };
}

async function replay({ api }: Account, entries: JournalEntry[]): Promise<void> {
  const longest = entries.reduce((most, { sealed }) => Math.max(most, sealed.length), 1);
  const perCall = Math.min(PAGE_ROWS, Math.floor(REPLAY_BYTES / 2 / longest));
  for (const some of chunks(entries, perCall)) {
    await api.call(replayJournal, { body: { entries: some.map(({ sealed }) => sealed) } });
  }
}

function latestOfEach(entries: JournalEntry[], now: number): JournalEntry[] {
  const recent = entries
    .filter(({ changedAt }) => changedAt > now - JOURNAL_KEPT_MS)
    .sort((a, b) => a.changedAt - b.changedAt);
  const latest = new Map(recent.map((entry) => [entry.id, entry]));
  return recent.filter((entry) => latest.get(entry.id) === entry);
}

async function catchUp(account: Account, vault: Vault): Promise<void> {
  const held = await readHeld(vault);
  const read = (): Promise<EndpointOutput<typeof readJournal>> =>
    wholeReply('entries', (page) =>
      account.api.call(readJournal, { query: { ...page, since: held.readUpTo } }),
    );
  let news = await read();
  const { restoredAt } = news;
  const wasRestored = restoredAt !== held.replayedFor;
  if (wasRestored) news = await replay(account, held.entries).then(read);
  if (wasRestored || news.entries.length > 0) {
    await vault.setJson(VAULT_KEY, {
      entries: latestOfEach([...held.entries, ...news.entries], news.readUpTo),
      readUpTo: news.readUpTo,
      replayedFor: restoredAt,
    } satisfies Journal);
  }
  for (let done = 0; done < news.rotationsOwed; done++) await rotateEveryKey(account);
}

const syncs = new WeakMap<Vault, () => Promise<void>>();

/** Copies what is new. After a restore it first hands back what it had, and then replaces old keys. */
export const syncJournal = (account: Account, vault: Vault): Promise<void> =>
  remembered(syncs, vault, () => oneAtATime(() => catchUp(account, vault)))();

const EVENTS = ['connected', 'rows', 'team', 'journal'];

export const keepJournal = ({ account, vault, hub }: TaskDevice): Task<'keepJournal'> => ({
  name: 'keepJournal',
  restMs: SECOND,
  watch(ask) {
    ask();
    return stopAll(EVENTS.map((kind) => hub.onEvent(kind, () => ask())));
  },
  run: () => syncJournal(account, vault),
});
