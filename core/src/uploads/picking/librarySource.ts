import { concatBytes } from '@noble/hashes/utils.js';
import type { Account } from '../../accounts/account';
import type { Bytes } from '../../bytes';
import { COVER_CUT, isMarkedVariant } from '../../crypto/renditions';
import { openLibraryFile } from '../../downloads/libraryFiles';
import { readWhole, streamFile } from '../../downloads/streams';
import { partedRecords, type FileItem } from '../../library/item';
import type { PictureVariants, PreviewSet } from '../../previews/previews';
import type { SourceFacts, SourceFile } from './source';

const SCHEME = 'library:';

/** Every variant, known to this release or not, but those made for this studio's marks and covers. */
async function picturesOf(account: Account, file: FileItem): Promise<PreviewSet['pictures']> {
  const pictures: PictureVariants = {};
  for (const variant of Object.keys(file.pictures)) {
    if (isMarkedVariant(variant) || variant === COVER_CUT) continue;
    pictures[variant] = await readWhole(openLibraryFile(account, file, variant));
  }
  const { thumbnail, preview } = pictures;
  return thumbnail && preview ? { ...pictures, thumbnail, preview } : null;
}

/** A file in one workspace, as the source of a copy in another. */
export function sourceFromItem(account: Account, file: FileItem): SourceFile {
  const { record, studio } = partedRecords(file);
  const { name, ...facts } = record;
  return {
    name: file.name,
    mimeType: file.mimeType,
    size: file.sizeBytes,
    modifiedAt: file.createdAt,
    uri: `${SCHEME}${file.workspaceId}/${file.id}`,
    studio,
    isHeld: file.isHeld,
    async read(range, watching) {
      const pieces: Bytes[] = [];
      const stream = streamFile(openLibraryFile(account, file), { ...watching, range });
      for await (const piece of stream) pieces.push(piece);
      return concatBytes(...pieces);
    },
    // A copy that arrives without pictures is given them later, like any other file.
    previews: async () => ({ facts, pictures: await picturesOf(account, file).catch(() => null) }),
  };
}

/** Null for a source that is on the device. */
export function libraryAddress({ uri }: SourceFacts): { workspaceId: string; id: string } | null {
  const [workspaceId, id] = uri?.startsWith(SCHEME) ? uri.slice(SCHEME.length).split('/') : [];
  return workspaceId && id ? { workspaceId, id } : null;
}
