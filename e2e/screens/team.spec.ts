import { createFolder } from '@glassine/core/library/createFolder';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { seedTeam } from '../../dev/seed/team';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../dev/testing/library';
import { shareItems } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { addMember } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, choose, folderCard } from '../support/library';

test('team', async ({ page, server }) => {
  const owner = await signUp(server, 'mara@lindqvist.studio', 'Mara Lindqvist');
  const open = await newWorkspace(owner, 'Commercial');
  await openApp(page, owner, '/settings/team');
  await expect(button(page, 'Invite someone')).toBeVisible();
  await capture(page, 'team-empty');
  await button(page, 'Invite someone').click();
  await capture(page, 'team-invite-first');
  await button(page, 'Close').click();

  await seedTeam(server, open);
  await inviteTeammate(
    await signUp(server, 'hello@northlight.example', 'Northlight Studio'),
    owner.email,
    {},
  );
  await expect(button(page, /Northlight Studio/)).toBeVisible();
  await capture(page, 'team');
  const people = { member: /Jonas/, confirm: /Tomás/, invited: /aiko/, invitation: /Northlight/ };
  for (const [screen, name] of Object.entries(people)) {
    await button(page, name).click();
    await capture(page, `team-${screen}`);
    await button(page, 'Back').click();
  }
  await button(page, 'Invite someone').click();
  await capture(page, 'team-invite');
});

test('copying to a workspace, and the links that a removal replaces', async ({ page, server }) => {
  const owner = await signUp(server, 'mara@lindqvist.studio', 'Mara Lindqvist');
  const member = await signUp(server, 'jonas@weber.example', 'Jonas Weber');
  const open = await newWorkspace(owner, 'Commercial');
  await newWorkspace(owner, 'Retouching');
  const selects = await createFolder(open, null, 'Selects');
  await addFiles(open, ['Brief.txt', 'Notes.txt'], selects.id);
  await addMember(owner, member, { [open.workspace.id]: 'editor' });
  await shareItems(await openWorkspace(member, open.workspace.id), [selects.id]);

  await openApp(page, owner, '/library');
  await folderCard(page, 'Selects').click({ button: 'right' });
  await choose(page, 'Copy to workspace');
  await capture(page, 'team-copy');
  await page.goto('/settings/team');
  await button(page, /Jonas Weber/).click();
  await button(page, 'Remove from team').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Copy the link to Selects')).toBeVisible();
  await capture(page, 'team-links-to-resend');
});
