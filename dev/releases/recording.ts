// What a release stored, kept so that every later release must open it. A recording never changes.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { Account } from '@glassine/core/accounts/account';
import { recoverAccount, unlockOnServer } from '@glassine/core/accounts/keys';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import { fromBase64, toBase64, type Bytes } from '@glassine/core/bytes';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { isFile, type Item } from '@glassine/core/library/item';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { jobs } from '@glassine/server/areas';
import { signInLocked } from '../testing/accounts';
import { startTestServer, type TestServer, type TestServerOptions } from '../testing/server';
import type { Requested } from '../testing/signatures';
import { readBack } from '../testing/uploads';

/** Long past, so that a test which leans on today's date fails at once and not in a month. */
export const RECORDING_DAY = Date.UTC(2025, 5, 22, 10);

/** What people and their devices hold, and the server does not. */
export interface Access {
  /** By address. */
  phrases: Record<string, string>;
  links: Record<string, { url: string; linkId?: string }>;
  /** By the client's name. */
  browserTokens: Record<string, string>;
  signatures: Record<string, Requested>;
  /** Unfinished, by name. */
  uploads: Record<string, { id: string; key: string }>;
}

/** The contents of `studio.json` and `secondStudio.json`. */
export interface RecordedStudio extends Access {
  recordedAt: number;
  workspaceId: string;
  storageUsed: number;
  items: object[];
}

const pathOf = (release: string, file = ''): string => `${import.meta.dirname}/${release}/${file}`;

export const releasesWith = (file: string): string[] =>
  readdirSync(import.meta.dirname).filter((release) => existsSync(pathOf(release, file)));

export const readRecorded = <Value>(release: string, file: string): Value =>
  JSON.parse(readFileSync(pathOf(release, file), 'utf8')) as Value;

export const encodeStore = (held: Map<string, Bytes>): Record<string, string> =>
  Object.fromEntries([...held].map(([key, bytes]) => [key, toBase64(bytes)]));

export const decodeStore = (encoded: Record<string, string>): Map<string, Bytes> =>
  new Map(Object.entries(encoded).map(([key, text]) => [key, fromBase64(text)]));

async function describeItem(open: OpenWorkspace, item: Item): Promise<object> {
  const { id, kind, parentId, record, createdAt, deletedAt, deletedWithId, isHeld } = item;
  const facts = { id, kind, parentId, record, createdAt, deletedAt, deletedWithId, isHeld };
  if (!isFile(item)) return facts;
  const { mimeType, sizeBytes, studio, pictures, originalOn } = item;
  const variants = new Set(['original', 'preview', 'thumbnail', ...Object.keys(pictures)]);
  const hashes = [...variants].map(async (variant) => {
    if (variant === 'original' ? originalOn : !pictures[variant]) return [variant, null];
    const bytes = await readBack(open, item, currentRendition(item, variant));
    return [variant, createHash('sha256').update(bytes).digest('hex')];
  });
  const sha256 = Object.fromEntries(await Promise.all(hashes));
  return { ...facts, mimeType, sizeBytes, studio, pictures, originalOn, sha256 };
}

/** Every file and folder, deleted or not, with the hashes of what it decrypts to. */
export async function describeLibrary(open: OpenWorkspace): Promise<object[]> {
  const library = await open.sync();
  const deleted = library.deleted().flatMap(({ item, contents }) => [item, ...contents]);
  const items = [...library.descendants(null), ...deleted].sort((a, b) => (a.id < b.id ? -1 : 1));
  return Promise.all(items.map((item) => describeItem(open, item)));
}

function dump(databaseUrl: string): string {
  const script = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', databaseUrl],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  // Without psql's own commands, any client can run it.
  return script.replace(/^(\\|--).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
}

/** Saves the database, the objects and these JSON files. It fails if the release has a recording. */
export function saveRecording(
  release: string,
  server: TestServer,
  files: Record<string, unknown>,
): void {
  mkdirSync(pathOf(release));
  writeFileSync(pathOf(release, 'database.sql'), dump(server.databaseUrl));
  const objects = [...server.objects.held].map(([key, bytes]) => [key, bytes.toString('base64')]);
  const all = { ...files, 'objects.json': Object.fromEntries(objects) };
  for (const [file, value] of Object.entries(all))
    writeFileSync(pathOf(release, file), JSON.stringify(value, null, 2));
}

/** Today's server on a recording: migrated, and with every job that waited or recurs run once. */
export async function serveRecording(
  release: string,
  options: TestServerOptions,
  /** SQL for rows that the release could also have stored. */
  alsoStored = '',
): Promise<TestServer> {
  const dump = readFileSync(pathOf(release, 'database.sql'), 'utf8') + alsoStored;
  const server = await startTestServer({ ...options, dump });
  const objects = readRecorded<Record<string, string>>(release, 'objects.json');
  for (const [key, bytes] of Object.entries(objects))
    server.objects.held.set(key, Buffer.from(bytes, 'base64'));

  // Jobs fall due by PostgreSQL's clock, so which of them ran would otherwise depend on the day.
  await server.pool.query(`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs), run_at => now())`);
  await server.jobsDone();
  for (const job of jobs) if (job.schedule) await job.run(server.ctx, undefined as never);
  await server.jobsDone();
  return server;
}

export async function signInWithPhrase(
  server: TestServer,
  email: string,
  phrase: string,
): Promise<Account> {
  const locked = await signInLocked(server, email);
  const { keys } = await locked.api.call(getProfile);
  const account = await recoverAccount(locked, keys?.wrappedPrivateKey ?? '', phrase);
  await unlockOnServer(account);
  return account;
}
