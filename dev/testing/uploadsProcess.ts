import { createHash } from 'node:crypto';
import { isFile } from '@glassine/core/library/item';
import { serveToJest } from './serveToJest';
import { newStudio } from './sharingStudio';
import { readBack } from './uploads';

await serveToJest(async (server) => {
  const studio = await newStudio(server);
  /** The SHA-256 of each file in the Library, by name. */
  async function report(): Promise<Record<string, string>> {
    const hashes: Record<string, string> = {};
    for (const file of (await studio.sync()).descendants(null).filter(isFile)) {
      hashes[file.name] = createHash('sha256')
        .update(await readBack(studio, file))
        .digest('hex');
    }
    return hashes;
  }
  return { account: studio.account, report };
});
