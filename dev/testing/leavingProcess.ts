import { createFolder } from '@glassine/core/library/createFolder';
import { serveToJest } from './serveToJest';
import { newStudio } from './sharingStudio';
import { uploadFiles } from './uploads';

await serveToJest(async (server) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Day: 1');
  const picture = Buffer.from('small pixels');
  const photo = {
    name: 'Lake.jpg',
    bytes: Buffer.from('every pixel'),
    thumbnail: picture,
    preview: picture,
  };
  await uploadFiles(open, [photo], folder.id);
  return { account: open.account, folderId: folder.id, workspaceName: open.workspace.name };
});
