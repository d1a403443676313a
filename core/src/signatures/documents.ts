import type { Account } from '../accounts/account';
import { getRendition } from '../api/contracts/uploads';
import { toBase64, type Bytes } from '../bytes';
import { newSeed, seedFrom } from '../crypto/formSeed';
import { decryptDocument, PDF_TYPE, type StoredDocument } from './formats/document';
import { hashFile } from './formats/hashes';
import { storeFile } from '../uploads/sending/storeFile';
import type { Workspace } from '../workspaces/workspace';
import type { DraftDocument } from './draft';

/** Uploads a document, outside the Library, unless it is stored already. */
export async function storeDocument(
  account: Account,
  workspace: Workspace,
  document: DraftDocument,
  seed = newSeed(account.primitives),
): Promise<StoredDocument> {
  if (!('bytes' in document)) return document;
  const { bytes, ...facts } = document;
  const fileHash = hashFile(bytes);
  const { id, key } = await storeFile(
    account,
    workspace,
    {
      name: facts.name,
      mimeType: PDF_TYPE,
      bytes,
      purpose: 'signature',
    },
    seedFrom(seed, 'document', fileHash),
  );
  return { ...facts, fileId: id, key: toBase64(key), fileHash };
}

export async function readDocument(account: Account, document: StoredDocument): Promise<Bytes> {
  const params = { id: document.fileId, rendition: 'original' } as const;
  return decryptDocument(
    account.primitives,
    document,
    await account.api.download(getRendition, { params }),
  );
}
