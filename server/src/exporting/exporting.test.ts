import { DAY, systemClock } from '@glassine/core/clock';
import { randomBytes, randomUUID } from 'node:crypto';
import { deleteList } from '@glassine/core/api/contracts/choosing';
import { createFile } from '@glassine/core/api/contracts/uploads';
import { ApiError } from '@glassine/core/api/errors';
import { saveBrand } from '@glassine/core/brand/brand';
import { toBase64 } from '@glassine/core/bytes';
import { createClient } from '@glassine/core/clients/editClients';
import { Exporter } from '@glassine/core/exporting/exporter';
import { createFolder } from '@glassine/core/library/createFolder';
import { changePresets } from '@glassine/core/presets/presets';
import { MB } from '@glassine/core/rules/sizes';
import { trashItems } from '@glassine/core/trash/trashItems';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { SEALED, SMALL_FILE } from '../../../dev/testing/access/row';
import { signUp } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { linkFor } from '../../../dev/testing/audiences';
import { addList, arriveToChoose } from '../../../dev/testing/choosing';
import { startDevice, strictFolder, unpackingInto } from '../../../dev/testing/exporting';
import { keepTemplate } from '../../../dev/testing/inPerson';
import { newWorkspace } from '../../../dev/testing/library';
import { requestFiles } from '../../../dev/testing/requests';
import { replyAs } from '../../../dev/testing/review';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { requestSignatures, settleAndRead, signAs } from '../../../dev/testing/signatures';
import { addMember } from '../../../dev/testing/team';
import { uploadFiles } from '../../../dev/testing/uploads';

const server = await startTestServer();
afterAll(() => server.close());

/** `onFetch` hears of each request for a stored file, and may throw. */
function exportOf(
  account,
  way,
  { maxBytes = Infinity, onFetch = (_params) => {}, unsent, clock = systemClock } = {},
) {
  const files = new Map<string, Buffer>();
  const download = async (endpoint, input) => {
    onFetch(input.params);
    return account.api.download(endpoint, input);
  };
  const watched = { ...account, api: { ...account.api, download } };
  const { vault } = startDevice(account);
  const outlet = async () =>
    way === 'zips' ? { zips: unpackingInto(files, maxBytes) } : { folder: strictFolder(files) };
  const launch = () => new Exporter({ ...startDevice(watched, vault), unsent, clock }, outlet);
  const text = (ending) => String([...files].find(([path]) => path.endsWith(ending))?.[1]);
  const made = {
    files,
    text,
    exporter: launch(),
    json: (ending) => JSON.parse(text(ending)),
    csv: (ending) => Papa.parse(text(ending), { header: true }).data,
    async start(client = null) {
      await made.exporter.start({ title: 'Mara', client, way });
      return made.exporter.state;
    },
    async restartAndResume() {
      made.exporter = launch();
      await made.exporter.load();
      await made.exporter.resume();
      return made.exporter.state;
    },
  };
  return made;
}

async function flipBit(fileId, part = 1) {
  server.expectErrors('damaged object');
  const { rows } = await server.pool.query(
    `select key from file_objects where file_id = $1 and rendition = 'original' and part = $2`,
    [fileId, part],
  );
  server.objects.held.get(rows[0].key)![20] ^= 1;
}

