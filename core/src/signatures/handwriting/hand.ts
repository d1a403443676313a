import * as z from 'zod';
import { plainLine } from '../../api/contracts/fields';
import { inkSchema, type Ink } from './ink';
import { MAX_SIGNER_NAME_LENGTH } from '../../rules/signatureLimits';
import { requireInk, write, writingSchema, type Letterer } from './writing';

const MOST_INITIALS = 4;

export const signerName = plainLine(MAX_SIGNER_NAME_LENGTH).regex(
  /\p{L}/u,
  'Enter your full name.',
);

/** How one person signs, wherever they are asked to. */
export const handSchema = z.object({
  name: writingSchema(MAX_SIGNER_NAME_LENGTH),
  signature: inkSchema,
  initials: inkSchema,
});

export type Hand = z.infer<typeof handSchema>;

/** The first letter of each word, with the marks that belong to it. */
export const initialsOf = (name: string): string =>
  name
    .split(' ')
    .flatMap((word) => /\p{L}\p{M}*/u.exec(word)?.[0] ?? [])
    .slice(0, MOST_INITIALS)
    .join(' ')
    .toUpperCase();

/** With nothing drawn, the signature is the name in a script face. */
export async function makeHand(
  letter: Letterer,
  given: { name: string; initials?: string; drawn?: Ink },
): Promise<Hand> {
  const name = signerName.parse(given.name);
  const inScript = (text: string): Promise<Ink> =>
    letter({ text, face: 'script' }).then(requireInk);
  return {
    name: await write(letter, name),
    signature: given.drawn ?? (await inScript(name)),
    initials: await inScript(given.initials?.trim() || initialsOf(name)),
  };
}
