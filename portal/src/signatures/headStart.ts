import type { Api } from '@glassine/core/api/transport/client';
import { fetchSealedSigning, type SealedSigning } from '@glassine/core/signatures/sealedSigning';

let ahead: Promise<SealedSigning> | undefined;

export function fetchAhead(api: Api): void {
  ahead = fetchSealedSigning(api);
  ahead.catch(() => (ahead = undefined));
}

/** Gives it once, so that trying again asks the server again. */
export function takeFetched(): Promise<SealedSigning> | undefined {
  const taken = ahead;
  ahead = undefined;
  return taken;
}
