import { newBrowserToken } from '@glassine/core/visitors/bearer';
import { linkFor } from '../testing/audiences';
import { addList, arriveToChoose } from '../testing/choosing';
import { primitives } from '../testing/primitives';
import { draftGallery } from '../testing/sharing';
import type { Studio } from './studio';

/** They send the album together, and Sam begins on prints of his own. */
export async function chooseTogether(
  { server, open, access }: Studio,
  [first, second]: [string, string],
): Promise<void> {
  const gallery = await draftGallery(open, { title: 'For the album', itemIds: [first, second] });
  const { url, linkId } = (access.links.album = await linkFor(open, gallery.id, 'client'));
  const together = { isTogether: true, linkIds: [linkId], selectionMax: 2, dueOn: '2025-08-01' };
  const album = await addList(open.account, gallery, 'Album', together);
  const arriveWith = (name: string): ReturnType<typeof arriveToChoose> =>
    arriveToChoose(server, url, name, {
      browserToken: (access.browserTokens[name] ??= newBrowserToken(primitives)),
    });
  const [zoe, sam] = [await arriveWith('Zoë'), await arriveWith('Sam')];
  await zoe.pick(album, first);
  await sam.pick(album, second);
  await zoe.sendList(album, { note: 'We agree at last.' });
  await sam.pick(await addList(open.account, gallery, 'Prints'), first);
}
