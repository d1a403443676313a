import type { Page } from '@playwright/test';
import { drawnPhotos } from '../../dev/seed/pictures/drawnPhotos';
import { addList, arriveToChoose } from '../../dev/testing/choosing';
import { withPreviews } from '../../dev/testing/media';
import { publishFiles } from './activity';

export const pickOf = (page: Page, number: number) =>
  page
    .getByRole('group', { name: `DSC_${4100 + number}.jpg` })
    .getByRole('button', { name: /^Pick for / });

export const barOf = (page: Page) => page.getByRole('region', { name: 'Your selection' });

export async function withLists(server) {
  const drawn = await drawnPhotos('mountainsDayOne');
  const shoot = await publishFiles(server, await Promise.all(drawn.map(withPreviews)));
  const { owner, gallery, url, linkId, photos } = shoot;
  const album = await addList(owner, gallery, 'Album', {
    selectionMin: 6,
    selectionMax: 6,
    isTogether: true,
    dueOn: '2099-02-12',
    linkIds: [linkId],
  });
  const prints = await addList(owner, gallery, 'Prints', { selectionMax: 10 });
  const marco = await arriveToChoose(server, url, 'Marco Rossi');
  await marco.pick(album, photos[0], photos[3], photos[4]);
  await marco.pick(prints, photos[1], photos[2]);
  await marco.sendList(prints, { note: 'For my parents.' });
  return { ...shoot, album };
}