describe.each(['folder', 'zips'])('an export as %s', (way) => {
  test('names that clash or that a disk refuses lose no file, and every page finds its own', async () => {
    const { account } = await newStudio(server);
    const open = await newWorkspace(account, 'index.html');
    const names = [
      ...['a?.jpg', 'A*.jpg', 'a_ (2).jpg', 'CON.jpg', '..', '.hidden', 'dot.', 'Straße.jpg'],
      ...['STRASSE.jpg', 'Portfolio.url', 'Thumbs.db', '~draft~', '👩‍👧 50% #1.jpg', '=1+1.jpg'],
      ...[
        '<img src=x onerror=alert(1)>.jpg',
        `${'写'.repeat(200)}a.jpg`,
        `${'写'.repeat(200)}b.jpg`,
      ],
    ];
    const folders = ['Day: 1', 'Day? 1', 'Links.lnk'];
    for (const name of folders) {
      const { id } = await createFolder(open, null, name);
      const sent = names.map((one) => ({ name: one, bytes: Buffer.from(`${name}/${one}`) }));
      await uploadFiles(open, sent, id);
    }
    await createFolder(open, null, 'Empty');
    const made = exportOf(account, way);
    expect((await made.start()).job.summary).toMatchObject({ files: 51, problems: [] });

    const listed = made.json('index.html (2)/files.json');
    expect(listed).toHaveLength(names.length * folders.length);
    for (const { folders, name, path } of listed)
      expect(String(made.files.get(path))).toBe(`${folders[0]}/${name}`);
    expect(made.files.has('index.html (2)/Library/Empty/')).toBe(true);
    expect(made.csv('files.csv').map(({ Name }) => Name)).toContain("'=1+1.jpg");

    const reached = new Set();
    for (const [path, page] of [...made.files].filter(([path]) => path.endsWith('.html'))) {
      expect(String(page)).not.toContain('<img src=x');
      for (const [, address] of String(page).matchAll(/(?:href|src)="(.*?)"/g))
        reached.add(decodeURIComponent(new URL(address, `file:///${path}`).pathname.slice(1)));
    }
    expect([...reached].filter((path) => !made.files.has(path))).toEqual([]);
    expect(listed.filter(({ path }) => !reached.has(path))).toEqual([]);
  });

  test('it carries on after a restart, fetches nothing twice, and writes over nothing', async () => {
    const open = await newStudio(server);
    const sent = Array.from({ length: 20 }, (_, n) => ({ name: `x?${n}`, bytes: randomBytes(9) }));
    const stored = await uploadFiles(open, sent);
    let fetched = [];
    let isCut = true;
    function onFetch({ id }) {
      if (isCut && id === stored[12].id) throw new ApiError(401, 'signed_out', 'Sign in again.');
      fetched.push(id);
    }
    const made = exportOf(open.account, way, { onFetch, maxBytes: 50 });
    const stopped = await made.start();
    expect(stopped).toMatchObject({ isRunning: false, error: { status: 401 } });
    expect(stopped.job.summary).toBeUndefined();

    // It sorts first, and wants the path that another file has been saved at.
    const late = { name: 'x*0', bytes: randomBytes(9) };
    const added = await uploadFiles(open, [late]);
    [fetched, isCut] = [[], false];
    expect((await made.restartAndResume()).job.summary).toMatchObject({ files: 21, problems: [] });
    expect(fetched.sort()).toEqual([...stored.slice(12), ...added].map(({ id }) => id).sort());
    const paths = new Map(made.json('files.json').map(({ name, path }) => [name, path]));
    for (const { name, bytes } of [...sent, late])
      expect(made.files.get(paths.get(name))).toEqual(bytes);
  });

  test('what cannot be read is listed, is left out, and can be tried again', async () => {
    const open = await newStudio(server);
    const [damaged] = await addFiles(open, ['Damaged.jpg', 'Whole.jpg']);
    await flipBit(damaged.id);
    const made = exportOf(open.account, way);
    const where = `${open.workspace.name} › Library`;
    const reason = 'The stored copy is damaged.';
    expect((await made.start()).job.summary).toMatchObject({
      files: 1,
      problems: [{ name: 'Damaged.jpg', where, reason }],
    });
    expect(made.csv('Not exported.csv')).toEqual([
      { Name: 'Damaged.jpg', Where: where, Why: reason },
    ]);
    expect(made.text('index.html')).toContain(reason);
    expect([...made.files.keys()].join()).not.toContain('Damaged.jpg');

    await flipBit(damaged.id);
    expect((await made.restartAndResume()).job.summary).toMatchObject({ files: 2, problems: [] });
    expect(made.csv('Not exported.csv')).toEqual([]);
  });
});

test('a file that the server has lost does not hold up the rest', async () => {
  const open = await newStudio(server);
  const [lost] = await addFiles(open, ['Lost.jpg', 'Whole.jpg']);
  const { rows } = await server.pool.query('select key from file_objects where file_id = $1', [
    lost.id,
  ]);
  server.expectErrors('damaged object', 'LostObjectError');
  await server.objects.delete(rows.map(({ key }) => key));
  const { job } = await exportOf(open.account, 'folder').start();
  expect(job.summary).toMatchObject({ files: 1, problems: [{ name: 'Lost.jpg' }] });
});

test('a folder that has lost files since is filled in again', async () => {
  const open = await newStudio(server);
  await addFiles(open, ['Cut.jpg', 'Gone.jpg']);
  const made = exportOf(open.account, 'folder');
  await made.start();
  const whole = new Map(made.files);
  const [cut, gone] = made.json('files.json');
  made.files.set(cut.path, Buffer.alloc(1)).delete(gone.path);
  await made.restartAndResume();
  expect(made.files).toEqual(whole);
});

test('no part of a film that is damaged near its end is left in a ZIP', async () => {
  const open = await newStudio(server);
  await addFiles(open, ['Aisle.jpg', 'Vows.jpg']);
  const [film] = await uploadFiles(open, [{ name: 'Film.mov', bytes: Buffer.alloc(68 * MB) }]);
  await flipBit(film.id, 5);
  const made = exportOf(open.account, 'zips');
  expect((await made.start()).job).toMatchObject({
    savedZips: 2,
    summary: { files: 2, problems: [{ name: 'Film.mov' }] },
  });
  const saved = [...made.files.keys()].flatMap((path) => /Library\/(.+)/.exec(path)?.[1] ?? []);
  expect(saved).toEqual(['Aisle.jpg', 'Vows.jpg']);
});

