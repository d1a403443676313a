import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import { createFolder } from '@glassine/core/library/createFolder';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { afterAll, expect, test } from 'vitest';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { startTestServer } from '../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen } from '../../dev/testing/sharingStudio';
import { requestOf, requestSignatures } from '../../dev/testing/signatures';

const server = await startTestServer();
afterAll(() => server.close());

/** What Chromium does by itself when a kept-alive connection drops before the reply. */
const repeating = {
  ...axiosTransport,
  text: (request) => axiosTransport.text(request).then(() => axiosTransport.text(request)),
};

test('whatever is made by a call that arrives twice is made once, and reported as made', async () => {
  const account = await signUp(server);
  const owner = { ...account, api: account.api.with({ transport: repeating }) };

  const open = await newWorkspace(owner, 'Weddings');
  const folder = await createFolder(open, null, 'Day 1');
  const [photo] = await addFiles(open, ['a.jpg'], folder.id);
  const links = [
    await shareItems(open, [folder.id]),
    await publishGallery(open, { title: 'Proofs', itemIds: [photo.id] }),
  ];
  const request = await requestOf(open, await requestSignatures(open));
  await saveTemplate(owner, open.workspace, await layoutOf(owner, request), 'Release');

  for (const { url } of links) expect(await namesSeen(await visit(server, url))).toEqual(['a.jpg']);
  for (const table of [
    'workspaces',
    'folders',
    'galleries',
    'signature_requests',
    'signature_templates',
  ]) {
    expect((await server.pool.query(`select from ${table}`)).rowCount, table).toBe(1);
  }
});
