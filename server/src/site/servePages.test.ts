import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../dev/testing/server';

const folder = await mkdtemp(path.join(tmpdir(), 'glassine-pages-'));
const pages = { app: path.join(folder, 'app'), portal: path.join(folder, 'portal') };
await mkdir(pages.app);
await mkdir(path.join(pages.portal, 'assets'), { recursive: true });
await writeFile(path.join(folder, 'outside.txt'), 'not a page');
await writeFile(path.join(pages.portal, 'assets/a.js'), 'start()');
await writeFile(path.join(pages.portal, 'assets/a.js.br'), brotliCompressSync('start()'));
const server = await startTestServer({ pages });

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const get = (file: string): Promise<Response> =>
  fetch(`${server.url}/portal/${file}`, { headers: { 'accept-encoding': 'br' } });

test('a portal’s file comes compressed, to be kept for good', async () => {
  const reply = await get('assets/a.js?v=1');
  expect(await reply.text()).toBe('start()');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
});

test.each([
  ['assets/missing.js', 404],
  ['assets', 404],
  ['', 404],
  ['..%2Foutside.txt', 403],
  ['assets%2F..%2F..%2Foutside.txt', 403],
  ['..%252Foutside.txt', 404],
  [encodeURIComponent(path.join(folder, 'outside.txt')), 404],
  ['a%00.js', 400],
])('/portal/%s is refused with %i', async (file, status) => {
  expect((await get(file)).status).toBe(status);
});
