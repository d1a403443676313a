import { createFolder } from '@glassine/core/library/createFolder';
import { trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { testPhotos } from '../testing/libraryPhotos';
import { uploadFiles } from '../testing/uploads';

/** Leaves a folder and two photos in Recently Deleted. */
export async function seedTrash(open: OpenWorkspace): Promise<void> {
  const folder = await createFolder(open, null, 'Lighting tests');
  await uploadFiles(open, await testPhotos(3, 900), folder.id);
  const rejects = await uploadFiles(open, await testPhotos(2, 950));
  await trashItems(
    open,
    [folder, ...rejects].map(({ id }) => id),
  );
}
