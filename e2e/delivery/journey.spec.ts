import { randomBytes } from 'node:crypto';
import { updateProfile } from '@glassine/core/api/contracts/accounts';
import { encodeLinkSecret } from '@glassine/core/crypto/linkKeys';
import { signUp } from '../../dev/testing/accounts';
import { drawPhoto } from '../../dev/testing/pictures';
import { visit } from '../../dev/testing/sharing';
import { readBytes } from '../../dev/testing/sharingStudio';
import { deliverShoot } from '../support/delivery';
import { expect, test } from '../support/fixtures';
import { expectNoLeak, findLeaks } from '../support/leaks';
import { button, downloadBy, drawnWidths, heading, sha256, tile, viewer } from '../support/portal';

const jpeg = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/jpeg', buffer });

const pieceOf = (bytes: Uint8Array) => bytes.slice(bytes.length >> 1, (bytes.length >> 1) + 48);

test('acceptance 3: a new account’s shoot reaches a client unchanged, and the service sees only ciphertext', async ({
  server,
  page,
  anotherBrowser,
}) => {
  // Cameras append data after the picture. This much of it makes the file two parts long.
  const large = Buffer.concat([await drawPhoto(1), randomBytes(17_000_000)]);
  const files = [
    jpeg('Zoë at the lake 湖.jpg', large),
    jpeg('Planted file name.jpg', await drawPhoto(2, undefined, { orientation: 6 })),
  ];
  const shoot = { folder: 'Planted folder name', title: 'Planted gallery title', files };
  const { url, words } = await deliverShoot(page, server, shoot);

  const client = await anotherBrowser();
  await client.setViewportSize({ width: 1280, height: 800 });
  await client.goto(url);
  await expect(heading(client, shoot.title)).toBeVisible();
  for (const { name, buffer } of files) {
    await expect
      .poll(async () => Math.max(...(await drawnWidths(tile(client, name)))))
      .toBeGreaterThan(300);
    await button(client, `Open ${name}`).click();
    const download = await downloadBy(button(viewer(client), /^Download( original)?$/));
    expect([download.name, sha256(download.bytes)]).toEqual([name, sha256(buffer)]);
    await client.keyboard.press('Escape');
    await expect(viewer(client)).toBeHidden();
  }

  const link = await visit(server, url);
  const { items } = link.listing;
  const pictures = await Promise.all(
    items.flatMap((item) => [readBytes(link, item, 'thumbnail'), readBytes(link, item, 'preview')]),
  );
  const { secret } = link.address;
  // Three parts, and two pictures of each photo.
  expect(server.objects.held.size).toBe(7);
  await expectNoLeak(server, [
    ...[...files.map(({ name }) => name), shoot.folder, shoot.title, words.slice(0, 4).join(' ')],
    ...[...files.map(({ buffer }) => buffer), ...pictures].map(pieceOf),
    ...[secret, encodeLinkSecret(secret), link.shareKey, link.gallery!.key],
    ...items.map(({ key }) => key),
  ]);
});

test('the search for leaks finds what is not encrypted, in each place that it looks', async ({
  server,
}) => {
  const [address, name, logged] = [
    'readable@studio.example',
    'Readable näme',
    'a readable log line',
  ];
  const stored = randomBytes(48);
  const { api } = await signUp(server, address);
  await api.call(updateProfile, {
    body: { displayName: Buffer.from(`x${name}`).toString('base64') },
  });
  server.objects.held.set('plain', Buffer.concat([randomBytes(100), stored]));
  server.app.log.info(logged);

  const placesOf = async (secret: string | Uint8Array) =>
    (await findLeaks(server, [secret])).map(({ place }) => place);
  expect(await placesOf(address)).toEqual(['database', 'mail', 'requests']);
  expect(await placesOf(name)).toEqual(['database', 'requests']);
  expect(await placesOf(stored)).toEqual(['objects']);
  expect(await placesOf(logged)).toEqual(['logs']);
});
