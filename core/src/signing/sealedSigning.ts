import type { Api } from '../api/client';
import { getSigning, readSigningDocument, type SigningRow } from '../api/signing';
import type { Bytes } from '../bytes';

export type SealedSigning = [row: SigningRow, document: Bytes];

/** Needs no key, so it can start before the link has been opened. */
export const fetchSealedSigning = (api: Api): Promise<SealedSigning> =>
  Promise.all([api.call(getSigning), api.download(readSigningDocument, {})]);
