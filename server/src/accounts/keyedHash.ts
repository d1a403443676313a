import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Bytes } from '@glassine/core/bytes';
import { label } from '@glassine/core/crypto/labels';
import type { Context } from '../context';
import { hashToken } from '../http/tokens';

/** A value that cannot be worked out from the database alone. */
export const keyedHash = (ctx: Context, purpose: string, ...place: string[]): Bytes =>
  new Uint8Array(
    createHmac('sha256', ctx.settings.secret)
      .update(label(purpose, ...place))
      .digest(),
  );

/** Takes the same time wherever the two differ. */
export const isSameSecret = (one: string, other: string): boolean =>
  timingSafeEqual(Buffer.from(hashToken(one)), Buffer.from(hashToken(other)));
