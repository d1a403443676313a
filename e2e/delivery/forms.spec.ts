// A new form is one more row in `forms/`. `FORM=<part of a name>` runs only the rows that match.
import { openApp } from '../support/accounts';
import { interceptFromStart } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { putThroughFaults } from '../support/forms';
import { folderCard } from '../support/library';
import { ACCOUNT } from './forms/account';
import { CHANGING } from './forms/changing';
import { MAKING } from './forms/making';
import { SIGNING } from './forms/signing';
import { setUp } from './forms/studio';
import { VISITING } from './forms/visiting';

const TABLES = {
  making: MAKING,
  changing: CHANGING,
  signing: SIGNING,
  visiting: VISITING,
  account: ACCOUNT,
};

for (const [area, rows] of Object.entries(TABLES)) {
  const forms = rows.filter(({ name }) => name.match(process.env.FORM ?? ''));
  if (forms.length === 0) continue;

  test(`${area}: every form acts once through a 502, a lost reply and double presses`, async ({
    server,
    page,
    anotherBrowser,
  }) => {
    test.slow();
    const studio = await setUp(server, page);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await interceptFromStart(page);
    await openApp(page, studio.open.account, '/library');
    await expect(folderCard(page, 'Selects')).toBeVisible();
    const pages = { owner: page, newcomer: await anotherBrowser(), client: await anotherBrowser() };
    for (const form of forms) {
      await test.step(form.name, () => putThroughFaults(pages[form.by], form, studio));
    }
  });
}
