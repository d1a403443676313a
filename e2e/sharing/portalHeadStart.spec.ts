import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { expect, test } from '../support/fixtures';
import { galleryOf, tile } from '../support/portal';

test('the first pictures travel before the page’s one script arrives, and only once', async ({
  page,
  server,
}) => {
  const { url } = await galleryOf(server, await drawShoot(2));
  const asked: string[] = [];
  page.on('request', (request) => asked.push(...(/visit$|thumbnail$/.exec(request.url()) ?? [])));
  const scripts: string[] = [];
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/portal/assets/*.js', async (route) => {
    scripts.push(route.request().url());
    await released;
    await route.fallback();
  });

  const reply = await page.goto(url, { waitUntil: 'commit' });
  await expect.poll(() => asked).toEqual(['visit', 'thumbnail', 'thumbnail']);
  expect(scripts).toHaveLength(1);
  expect(reply!.headers()['content-security-policy']).toMatch(
    /script-src 'self' 'wasm-unsafe-eval' 'sha256-[\w+/]{43}=';/,
  );

  release();
  await expect(tile(page, cameraName(1)).locator('img').first()).toBeVisible();
  expect(asked).toHaveLength(3);
});
