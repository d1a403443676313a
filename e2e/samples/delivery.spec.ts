import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { listItems } from '@glassine/core/visitors/sharedItems';
import { visit } from '../../dev/testing/sharing';
import { readBytes } from '../../dev/testing/sharingStudio';
import { deliverShoot, sha256 } from '../support/delivery';
import { expect, test } from '../support/fixtures';

test('every sample JPEG reaches the client with its name and its SHA-256', async ({
  server,
  page,
}) => {
  const samples = String(process.env.SAMPLES_DIR);
  const files = (await readdir(samples, { recursive: true }))
    .filter((name) => /\.jpe?g$/i.test(name))
    .map((name) => path.join(samples, name));
  const { url } = await deliverShoot(page, server, { folder: 'Samples', title: 'Samples', files });

  const link = await visit(server, url);
  const sent = new Map<string, string>();
  const received = new Map<string, string>();
  for (const file of files) sent.set(path.basename(file).normalize(), sha256(await readFile(file)));
  for (const item of (await listItems(link)).items)
    received.set(item.name, sha256(await readBytes(link, item)));
  expect(received).toEqual(sent);
});
