import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { planTour } from '../../dev/testing/tour';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, folderCard, heading } from '../support/library';

const WIDE = { width: 1280, height: 800 };
const LOOKS = [
  { colorScheme: 'light', viewport: WIDE },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

async function findings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude('iframe')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const look of LOOKS) {
  test.describe(`${look.viewport.width} px wide and ${look.colorScheme}`, () => {
    test.use(look);

    test('every screen loads from its address, with no console error or axe finding', async ({
      page,
      server,
    }) => {
      test.setTimeout(10 * 60_000);
      const { account, stops } = await planTour(server);
      await openApp(page, account);
      const errors: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });

      for (const [address, shows, ...sheets] of stops) {
        await page.goto(address);
        const words = page.getByRole('main').getByText(shows).filter({ visible: true });
        await expect.soft(words.first(), address).toBeVisible();
        expect.soft(page.url()).toBe(server.url + address);
        expect.soft(await findings(page), address).toEqual([]);
        for (const [opener, inSheet] of sheets) {
          await button(page, new RegExp(`^${opener}`)).press('Enter');
          await expect(page.getByRole('dialog').getByText(inSheet).first()).toBeVisible();
          // Text that is still fading in is measured at the wrong contrast.
          await expect
            .configure({ soft: true })
            .poll(() => findings(page), opener)
            .toEqual([]);
        }
        expect.soft(errors.splice(0), address).toEqual([]);
      }
    });
  });
}

test('Back retraces each step, after a reload too, and the history holds no name', async ({
  page,
  server,
}) => {
  const { account } = await planTour(server);
  const place = (name: string) => page.getByRole('navigation').getByRole('tab', { name });
  const steps = [
    [place('Library'), 'Library'],
    [folderCard(page, 'Dolomites'), 'Dolomites'],
    [place('Galleries'), 'Galleries'],
    [button(page, /^Autumn campaign/), 'Autumn campaign'],
    [place('File requests'), 'File requests'],
    [place('Signatures'), 'Signatures'],
    [place('Team'), 'Team'],
    [place('Settings'), 'Settings'],
  ] as const;
  const titles = ['Home'];
  await page.setViewportSize(WIDE);
  await openApp(page, account, '/home');

  for (const [control, title] of steps) {
    await control.click();
    await expect(heading(page, title).first()).toBeVisible();
    if (await place(title).count())
      await expect(place(title)).toHaveAttribute('aria-selected', 'true');
    titles.unshift(title);
  }
  for (const title of titles.slice(1)) {
    await page.goBack();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    if (title !== 'Galleries') continue;
    await page.reload();
    await expect(heading(page, title)).toBeVisible();
  }
  await page.goForward();
  await expect(heading(page, 'Library')).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  const { entries } = await devtools.send('Page.getNavigationHistory');
  expect(JSON.stringify(entries)).not.toMatch(/Dolomites|Autumn|Commercial/i);
});
