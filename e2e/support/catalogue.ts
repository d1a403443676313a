import { createFolder } from '@glassine/core/library/createFolder';
import { drawPhoto } from '../../dev/testing/pictures';
import { drawShoot, lengthen, withPictures } from '../../dev/testing/portalFiles';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';

const SECTIONS = ['Ceremony', 'Family portraits on the lawn', 'Party'];

/**
 * A wedding in three subfolders, from DSC_4100.jpg on, and one panorama. In each subfolder the first
 * photo has five stars and a keyword, and the second four stars and a red label.
 */
export async function markedShoot(server, perSection: number) {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const photos = lengthen(await drawShoot(Math.min(7, perSection)), 3 * perSection);
  const marks = [
    { stars: 5, keywords: ['Mother-in-law', 'Portfolio'], caption: 'Do not send this to Ana' },
    { stars: 4, label: 'red' },
    { stars: 2, label: 'Needs retouching' },
  ];
  for (const name of SECTIONS) {
    const files = photos
      .splice(0, perSection)
      .map((file, at) => ({ ...file, studio: { marks: marks[at] } }));
    if (name === 'Ceremony')
      files.push(
        await withPictures('Panorama.jpg', await drawPhoto(9, { width: 2400, height: 200 })),
      );
    await uploadFiles(open, files, (await createFolder(open, shoot.id, name)).id);
  }
  return { open, shoot };
}
