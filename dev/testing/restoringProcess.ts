import { getPause } from '@glassine/core/api/contracts/restoring';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { newEmail, signUp } from './accounts';
import { publishShoot } from './activityShoot';
import { linkFor } from './audiences';
import { backUp } from './restoring';
import { serveToJest } from './serveToJest';
import { visit } from './sharing';
import { addMember } from './team';

/** One of two links is revoked after a backup, which the first report restores. */
await serveToJest(async (server) => {
  const { open, owner, url, gallery } = await publishShoot(server, 1);
  const leaked = await linkFor(open, gallery.id, 'guests');
  await addMember(owner, await signUp(server, newEmail(), 'Jonas Weber'), {
    [open.workspace.id]: 'editor',
  });
  const restore = await backUp(server);
  await owner.api.call(revokeLink, { params: { id: leaked.linkId } });

  let restoring: Promise<void> | undefined;
  const outcomeOf = (link: string): Promise<string> =>
    visit(server, link).then(
      () => 'works',
      ({ code }: { code: string }) => code,
    );
  async function report(): Promise<unknown> {
    await (restoring ??= restore());
    const links = await Promise.all([url, leaked.url].map(outcomeOf));
    return { links, pausedMembers: (await owner.api.call(getPause)).members.length };
  }
  return { account: owner, report };
});