test('Recently Deleted is saved apart, with its folders and its namesakes', async () => {
  const open = await newStudio(server);
  const file = (text) => [{ name: 'a.jpg', bytes: Buffer.from(text) }];
  const day = await createFolder(open, null, 'Day');
  const culled = await createFolder(open, day.id, 'Culled');
  await uploadFiles(open, file('inner'), culled.id);
  for (const text of ['first', 'second'])
    await trashItems(open, [(await uploadFiles(open, file(text), day.id))[0].id]);
  await trashItems(open, [culled.id]);
  await uploadFiles(open, file('kept'), day.id);

  const made = exportOf(open.account, 'folder');
  expect((await made.start()).job.summary).toMatchObject({ files: 4, problems: [] });
  expect(made.text('Library/Day/a.jpg')).toBe('kept');
  expect(made.text('Recently Deleted/Culled/a.jpg')).toBe('inner');
  expect(['Deleted/a.jpg', 'Deleted/a (2).jpg'].map(made.text).sort()).toEqual(['first', 'second']);
  expect(made.text('index.html')).toContain('Recently%20Deleted');
});

test('what has yet to be uploaded, here or elsewhere, is listed', async () => {
  const open = await newStudio(server);
  const { id: workspaceId, name: where } = open.workspace;
  const editor = await signUp(server);
  await addMember(open.account, editor, { [workspaceId]: 'editor' });
  const file = {
    ...SMALL_FILE,
    fileKeyWrapped: SEALED,
    keyVersion: 1,
    workspaceId,
    purpose: 'library',
  };
  for (const { api } of [editor, open.account])
    await api.call(createFile, { body: { ...file, id: randomUUID() } });
  const uploads = [{ status: 'sending' }, { status: 'waiting' }, { status: 'cancelled' }];
  const queue = { batches: [{ targetId: workspaceId, uploads }] };

  const made = exportOf(open.account, 'folder', { unsent: async () => ({ queue, releases: 1 }) });
  expect((await made.start()).job.summary.problems).toMatchObject([
    { name: '1 signed release' },
    { name: '2 files', where, reason: 'Not uploaded from this device yet.' },
    { name: '1 file', where, reason: expect.stringContaining('another device') },
  ]);
});

test('a gallery keeps every comment and pick, as text, even of a photo or list that has gone', async () => {
  const { open, owner, gallery, url, photos } = await publishShoot(server);
  const album = await addList(owner, gallery, '@Album');
  const ana = await arriveToChoose(server, url, '<b>Ana</b>');
  const guest = await arriveToChoose(
    server,
    (await linkFor(open, gallery.id, 'guests')).url,
    'Ben',
  );
  const formula = '=HYPERLINK("x"),\n</p><script>alert(1)</script>';
  await ana.comment(photos[0], formula);
  const pinned = { photoId: photos[0], mark: [[10, 10]], pin: 3 };
  await replyAs(owner, gallery, { ...pinned, visitorId: ana.visitor.id }, 'Will do');
  await ana.send({
    id: randomUUID(),
    type: 'comment',
    photoId: photos[1],
    bodyEnc: toBase64(new Uint8Array(60).fill(1)),
  });
  await ana.pick(album, photos[2], photos[0]);
  await ana.sendList(album, { note: '+ one more' });
  await guest.heart(photos[1]);
  await owner.api.call(deleteList, { params: { id: gallery.id, listId: album.id } });
  await trashItems(open, [photos[0]]);

  const made = exportOf(owner, 'folder');
  expect((await made.start()).job.summary.problems).toMatchObject([
    { name: 'A comment by <b>Ana</b>' },
  ]);
  expect(made.json('gallery.json')).toMatchObject({
    sections: [{ photos: [{ name: 'DSC_2.jpg' }, { name: 'DSC_3.jpg' }] }],
    comments: [
      {
        by: '<b>Ana</b>',
        text: formula,
        photo: { name: 'DSC_1.jpg', path: `${open.workspace.name}/Recently Deleted/DSC_1.jpg` },
      },
      { role: 'studio', to: '<b>Ana</b>', text: 'Will do' },
      { text: null },
    ],
    selections: [{ list: '@Album', note: '+ one more', photos: { length: 2 } }],
  });
  expect(made.csv('comments.csv').map(({ Comment }) => Comment)).toEqual([
    `'${formula}`,
    'Will do',
    '',
    "'+ one more",
  ]);
  expect(made.csv('comments.csv').map(({ Pin }) => Pin)).toEqual(['', '3', '', '']);
  const lines = made.csv('lists.csv').map((row) => [row.List, row.Role, row['File name']].join());
  expect(lines).toEqual(
    expect.arrayContaining(["'@Album,client,DSC_3.jpg", 'Hearts,guest,DSC_2.jpg']),
  );
  expect(made.text(`${gallery.id}.html`)).toContain('&lt;script&gt;');
  expect(made.text(`${gallery.id}.html`)).not.toMatch(/<script|<b>Ana/);
});

