import type { Endpoint } from '@glassine/core/api/contracts/endpoint';
import { transportFailure } from '@glassine/core/api/errors';
import type { Api } from '@glassine/core/api/transport/client';
import { newSeed, type FormSeed } from '@glassine/core/crypto/formSeed';
import { primitives } from './primitives';

/** A form's first press: the server acts on its call to `endpoint`, and the reply is lost. */
export async function pressAndLoseReply(
  api: Api,
  endpoint: Endpoint,
  press: (seed: FormSeed) => Promise<unknown>,
): Promise<FormSeed> {
  const seed = newSeed(primitives);
  const lost = transportFailure('unreachable');
  const { call } = api;
  api.call = async (called, ...input) => {
    const reply = await call(called, ...input);
    if (called === endpoint) throw lost;
    return reply;
  };
  const outcome = await press(seed).catch((error: unknown) => error);
  api.call = call;
  if (outcome !== lost)
    throw new Error(`No reply to ${endpoint.path} was lost`, { cause: outcome });
  return seed;
}
