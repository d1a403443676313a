import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { seedTeam } from '../../dev/seed/team';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';

test('team', async ({ page, server }) => {
  const owner = await signUp(server, 'mara@lindqvist.studio', 'Mara Lindqvist');
  const open = await newWorkspace(owner, 'Commercial');
  await openApp(page, owner, '/settings/team');
  await expect(button(page, 'Invite someone')).toBeVisible();
  await capture(page, 'team-empty');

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
