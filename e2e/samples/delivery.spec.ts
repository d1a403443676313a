import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { listItems } from '@glassine/core/visitors/sharedItems';
import { visit } from '../../dev/testing/sharing';
import { readBytes } from '../../dev/testing/sharingStudio';
import { deliverShoot } from '../support/delivery';
import { expect, test } from '../support/fixtures';
import { button, downloadBy, sha256, viewer } from '../support/portal';

test('every sample JPEG reaches the client with its name and its SHA-256', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const samples = String(process.env.SAMPLES_DIR);
  const files = (await readdir(samples, { recursive: true }))
    .filter((name) => /\.jpe?g$/i.test(name))
    .map((name) => path.join(samples, name));
  const { url } = await deliverShoot(page, server, { folder: 'Samples', title: 'Samples', files });

  const sent: Record<string, string> = {};
  for (const file of files) sent[path.basename(file).normalize()] = sha256(await readFile(file));
  const link = await visit(server, url);
  const { items } = await listItems(link);
  const received: typeof sent = {};
  for (const item of items) {
    received[item.name] = sha256(await readBytes(link, item));
    expect(item, item.name).toMatchObject({ pictures: { preview: { revision: 1 } } });
  }
  expect(received).toEqual(sent);

  const client = await anotherBrowser({ viewport: { width: 1280, height: 800 } });
  await client.goto(url);
  await button(client, `Open ${items[0]!.name}`).click();
  const { name, bytes } = await downloadBy(button(viewer(client), /^Download( original)?$/));
  expect([name, sha256(bytes)]).toEqual([items[0]!.name, sent[name]]);
});