test('a studio has its contracts, templates, brand and wordings, and no key or other’s workspace', async () => {
  const { open, owner, gallery, url } = await publishShoot(server, 1);
  const requested = await requestSignatures(open, { title: 'Contract' });
  await signAs(server, requested, 'Noor Haddad');
  await keepTemplate(open, 'Location release');
  const contact = { website: 'https://lumen.example', email: '', social: '' };
  await saveBrand(owner, { name: 'Lumen & Co', logo: null, contact });
  const wordings = [{ kind: 'gallery', language: 'en', subject: 'Ready', body: 'Enjoy' }];
  await changePresets(open, (saved) => ({ ...saved, wordings }));
  const other = await newStudio(server);
  await addFiles(other, ['Theirs.jpg']);
  await addMember(other.account, owner, { [other.workspace.id]: 'editor' });

  // No device has built the signed PDF yet.
  const made = exportOf(owner, 'zips');
  expect((await made.start()).job.summary).toMatchObject({ files: 1, signedPdfs: 1, problems: [] });
  const signed = made.files.get(`${open.workspace.name}/Signatures/Contract/Contract (signed).pdf`);
  expect(signed.equals(await settleAndRead(open, requested))).toBe(true);
  expect(made.text('Location release/Location release.pdf')).toMatch(/^%PDF/);
  expect(made.json('brand.json').contact.website).toContain('lumen.example');
  expect(made.json('wordings and defaults.json')).toMatchObject({ wordings });
  const everything = [...made.files].filter(([path]) => !path.endsWith('.pdf')).join();
  for (const secret of [url.split('#')[1], toBase64(gallery.key), '"key"', 'Theirs.jpg'])
    expect(everything).not.toContain(secret);
});

test('one client’s export has all that is theirs, and nothing of anyone else’s', async () => {
  const open = await newStudio(server);
  const year = await createFolder(open, null, '2027');
  const [theirs, others] = [
    await createFolder(open, year.id, 'Ana'),
    await createFolder(open, year.id, 'Bertram'),
  ];
  await addFiles(open, ['Vows.jpg'], theirs.id);
  await addFiles(open, ['Bertram at home.jpg'], others.id);
  const [loose] = await addFiles(open, ['Portrait.jpg', 'Bertram outside.jpg']);
  const { gallery } = await publishGallery(open, { title: 'Portraits', itemIds: [loose.id] });
  await publishGallery(open, { title: 'Bertram’s day', itemIds: [loose.id] });
  const contract = await requestSignatures(open, { title: 'Contract' });
  await requestSignatures(open, { title: 'Bertram’s contract' });
  const people = [{ name: 'Ana', email: 'ana@example.com', phone: '+44 20 7946 0018' }];
  const id = await createClient(open, { name: 'Ana', people }, [
    theirs.id,
    gallery.id,
    contract.id,
  ]);
  await createClient(open, { name: 'Bertram', people: [] }, [others.id]);

  const made = exportOf(open.account, 'folder');
  await made.start({ id, workspaceId: open.workspace.id });
  expect(made.json('files.json').map(({ folders, name }) => [...folders, name].join('/'))).toEqual([
    'Portrait.jpg',
    '2027/Ana/Vows.jpg',
  ]);
  expect(made.json('clients.json')).toMatchObject([{ name: 'Ana', people }]);
  expect(made.csv('clients.csv')).toMatchObject([{ Phone: "'+44 20 7946 0018" }]);
  expect(made.json('gallery.json').title).toBe('Portraits');
  expect(made.json('request.json').title).toBe('Contract');
  expect([...made.files].join()).not.toContain('Bertram');
});

test('a file request that has closed since its row was synced is exported as expired', async () => {
  const open = await newStudio(server);
  const expiresAt = server.clock.now() + DAY;
  await requestFiles(open, 'Logos', { expiresAt });
  const clock = { ...systemClock, now: () => expiresAt };
  const made = exportOf(open.account, 'folder', { clock });
  await made.start();
  expect(made.csv('requests.csv')).toMatchObject([{ Title: 'Logos', Status: 'expired' }]);
});
