import { isBlurhashValid } from 'blurhash';
import type { MediaFacts } from './previews';

/** A record can come from a client's browser, and decoders throw on a malformed hash. */
export const placeholderOf = ({ blurhash }: MediaFacts): string | undefined =>
  blurhash && isBlurhashValid(blurhash).result ? blurhash : undefined;
