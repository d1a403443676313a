import * as z from 'zod';
import { plainLine, plainText } from '../api/contracts/fields';
import type { Presets } from '../presets/presets';
import type { Language } from '../rules/languages';
import { STANDARD_WORDS, type MessageKind } from './standardWords';

const BLANKS = ['name', 'title', 'studio'] as const;
type Blanks = Record<(typeof BLANKS)[number], string>;

const BLANK = /\{(name|title|studio)\}/g;
const BLANK_AS_TYPED = /\{{1,2} ?(name|title|studio) ?\}{1,2}/gi;
const QUOTED_TITLE = /["'“‘„«]\s?\{title\}\s?["'”’“»]|\{title\}/g;
const SENTENCE_START = /(^|\n|[.!?] )$/;

const withBlanks = (text: z.ZodString): z.ZodString =>
  text
    .overwrite((typed) =>
      typed.replace(BLANK_AS_TYPED, (_, blank: string) => `{${blank.toLowerCase()}}`),
    )
    .superRefine((typed, context) => {
      const [unknown] = /\{[^{}\n]*\}/.exec(typed.replace(BLANK, '')) ?? [];
      if (unknown)
        context.addIssue(`${unknown} can’t be filled in. Use {name}, {title} or {studio}.`);
    });

export const wording = z.object({
  subject: withBlanks(plainLine(150).min(1, 'Enter a subject.')),
  body: withBlanks(plainText(2000).min(1, 'Write a message.')),
});
export type Wording = z.infer<typeof wording>;

export interface WordingName {
  kind: MessageKind;
  language: Language;
}

export function standardWording({ kind, language }: WordingName): Wording {
  const { greeting, closing, [kind]: words } = STANDARD_WORDS[language];
  return { subject: words.subject, body: `${greeting}\n\n${words.text}\n\n${closing}\n{studio}` };
}

export const savedWording = ({ wordings }: Presets, name: WordingName): Wording | undefined =>
  wordings.find(({ kind, language }) => kind === name.kind && language === name.language);

export const wordingFor = (presets: Presets, name: WordingName): Wording =>
  savedWording(presets, name) ?? standardWording(name);

export const isSameWording = (a: Wording, b: Wording): boolean =>
  a.subject === b.subject && a.body === b.body;

/** The standard wording is not stored, so that it can improve. */
export function withWording(presets: Presets, name: WordingName, chosen: Wording): Presets {
  const before = savedWording(presets, name);
  const others = presets.wordings.filter((one) => one !== before);
  const isStandard = isSameWording(wording.parse(chosen), wording.parse(standardWording(name)));
  const saved = { ...before, ...name, subject: chosen.subject, body: chosen.body };
  return { ...presets, wordings: isStandard ? others : [...others, saved] };
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Puts a phrase such as "your gallery" where the title and its quotation marks would be. */
export const withoutTitle = (template: string, phrase: string): string =>
  template.replace(QUOTED_TITLE, (_, at: number) =>
    SENTENCE_START.test(template.slice(0, at)) ? capitalised(phrase) : phrase,
  );

/** "Hello {name}," becomes "Hello,", and "{name}, your photos" becomes "Your photos". */
const withoutBlank = (template: string, blank: string): string =>
  template
    .replace(new RegExp(`^\\{${blank}\\}[,:! ]*(.?)`, 'gm'), (_, first: string) =>
      first.toUpperCase(),
    )
    .replace(new RegExp(`,? ?\\{${blank}\\}`, 'g'), '');

/** In one pass, so that a title which itself says "{name}" stays as it is. */
export const fillIn = (template: string, blanks: Blanks): string =>
  BLANKS.filter((blank) => !blanks[blank])
    .reduce(withoutBlank, template)
    .trim()
    .replace(/,$/, '')
    .replace(BLANK, (_, blank: keyof Blanks) => blanks[blank]);
