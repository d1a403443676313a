import type { Api } from '../api/transport/client';
import { getSigning, readSigningDocument, type SigningRow } from '../api/contracts/signing';
import type { Bytes } from '../bytes';

export type SealedSigning = [document: Bytes, row: SigningRow];

/** Needs no key, so it can start before the link has been opened. */
export const fetchSealedSigning = (api: Api): Promise<SealedSigning> =>
  Promise.all([api.download(readSigningDocument, {}), api.call(getSigning)]);
