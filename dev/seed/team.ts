import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { createWorkspace } from '@glassine/core/workspaces/manageWorkspaces';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { signUp } from '../testing/accounts';
import type { Service } from '../testing/service';
import { addCandidate, addMember } from '../testing/team';

/** Two members, one person waiting to be confirmed, and one who has yet to answer. */
export async function seedTeam(
  service: Service,
  { account: owner, workspace }: OpenWorkspace,
): Promise<void> {
  const retouching = await createWorkspace(owner, 'Retouching');
  const [assistant, retoucher, partner] = await Promise.all([
    signUp(service, 'jonas@glassine.example', 'Jonas Weber'),
    signUp(service, 'priya@glassine.example', 'Priya Nair'),
    signUp(service, 'tomas@glassine.example', 'Tomás Rivera'),
  ]);
  await addMember(owner, assistant, { [workspace.id]: 'editor', [retouching.id]: 'viewer' });
  await addMember(owner, retoucher, { [retouching.id]: 'editor' });
  await addCandidate(owner, partner, { [workspace.id]: 'viewer' });
  await inviteTeammate(owner, 'aiko@glassine.example', { [retouching.id]: 'editor' });
}
