import { writeFileSync } from 'node:fs';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { expect } from '@playwright/test';
import { freePort } from '../../dev/run/ports';
import { signUp } from '../../dev/testing/accounts';
import { publishShoot } from '../../dev/testing/activityShoot';
import { linkFor } from '../../dev/testing/audiences';
import { visit } from '../../dev/testing/sharing';
import { readText } from '../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { button } from '../support/portal';
import { asEnvFile, copyCheckout, documentedSteps, shell } from './documented';
import { test } from './fixtures';
import { RELEASE } from './releases';

test('a backup restores by the documented steps, and revives nothing that had been ended', async ({
  deploy,
  page,
  browser,
}) => {
  const port = await freePort();
  async function install(variables?) {
    const deployment = await deploy({
      ...variables,
      PORT: port,
      PUBLIC_URL: `http://localhost:${port}`,
    });
    const checkout = `${deployment.folder}/glassine`;
    await copyCheckout(RELEASE, checkout);
    writeFileSync(`${checkout}/.env`, asEnvFile(deployment.variables), { mode: 0o600 });
    return { ...deployment, checkout, start: () => deployment.startServer({ checkout, port }) };
  }
  const old = await install();
  const prelude = documentedSteps('BACKUP=').replace('/mnt/backup', `${old.folder}/backup`);

  const server = await old.start();
  const { open, owner, url, gallery } = await publishShoot(server);
  const leaked = await linkFor(open, gallery.id, 'client');
  const [staying, leaving] = [await signUp(server), await signUp(server)];
  for (const member of [staying, leaving])
    await addMember(owner, member, { [open.workspace.id]: 'editor' });
  await shell(prelude + documentedSteps('pg_dump'), old.checkout);

  await owner.api.call(revokeLink, { params: { id: leaked.linkId } });
  await removeMember(owner, leaving);
  await Promise.all([page.waitForResponse('**/journal?*'), openApp(page, owner, '/home')]);
  await expect(page.getByText(gallery.title).first()).toBeVisible();
  await server.stop();

  const { SERVER_SECRET, RECEIPT_KEY } = old.variables;
  const restored = await install({ SERVER_SECRET, RECEIPT_KEY });
  await shell(prelude + documentedSteps('pg_restore'), restored.checkout);
  const service = await restored.start();
  expect(await shell('npm run check-storage', restored.checkout)).toContain('Differences: 0.');
  const client = await browser.newPage();
  await client.goto(url);
  await expect(client.getByRole('heading', { name: 'This link is paused' })).toBeVisible();
  await expect
    .poll(() =>
      service.mail.received.filter(({ to }) => to === owner.email).map(({ subject }) => subject),
    )
    .toContain('Your Glassine links are paused');

  await page.reload();
  await button(page, /Your links and team are paused/).click();
  await expect(page.getByRole('checkbox')).toHaveText([new RegExp(staying.email), /Dolomites/]);
  await button(page, 'Resume all').click();
  await expect(page.getByText('Nothing is paused')).toBeVisible();

  await button(client, 'Try again').click();
  await expect(client.getByRole('heading', { name: gallery.title })).toBeVisible();
  await client.close();
  const link = await visit(service, url);
  expect(await readText(link, link.listing.items[0])).toBe('original of DSC_1.jpg');
  await expect(visit(service, leaked.url)).rejects.toMatchObject({ code: 'link_revoked' });
  expect(await Promise.all([staying, leaving].map(loadWorkspaces))).toMatchObject([
    [{ id: open.workspace.id }],
    [],
  ]);
});
