import * as z from 'zod';
import { parseJson } from '../json';

/** Where a device keeps its session: the keychain on a phone, `localStorage` in a browser. */
export const SAVED_SESSION_KEY = 'glassine.session';

// Loose, since a tab of an earlier release rewrites what a later one saved.
const savedSession = z.looseObject({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
  /** So that the phrase unlocks this device while it is offline. */
  wrappedPrivateKey: z.string().optional(),
  /** Once `ready`, a start needs no network. `lapsed` remembers whose data is on the device. */
  status: z.enum(['ready', 'lapsed']).optional(),
});

export type SavedSession = z.infer<typeof savedSession>;

const itsOwner = z.object({ userId: savedSession.shape.userId });

/** One that is damaged, or a later release's, counts as lapsed, which keeps that person's uploads. */
export function parseSavedSession(text: string | null): SavedSession | null {
  const stored = parseJson(text ?? '');
  const owner = itsOwner.safeParse(stored).data;
  if (!owner) return null;
  return (
    savedSession.safeParse(stored).data ?? { ...owner, token: '', email: '', status: 'lapsed' }
  );
}
