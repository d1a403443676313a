import { seedMedia } from '../../dev/seed/media';
import { seedPresets } from '../../dev/seed/presets';
import { seedRequests } from '../../dev/seed/requests';
import { seedSharing } from '../../dev/seed/sharing';
import { signUp } from '../../dev/testing/accounts';
import { linkFor } from '../../dev/testing/audiences';
import { buyPro } from '../../dev/testing/plan';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { tab } from '../support/sharing';

test('the message, its wordings, a new gallery’s defaults and a request’s instructions', async ({
  server,
  page,
}) => {
  const account = await signUp(server, undefined, 'Mara Lind');
  await buyPro(account);
  const { dolomites, desert } = await seedSharing(await seedMedia(account), server);
  await seedPresets(desert.open);
  const gates = { passcode: 'tulip', recipients: ['ana@client.example'] };
  const gated = await linkFor(desert.open, desert.gallery.id, 'client', gates);
  const { receiving } = await seedRequests(server, desert.open);

  async function design() {
    await button(page, /^Send a designed message/).click();
    await expect(button(page, 'Edit wording')).toBeVisible();
  }

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, account, `/link/${dolomites.linkId}`);
  await expect(button(page, 'Copy link')).toBeVisible();
  await capture(page, 'message-offer');
  await design();
  await capture(page, 'message-email');
  await tab(page, 'Chat').click();
  await capture(page, 'message-chat');
  await button(page, 'Edit wording').click();
  await capture(page, 'message-wording');

  await page.goto(`/link/${gated.linkId}`);
  await design();
  await button(page, 'Copy message').click();
  await capture(page, 'message-gated');

  await page.goto('/settings/messages');
  await expect(button(page, /^Proofs/)).toBeVisible();
  await capture(page, 'settings-messages');
  await page.goto('/settings/new-galleries');
  await expect(button(page, 'Save')).toBeVisible();
  await capture(page, 'settings-new-galleries');
  await page.getByText('Heart photos').scrollIntoViewIfNeeded();
  await capture(page, 'settings-new-links');

  await page.goto(receiving.url);
  await expect(page.locator('.request-instructions')).toBeVisible();
  await capture(page, 'request-instructions');
});
