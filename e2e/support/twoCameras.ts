import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { drawShoot } from '../../dev/testing/portalFiles';
import type { TestServer } from '../../dev/testing/server';
import { draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { CREDITS, MARKS } from '../../dev/testing/taggedFiles';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from './accounts';

const TIMES = { A1: '12:00', A2: '12:10', A3: '12:20', A4: '12:30', B1: '13:03', B2: '13:18' };

/** A draft from a folder of RAW and JPEG pairs, and of a second camera that is 63 minutes fast. */
export async function openTwoCameraGallery(page: Page, server: TestServer) {
  const studio = await newStudio(server);
  const shoot = await drawShoot(6);
  const files = Object.entries(TIMES).flatMap(([stem, time], index) => {
    const isMain = stem.startsWith('A');
    const camera = { model: isMain ? 'Canon EOS R5' : 'FUJIFILM X-T5' };
    const record = {
      ...shoot[index].record,
      capturedAt: `2026-06-13T${time}:00`,
      camera,
      marks: MARKS,
      credits: CREDITS,
    };
    return (isMain ? ['jpg', 'CR3'] : ['jpg']).map((type) => ({
      ...shoot[index],
      name: `${stem}.${type}`,
      record,
    }));
  });
  const folder = await createFolder(studio, null, 'Amara and Tom');
  await uploadFiles(
    studio,
    [...files, { name: 'Timings.docx', bytes: Buffer.alloc(9) }],
    folder.id,
  );
  const gallery = await draftGallery(studio, {
    title: folder.name,
    itemIds: [folder.id],
    order: 'captured',
  });
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  return { studio, gallery };
}
