import { randomUUID } from 'node:crypto';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { upgradeGalleries } from '@glassine/core/background/tasks';
import { coveredBy, needsOfGallery } from '@glassine/core/clients/needs';
import { DAY, HOUR } from '@glassine/core/clock';
import { needsUpgrade, restyleGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../testing/activity';
import { openWorkspace } from '../testing/library';
import { visit } from '../testing/sharing';
import { readRecorded, serveRecording, signInWithPhrase } from './recording';

const recorded = readRecorded('1.0.0-full', 'studio.json');
const SENT_AGAIN = randomUUID();
const LATER_REPLY = randomUUID();
// Ben sends his reopened selection again. Ana comes back after one reply, and then gets another.
const server = await serveRecording(
  '1.0.0-full',
  { startsAt: recorded.recordedAt + HOUR },
  `insert into public.client_actions (id, gallery_id, visitor_id, client_label, type, file_ids, created_at)
   select '${SENT_AGAIN}', gallery_id, visitor_id, client_label, type, file_ids[1:1], created_at + '1 minute'
   from public.client_actions where client_label = 'Ben' and type = 'selection';
   insert into public.link_opens (link_id, visitor_id, opened_at, is_owner_open)
   select '${recorded.links.family.linkId}', visitor_id, created_at + '1 minute', false
   from public.client_actions where replied_by is not null;
   insert into public.client_actions
     (id, gallery_id, visitor_id, client_label, type, file_id, body_enc, replied_by, created_at)
   select '${LATER_REPLY}', gallery_id, visitor_id, client_label, type, file_id, body_enc, replied_by,
     created_at + '2 minutes'
   from public.client_actions where replied_by is not null;`,
);
afterAll(() => server.close());

const email = 'mara@studio.example';
const owner = await signInWithPhrase(server, email, recorded.phrases[email]);
const { linkId, url: recordedUrl } = recorded.links.guests;
const url = recordedUrl.replace(new URL(recordedUrl).origin, server.url);
const idOf = (name) => recorded.items.find(({ record }) => record.name === name).id;

test('a 1.0 link has exactly the rights that it had, and its actions name it', async () => {
  expect((await visit(server, url)).rights).toEqual({
    sectionIds: null,
    downloads: 'none',
    wholeFiles: true,
    hearts: true,
    comments: true,
    selections: true,
  });
  const { rows } = await server.pool.query(
    `select distinct link_id from client_actions where client_label = 'Ana'`,
  );
  expect(rows).toEqual([{ link_id: recorded.links.family.linkId }]);
});

test('a selection that was sent again in 1.0 takes the place of the first', async () => {
  const { rows } = await server.pool.query(`
    select id, client_label, is_superseded, previous_id from client_actions
    where type = 'selection' order by sequence`);
  expect(rows).toMatchObject([
    { client_label: 'Ana', is_superseded: false, previous_id: null },
    { client_label: 'Ben', is_superseded: true, previous_id: null },
    { id: SENT_AGAIN, is_superseded: false, previous_id: rows[1].id },
  ]);
});

test('a 1.0 reply is unread only if its client has not been back since', async () => {
  const { rows } = await server.pool.query(`
    select id from client_actions
    where replied_by is not null and (visitor_id, id) not in (table seen_items)`);
  expect(rows).toEqual([{ id: LATER_REPLY }]);
});

test('what 1.0 left waiting is out of Needs you, unless it is from the last 30 days', async () => {
  const open = await openWorkspace(owner, recorded.workspaceId);
  const isDismissed = coveredBy(await open.rows.fetch('dismissals'));
  const needs = (await open.rows.fetch('news')).flatMap(({ id, waiting }) =>
    waiting.length > 0 ? needsOfGallery(open.rows.get('galleries', id), waiting) : [],
  );
  expect(needs).not.toEqual([]);
  expect(needs.filter(isDismissed)).toEqual(needs);
  expect(isDismissed({ ...needs[0], latest: Date.now() - 29 * DAY })).toBe(false);
});

test('a heart that has waited since before a 1.0 swap reaches the photo', async () => {
  const guest = await arriveAs(server, url, 'Gus');
  await guest.send({ id: randomUUID(), type: 'heart', fileId: idOf('IMG_3.jpg'), on: true });
  expect((await guest.api.call(readOwnPicks)).hearts).toEqual([idOf('The kiss.jpg')]);
});

test('a device moves the sections’ names out of the title, and clients see no difference', async () => {
  const open = await openWorkspace(owner, recorded.workspaceId);
  const { id, sections, cover } = (await visit(server, url)).gallery;
  expect(sections.map(({ name }) => name)).toEqual(['', 'Ceremony', 'Party']);
  const limitLink = () =>
    owner.api.call(changeLink, {
      params: { id: linkId },
      body: { rights: { sectionIds: [sections[2].id] } },
    });

  await restyleGallery(open, id, { note: 'Enjoy' });
  expect((await visit(server, url)).gallery.sections).toEqual(sections);
  await expect(limitLink()).rejects.toMatchObject({ code: 'gallery_outdated' });

  const { gallery: before } = await loadContents(open, id);
  server.clock.advance(HOUR);
  const hub = { workspaces: [open.workspace], rows: () => open.rows };
  const onOneDevice = () =>
    upgradeGalleries({ account: owner, hub }).run(open.workspace.id, new AbortController().signal);
  await Promise.all([onOneDevice(), onOneDevice()]);
  expect((await open.rows.fetch('galleries')).map(needsUpgrade)).toEqual([false, false, false]);
  const { gallery: after } = await loadContents(open, id);
  expect([before, after].map(needsUpgrade)).toEqual([true, false]);
  expect(after).toMatchObject({ updatedAt: before.updatedAt, version: before.version + 1 });
  expect((await visit(server, url)).gallery).toMatchObject({ sections, cover });

  await limitLink();
  expect((await visit(server, url)).gallery.sections).toEqual([sections[2]]);
});
