import { getBrand } from '@glassine/core/api/contracts/brand';
import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { ownBrandKey } from '@glassine/core/brand/brandKey';
import { routes } from '@glassine/server/areas';
import type { Page } from '@playwright/test';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { drawShoot } from '../../dev/testing/portalFiles';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems, visitorApi } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { recordTraffic } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import {
  BRAND_NAME,
  button,
  expectAccessible,
  galleryOf,
  giveBrand,
  heading,
  TITLE,
} from '../support/portal';

const passcode = 'lago di braies';

async function expectBranded(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  await expect(page.getByRole('banner')).toContainText(BRAND_NAME);
  await expect(page.locator('.brand img')).toHaveJSProperty('naturalWidth', 160);
  const links = page.getByRole('contentinfo').getByRole('link');
  await expect
    .poll(() => links.evaluateAll((all) => all.map((one) => one.getAttribute('href'))))
    .toEqual([
      'https://northlight.example',
      'mailto:hello@northlight.example',
      'https://social.example/northlight',
    ]);
  await expect(page.getByText('Glassine')).toHaveCount(0);
}

async function marasStudio(server) {
  const studio = await openWorkspace(await signUp(server, undefined, 'Mara Lindqvist'));
  const [file] = await addFiles(studio, ['Notes.txt']);
  return { studio, itemIds: [file.id] };
}

test('a link’s secret without its passcode opens the brand and nothing more', async ({
  page,
  server,
}) => {
  const link = await galleryOf(server, await drawShoot(1), { link: { passcode } });
  await giveBrand(server, link.studio);
  const decryptAll = recordTraffic(server, link);

  await page.goto(link.url);
  await expectBranded(page, 'Enter the passcode');
  await expectAccessible(page);

  const api = visitorApi(server, link.url);
  const [id] = link.itemIds;
  const known = {
    params: { id, photoId: id, rendition: 'preview' },
    query: { offset: 0, limit: 9 },
  };
  const answered = [];
  for (const { endpoint } of routes) {
    if (endpoint.access !== 'link' || endpoint.method !== 'GET') continue;
    const reply = await fetch(api.url(endpoint, known), { headers: api.headers() });
    if (reply.ok) answered.push(endpoint.path);
    await reply.body?.cancel();
  }
  expect(answered.sort()).toEqual(['/visit/logo', '/visit/sender']);

  const { keys, words, pictures, ids } = await decryptAll();
  // The first two are derived from the secret itself.
  expect(keys.slice(2)).toEqual([Buffer.from(ownBrandKey(link.studio.account))]);
  expect(JSON.parse(words)).toMatchObject([{ name: BRAND_NAME }]);
  expect(pictures).toEqual([]);
  const { brand } = await link.studio.account.api.call(getBrand);
  expect(ids).toEqual([link.linkId, link.studio.account.userId, brand.logo.id]);

  await page.getByLabel('Passcode').fill(passcode);
  await button(page, 'Open').click();
  await expectBranded(page, TITLE);
  expect((await decryptAll()).words).toContain(TITLE);
  await expectNoLeak(server, [BRAND_NAME, 'northlight.example']);
});

test('gates name the sender, and with a brand every gate and ending wears it', async ({
  page,
  server,
}) => {
  const { studio, itemIds } = await marasStudio(server);
  const { api } = studio.account;
  const named = await shareItems(studio, itemIds, { recipients: ['amara@example.com'] });
  const revoked = await shareItems(studio, itemIds);
  const emptied = await publishGallery(studio, { title: TITLE, itemIds });
  const { urls } = await requestSignatures(studio);
  await api.call(revokeLink, { params: { id: revoked.linkId } });
  await api.call(deleteGallery, { params: { id: emptied.gallery.id } });

  await page.goto(named.url);
  await expect(page.getByRole('main')).toContainText(/From .?Mara Lindqvist/);

  await giveBrand(server, studio);
  for (const [url, title] of [
    [urls[0], 'Confirm your email'],
    [named.url, 'Confirm your email'],
    [revoked.url, 'This link has been turned off'],
    [emptied.url, 'There is nothing here now'],
  ]) {
    await page.goto(url);
    await expectBranded(page, title);
    await expect(page.getByText('Mara Lindqvist')).toHaveCount(0);
  }
});

test('a chat’s preview says what kind of link it is, and nothing else', async ({
  request,
  server,
}) => {
  const { studio, itemIds } = await marasStudio(server);
  const links = {
    'Your photos are ready': (await publishGallery(studio, { title: TITLE, itemIds })).url,
    'Files for you': (await shareItems(studio, itemIds)).url,
    'Send your photos and files': (await requestFiles(studio, TITLE)).url,
    'A document to sign': (await requestSignatures(studio, { title: TITLE })).urls[0],
  };
  const pictures = new Set();
  for (const [title, url] of Object.entries(links)) {
    const html = await (await request.get(url.split('#')[0])).text();
    const tag = (name: string) => new RegExp(`"og:${name}" content="(.*?)"`).exec(html)?.[1];
    expect(tag('title')).toBe(title);
    expect(html).not.toMatch(new RegExp(`Lindqvist|${TITLE}`));
    expect(tag('image')).toContain(server.url);
    const picture = await request.get(tag('image'));
    expect(picture.headers()['content-type']).toBe('image/jpeg');
    pictures.add(tag('image'));
  }
  expect(pictures.size).toBe(4);
});
