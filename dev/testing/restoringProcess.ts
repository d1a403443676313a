import { getPause } from '@glassine/core/api/contracts/restoring';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { newEmail, signUp } from './accounts';
import { publishShoot } from './activityShoot';
import { linkFor } from './audiences';
import { backUp, outcome } from './restoring';
import { serveToJest } from './serveToJest';
import { visit } from './sharing';
import { addFiles } from './sharingStudio';
import { addMember } from './team';

/** One of two links is revoked and a photo is retouched after a backup, which the first report restores. */
await serveToJest(async (server) => {
  const { open, owner, url, gallery, photos } = await publishShoot(server, 1);
  const leaked = await linkFor(open, gallery.id, 'guests');
  await addMember(owner, await signUp(server, newEmail(), 'Jonas Weber'), {
    [open.workspace.id]: 'editor',
  });
  const restore = await backUp(server);
  await owner.api.call(revokeLink, { params: { id: leaked.linkId } });
  const edits = await addFiles(open, ['DSC_1-Edit.jpg']);
  const pairs = edits.map(({ id }) => ({ oldFileId: String(photos[0]), newFileId: id }));
  await replacePhotos(open, gallery.id, pairs);

  let restoring: Promise<void> | undefined;
  async function report(): Promise<unknown> {
    await (restoring ??= restore());
    const links = await Promise.all([url, leaked.url].map((link) => outcome(visit(server, link))));
    return { links, pausedMembers: (await owner.api.call(getPause)).members.length };
  }
  return { account: owner, report };
});
