import { drawShoot } from '../../dev/testing/portalFiles';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { choose } from '../support/library';
import { button, galleryOf } from '../support/portal';

test('a page is in the browser’s language, and loads no other, until its link names one', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const { studio, url, linkId } = await galleryOf(server, await drawShoot(2));
  const client = await anotherBrowser({ locale: 'es-MX' });
  const loaded = new Set<string>();
  client.on('request', (request) => {
    for (const [, language] of request.url().matchAll(/\/(\w\w)-(first|later)-/g))
      loaded.add(language);
  });

  await client.goto(url);
  await expect(button(client, 'Más')).toBeVisible();
  await expect(client.locator('html')).toHaveAttribute('lang', 'es');
  expect([...loaded]).toEqual(['es']);

  await openApp(page, studio.account, `/link/${linkId}`);
  for (const [choice, word] of [
    ['Français', 'Télécharger'],
    ['Automatic', 'Descargar'],
  ]) {
    await button(page, 'Change settings').click();
    await button(page, /^Language, /).click();
    await choose(page, choice);
    await button(page, 'Save').click();
    await expect(button(page, /^Language, /)).toBeHidden();
    await client.reload();
    await expect(button(client, word)).toBeVisible();
  }
});
