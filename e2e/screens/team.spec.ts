import { createFolder } from '@glassine/core/library/createFolder';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { seedTeam } from '../../dev/seed/team';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../dev/testing/library';
import { requestFiles } from '../../dev/testing/requests';
import { shareItems } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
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
  const theirs = await openWorkspace(member, open.workspace.id);
  await requestSignatures(theirs, { emails: ['amara@okonkwo.example'] });
  server.clock.advance(1);
  await requestFiles(theirs, 'Logos and moodboard');
  server.clock.advance(1);
  await shareItems(theirs, [selects.id], {
    recipients: ['anna@rossi.example', 'jw.private@mail.example'],
  });

  await openApp(page, owner, '/library');
  await folderCard(page, 'Selects').click({ button: 'right' });
  await choose(page, 'Copy to workspace');
  await capture(page, 'team-copy');
  await page.goto('/settings/team');
  await button(page, /Jonas Weber/).click();
  await button(page, 'Remove from team').click();
  await page.getByRole('checkbox', { name: 'jw.private@mail.example' }).click();
  await capture(page, 'team-review-links');
  await button(page, 'Remove').click();
  await expect(button(page, 'Copy the link to Selects')).toBeVisible();
  await capture(page, 'team-links-to-resend');
});

test('an invitation that went to another address', async ({ page, server }) => {
  const owner = await signUp(server, 'mara@lindqvist.studio', 'Mara Lindqvist');
  await inviteTeammate(owner, 'jonas@weber.example', {});
  await server.jobsDone();
  const { text } = server.mail.received.find(({ subject }) => subject.includes('invited'));
  await openApp(page, await signUp(server, 'k2x9@relay.example'), /\/join\S+/.exec(text)[0]);
  await expect(button(page, 'Accept invitation')).toBeVisible();
  await capture(page, 'team-invitation-elsewhere');
});
