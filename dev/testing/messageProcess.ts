import { saveBrand } from '@glassine/core/brand/brand';
import { toBase64 } from '@glassine/core/bytes';
import { createClient } from '@glassine/core/clients/editClients';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { loadPresets } from '@glassine/core/presets/presets';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { testPhotos } from './libraryPhotos';
import { buyPro } from './plan';
import { serveToJest } from './serveToJest';
import { publishGallery, visit } from './sharing';
import { newStudio, readBytes } from './sharingStudio';
import { uploadFiles } from './uploads';
import { markPhotos } from './watermarks';

await serveToJest(async (server) => {
  const open = await newStudio(server);
  await buyPro(open.account);
  await saveBrand(open.account, { name: 'Northlight', logo: null });
  const itemIds = (await uploadFiles(open, await testPhotos(1))).map(({ id }) => id);
  const link = { rights: RIGHTS_OF.proofs };
  const { url, gallery } = await publishGallery(open, { title: 'Lake Como', itemIds, link });
  await markPhotos(open);
  const people = [{ name: 'Anna Rossi', email: '', phone: '' }];
  await createClient(open, { name: 'The Rossis', people }, [gallery.id]);

  async function report(): Promise<unknown> {
    const page = await visit(server, url);
    const file = page.gallery?.cover;
    const cover = file && toBase64(await readBytes(page, file, currentRendition(file, 'preview')));
    return { url, cover, presets: await loadPresets(open) };
  }
  return { account: open.account, report };
});
