import { PROVIDERS } from '@glassine/core/api/contracts/accountsIdentity';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startLoopbackIdentity } from '../../../dev/standIns/loopbackIdentity';
import {
  accountRows,
  providerRows,
  publicRows,
  teamRows,
} from '../../../dev/testing/access/accountRows';
import { audienceRows } from '../../../dev/testing/access/audienceRows';
import { choosingRows } from '../../../dev/testing/access/choosingRows';
import { clientRows } from '../../../dev/testing/access/clientRows';
import { crossings } from '../../../dev/testing/access/crossings';
import {
  dropRows,
  libraryRows,
  requestRows,
  uploadRows,
} from '../../../dev/testing/access/libraryRows';
import { restoringRows } from '../../../dev/testing/access/restoringRows';
import { EVERYONE, MEMBERS, type Row, type Who } from '../../../dev/testing/access/row';
import {
  activityRows,
  galleryRows,
  linkRows,
  visitorRows,
} from '../../../dev/testing/access/sharingRows';
import {
  endedSignatureRows,
  newSignatureRows,
  waitingSignatureRows,
} from '../../../dev/testing/access/signatureRows';
import { takeSnapshot } from '../../../dev/testing/access/snapshot';
import { buildStudio } from '../../../dev/testing/access/studio';
import { startTestServer } from '../../../dev/testing/server';
import { routes } from '../areas';

const REFUSALS = [401, 403, 404, 410];

const loopback = await startLoopbackIdentity();
const server = await startTestServer({ adapters: { identity: loopback.identity } });
afterAll(() => Promise.all([server.close(), loopback.close()]));

const studio = await buildStudio(server);
const table: Row[] = [];
for (const provider of PROVIDERS) table.push(...(await providerRows(studio, loopback, provider)));
for (const rowsOf of [
  // First, since the team's rows must cover the workspace that these add.
  [clientRows],
  [publicRows, accountRows, teamRows, restoringRows],
  [libraryRows, uploadRows, requestRows, dropRows],
  [linkRows, galleryRows, activityRows, visitorRows, audienceRows, choosingRows],
  [newSignatureRows, waitingSignatureRows, endedSignatureRows],
].flat()) {
  table.push(...(await rowsOf(studio)));
}
const crossing = await crossings(studio);
const devices = await Promise.all(MEMBERS.map((who) => followRows(who)));
const snapshot = await takeSnapshot(server);
const takenAt = server.clock.now();
// However long the table takes, no code expires and no session is renewed.
beforeEach(() => server.clock.advance(takenAt - server.clock.now()));

/** The rows that a member's device holds once it has followed the feed. None if it is refused. */
async function followRows(who: Who, from = { cursor: undefined, rows: {} }) {
  const params = { id: studio.workspaceId };
  const { cursor, rows, removed } = await studio.apis[who]
    .call(getRowChanges, { params, query: { cursor: from.cursor } })
    .catch((error) => (REFUSALS.includes(error.status) ? {} : Promise.reject(error)));
  if (!cursor) return undefined;
  const held = { ...from.rows };
  for (const row of rows) held[`${row.kind} ${row.id}`] = row;
  for (const { kind, id } of removed) delete held[`${kind} ${id}`];
  return { who, cursor, rows: held, removed };
}

/** A write that changes a row without calling `announce` leaves devices out of date for good. */
async function expectDevicesToFollow() {
  for (const device of devices) {
    const followed = await followRows(device.who, device);
    if (!followed) continue;
    const fresh = await followRows(device.who);
    expect.soft(followed.rows, `what the ${device.who}’s device holds`).toEqual(fresh.rows);
    const hidden = hiddenFrom(device.who);
    expect.soft(followed.removed.filter(({ id }) => hidden.includes(id))).toEqual([]);
  }
}

const nameOf = ({ endpoint }: Pick<Row, 'endpoint'>) => `${endpoint.method} ${endpoint.path}`;

/** An event stream never ends, so its first words stand for it. */
async function textOf(reply: Response) {
  if (!reply.headers.get('content-type')?.includes('event-stream')) return reply.text();
  let text = '';
  for await (const chunk of reply.body.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (text.includes('data:')) break;
  }
  return text;
}

async function call({ endpoint, attemptBy }: Row, who: Who) {
  const { api = studio.apis[who], body, rawBody, refusal, ...address } = attemptBy(who);
  const type = rawBody ? 'application/octet-stream' : body && 'application/json';
  const reply = await fetch(api.url(endpoint, address), {
    method: endpoint.method,
    headers: { ...api.headers(), ...(type && { 'content-type': type }) },
    body: rawBody ?? JSON.stringify(body),
    redirect: 'manual',
  });
  const text = await textOf(reply);
  const isRefused = REFUSALS.includes(reply.status) || text.includes(`"code":"${refusal}"`);
  const otherwise = isRefused ? 'refused' : `${reply.status} ${text}`;
  return { text, status: reply.status, outcome: reply.status < 400 ? 'allowed' : otherwise };
}

/** What an answer must not name, even when the route is theirs to call, as a list is. */
function hiddenFrom(who: Who) {
  const { workspaceId, photoId, galleryId, begunBy } = studio;
  const isInside = who === 'gallery visitor' || MEMBERS.some((member) => member === who);
  return [
    ...(isInside ? [] : [workspaceId, photoId, galleryId]),
    ...(who === 'owner' || who === 'signer' ? [] : [begunBy('owner').signatures.id]),
  ];
}

test('every route is in the table', () => {
  expect(new Set(table.map(nameOf))).toEqual(new Set(routes.map(nameOf)));
});

const titled = table.map((row) => {
  const { about } = row.attemptBy('owner');
  return [about ? `${nameOf(row)} (${about})` : nameOf(row), row] as const;
});

test.each(titled)('%s', async (_title, row) => {
  async function expectOutcome(who: Who, expected: string) {
    const { outcome, text } = await call(row, who);
    expect.soft(outcome, `${who}: ${text.slice(0, 120)}`).toBe(expected);
    const named = hiddenFrom(who).filter((id) => text.includes(id));
    expect.soft(named, `what ${who} was told`).toEqual([]);
  }

  for (const who of EVERYONE.filter((one) => !row.allowed.includes(one))) {
    await expectOutcome(who, 'refused');
  }
  expect.soft(await snapshot.changedTables(), 'changed by a refused call').toEqual([]);
  for (const who of row.allowed) {
    await expectOutcome(who, 'allowed');
    if (row.endpoint.method === 'GET') continue;
    if (who === row.allowed[0]) await expectDevicesToFollow();
    await snapshot.restore();
  }
  if (row.endpoint.method === 'GET') await snapshot.restore();
});

test.each(crossing.rows.map((row) => [nameOf(row), row] as const))(
  '%s in one studio reaches nothing in another',
  async (_title, row) => {
    const { status, text } = await call(row, 'another account');
    expect.soft([200, 403, 404, 409, 422], text).toContain(status);
    expect.soft(text).toMatch(/^\{.*\}$/);
    expect.soft(crossing.ids.filter((id) => text.includes(id))).toEqual([]);
    expect.soft(await snapshot.changedTables(crossing.ids)).toEqual([]);
    await snapshot.restore();
  },
);
