import * as z from 'zod/mini';
import { MINUTE } from '../clock';
import { parseJson } from '../json';

export const CODE_VALID_MS = 10 * MINUTE;

/** An address that has been mailed a code, perhaps to finish an Apple or Google sign-in. */
export interface AwaitedCode {
  email: string;
  linkToken?: string;
}

const saved = z.object({
  awaited: z.object({ email: z.string(), linkToken: z.optional(z.string()) }),
  sentAt: z.number(),
});

/** For a device to keep, since a phone may end the page or the app while its mail is being read. */
export const formatAwaitedCode = (awaited: AwaitedCode, sentAt: number): string =>
  JSON.stringify({ awaited, sentAt });

/** Null once the code is too old to work. */
export function parseAwaitedCode(text: string | null, now: number): AwaitedCode | null {
  const { data } = saved.safeParse(parseJson(text ?? ''));
  return data && now - data.sentAt < CODE_VALID_MS ? data.awaited : null;
}
