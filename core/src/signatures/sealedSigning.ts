import type { Api } from '../api/transport/client';
import { getSigning, readSigningDocument, type SigningRow } from '../api/contracts/signing';
import type { Bytes } from '../bytes';

export type SealedSigning = [document: Promise<Bytes>, row: SigningRow];

/** Needs no key, so it can start before the link has been opened. The terms come first. */
export async function fetchSealedSigning(api: Api): Promise<SealedSigning> {
  const document = api.download(readSigningDocument, {});
  // A failure is for whoever waits for it.
  document.catch(() => null);
  return [document, await api.call(getSigning)];
}
