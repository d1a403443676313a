// Files and senders can hold any text at any length, and a record has 6 kB.
import { textToBytes } from '../bytes';
import type { PhotoMarks } from '../crypto/itemKeys';
import type { MediaFacts } from './previews';

const MAX_LINE_LENGTH = 200;
const MAX_KEYWORD_LENGTH = 80;
const MAX_SOURCE_NAME_BYTES = 200;
const MAX_MARKS_BYTES = 2400;
/** What a caption keeps however many keywords there are. */
const LEAST_CAPTION_BYTES = 600;

/** One line, never cut in the middle of a character. */
export const tidyLine = (text = '', length = MAX_LINE_LENGTH): string | undefined =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, length)
    .replace(/[\p{Cs}\ufffe\uffff]/gu, '') || undefined;

export const unlessEmpty = <Facts extends object>(facts: Facts): Facts | undefined =>
  Object.values(facts).some(Boolean) ? facts : undefined;

const storedBytes = (value: unknown): number => textToBytes(JSON.stringify(value)).length;

function firstWithin(pieces: string[], bytes: number, sizeOf: (piece: string) => number): string[] {
  let room = bytes;
  return pieces.filter((piece) => room > 0 && (room -= sizeOf(piece)) >= 0);
}

export function tidyMarks(marks: PhotoMarks = {}): PhotoMarks | undefined {
  const stars = Math.round(marks.stars ?? 0);
  const caption = tidyLine(marks.caption, MAX_MARKS_BYTES) ?? '';
  const keywords = firstWithin(
    [...new Set(marks.keywords?.flatMap((word) => tidyLine(word, MAX_KEYWORD_LENGTH) ?? []))],
    MAX_MARKS_BYTES - Math.min(LEAST_CAPTION_BYTES, storedBytes(caption)),
    (word) => storedBytes(word) + 1,
  );
  const room = MAX_MARKS_BYTES - storedBytes(keywords);
  const letters = firstWithin([...caption], room, (letter) => storedBytes(letter) - 2);
  return unlessEmpty({
    stars: stars === -1 || (stars >= 1 && stars <= 5) ? stars : undefined,
    label: tidyLine(marks.label, MAX_KEYWORD_LENGTH),
    keywords: keywords.length > 0 ? keywords : undefined,
    caption: letters.join('') || undefined,
  });
}

/** Some programs write a whole path. Part of a name would find other photos, so a long one is dropped. */
export function tidySource(source: MediaFacts['exportedFrom']): MediaFacts['exportedFrom'] {
  const name = tidyLine(source?.name.split(/[\\/]/).at(-1));
  if (!name || storedBytes(name) > MAX_SOURCE_NAME_BYTES) return undefined;
  return { name, isFormer: source?.isFormer };
}

export const tidyCredits = (credits: MediaFacts['credits'] = {}): MediaFacts['credits'] =>
  unlessEmpty({
    creator: tidyLine(credits.creator),
    copyright: tidyLine(credits.copyright),
    credit: tidyLine(credits.credit),
  });
