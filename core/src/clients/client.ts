import * as z from 'zod';
import type { ClientRow } from '../api/contracts/clients';
import { email, plainLine } from '../api/contracts/fields';
import type { Cipher } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';

export const MOST_PEOPLE = 30;
export const MOST_FILED = 1000;
export const MAX_NOTES_LENGTH = 10_000;

const recordSchema = z.object({
  name: z.string(),
  /** Any of a person's three may be empty. */
  people: z.array(z.object({ name: z.string(), email: z.string(), phone: z.string() })),
  /** A day, such as 2026-06-13, which is the same in every time zone. */
  shootDate: z.string().nullable(),
  notes: z.string(),
  /** Folders, galleries, links, requests and signatures. `belongingsOf` adds what follows from them. */
  filedIds: z.array(z.string()),
  /** What the studio said is not theirs, so that it is not offered again. */
  declinedIds: z.array(z.string()),
  archivedAt: z.number().nullable(),
  /** The galleries that were archived along with them, and come back with them. */
  archivedWithIds: z.array(z.string()),
});

export type ClientRecord = z.infer<typeof recordSchema>;
export type Person = ClientRecord['people'][number];
export type Client = ClientRecord & Omit<ClientRow, 'keyVersion' | 'recordEnc'>;

/** Under the workspace key, bound to the client's id. */
export const clientRecord = sealedJson('client', recordSchema);

export const BLANK_CLIENT: ClientRecord = {
  name: '',
  people: [],
  shootDate: null,
  notes: '',
  filedIds: [],
  declinedIds: [],
  archivedAt: null,
  archivedWithIds: [],
};

export async function openClientRow(
  cipher: Cipher,
  keyring: Keyring,
  { keyVersion, recordEnc, ...row }: ClientRow,
): Promise<Client> {
  const key = workspaceKey(keyring, keyVersion);
  return { ...(await clientRecord.open(cipher, key, row.id, recordEnc)), ...row };
}

/** What a phone would dial: "+44 (0)20 7946-0018 ext. 4" gives "+442079460018". */
export const dialled = (phone: string): string =>
  (/\+?\d[^\p{L},;#]*/u.exec(phone)?.[0] ?? '')
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    .replace(/(?!^\+)\D/g, '');

export const clientName = plainLine(120).min(1, 'Enter a name.');

const phoneNumber = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}|^\s*tel:/giu, ''))
  .pipe(plainLine(40))
  .refine(
    (phone) => phone === '' || /^\+?\d{3,17}$/.test(dialled(phone)),
    'Enter one phone number, like +44 20 7946 0018.',
  );

const emailOrNone = z.string().transform((text, context) => {
  if (text.trim() === '') return '';
  const { data, error } = email.safeParse(text.replace(/^[^<]*<|>\s*$|mailto:/gi, ''));
  if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return data ?? '';
});

/** What a person types about a client. People with nothing filled in are left out. */
export const clientDetails = z.object({
  name: clientName,
  people: z
    .array(z.looseObject({ name: plainLine(120), email: emailOrNone, phone: phoneNumber }))
    .max(MOST_PEOPLE, `A client can have at most ${MOST_PEOPLE} people.`)
    .transform((people) => people.filter((one) => one.name || one.email || one.phone)),
  shootDate: z.iso.date('Enter a whole date, or none.').nullable(),
  notes: z.string().trim().max(MAX_NOTES_LENGTH, 'Notes can be at most 10,000 characters.'),
});

export type ClientDetails = Pick<ClientRecord, keyof typeof clientDetails.shape>;

export const addressesOf = ({ people }: Pick<Client, 'people'>): string[] => [
  ...new Set(people.flatMap((person) => person.email || [])),
];
