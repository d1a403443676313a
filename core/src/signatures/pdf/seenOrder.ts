// Ranges, because what `\p{…}` matches differs between devices and would change a signed PDF's bytes.
const DIGIT = '0-9\\u0660-\\u0669\\u06f0-\\u06f9';
const LEFTWARD = '\\u0590-\\u065f\\u066d-\\u06ef\\u06fa-\\u08ff';
const RIGHTWARD = 'A-Za-z\\u00c0-\\u058f\\u0904-\\u1fff\\u2e80-\\ud7ff';

const NUMBER = `[${DIGIT}]+(?:[.,:/\\u066b\\u066c][${DIGIT}]+)*`;
const RIGHTWARD_WORDS = `[${RIGHTWARD}](?:[^${LEFTWARD}]*[${RIGHTWARD}${DIGIT}])?`;
const LEFTWARD_WORDS = `[${LEFTWARD}][^${RIGHTWARD}]*[${LEFTWARD}${DIGIT}]`;

/** The whole line, if its first letter is read from the right, and otherwise such words within it. */
const TURNED = new RegExp(`^[^${RIGHTWARD}]*[${LEFTWARD}].*|${LEFTWARD_WORDS}`, 'gu');
const KEPT_WHOLE = new RegExp(`${NUMBER}|${RIGHTWARD_WORDS}|[^]`, 'gu');

/** A line's letters from left to right. In Arabic and Hebrew, numbers still run rightwards. */
export const seenOrder = (text: string): string =>
  text.replace(TURNED, (run) => (run.match(KEPT_WHOLE) ?? []).reverse().join(''));
