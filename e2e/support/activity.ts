import type { Page } from '@playwright/test';
import { drawPhoto } from '../../dev/testing/pictures';
import { publishGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';

export const TITLE = 'Dolomites campaign';

/** A published gallery of DSC_4101.jpg, DSC_4102.jpg and so on. */
export async function publishFiles(service, files, design = {}) {
  const open = await newStudio(service);
  const named = files.map((file, index) => ({ ...file, name: `DSC_${4101 + index}.jpg` }));
  const photos = (await uploadFiles(open, named)).map(({ id }) => id);
  const published = await publishGallery(open, { title: TITLE, itemIds: photos, ...design });
  return {
    ...published,
    open,
    owner: open.account,
    photos,
    activityPath: `/gallery/${published.gallery.id}/activity`,
  };
}

export async function publishPhotos(service, count = 4, design = {}) {
  const record = { width: 480, height: 320 };
  const drawn = Array.from({ length: count }, async (_, index) => {
    const bytes = await drawPhoto(index + 1, record);
    return { bytes, thumbnail: bytes, preview: bytes, record };
  });
  return publishFiles(service, await Promise.all(drawn), design);
}

export const heartOf = (page: Page, number: number) =>
  page
    .getByRole('group', { name: `DSC_${4100 + number}.jpg` })
    .getByRole('button', { name: 'Favourite' });

export async function giveName(page: Page, name: string, email?: string) {
  const dialog = page.getByRole('dialog', { name: 'Who’s choosing?' });
  await dialog.getByLabel('Your name').fill(name);
  if (email) await dialog.getByLabel('Email (optional)').fill(email);
  await dialog.getByRole('button', { name: 'Continue' }).click();
}
