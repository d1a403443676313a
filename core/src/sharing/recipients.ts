import { email } from '../api/contracts/fields';

// A tab is not among them: it divides a spreadsheet's columns, where a name stands by its address.
const SEPARATORS = /[,;\n\r、،]/;

/** From the first letter or digit to the last, which leaves out bullets, quotes and full stops. */
const bare = (word: string): string => /[\p{L}\p{N}_@].*[\p{L}\p{M}\p{N}@]/u.exec(word)?.[0] ?? '';

/** "luca.example.com" counts too, so that a mistyped address is not taken for a name. */
const isMeantAsAddress = (word: string): boolean => /.@|@.|\p{L}\.\p{Ll}{2}/u.test(word);

function addressesIn(entry: string): string[] {
  const words =
    entry.replace(/ ?@ ?(?=[^\s.@]+\.[^\s@]+(\s|$))/g, '@').match(/<[^<>]*>|[^\s()[\]"“”<>|:]+/g) ??
    [];
  const isBracketed = (word = ''): boolean => word.startsWith('<');
  return words
    .filter((word, index) =>
      isBracketed(words[index + 1]) && !isBracketed(word)
        ? /.@./.test(word)
        : isBracketed(word) || isMeantAsAddress(word),
    )
    .map((word) => bare(word) || word);
}

/**
 * Reads addresses as people paste them: divided by commas, semicolons, lines or spaces, with or
 * without names. What is no address comes back in `rejected`, to be shown rather than dropped.
 */
export function parseRecipients(text: string): { addresses: string[]; rejected: string[] } {
  const entries = text
    .normalize('NFKC')
    .replace(/mailto:([^\s?>,;]*)(\?[^\s>]*)?/gi, '$1')
    .replace(/["“][^"“”]*["”](?=\s*<)/g, '')
    // "Rossi, Anna <anna@example.com>" is one person.
    .replace(/(^|[,;\n>])(?:[^@,;.<>\n]|\. )+,(?=[^@,;<>\n]+<)/g, '$1')
    .split(SEPARATORS)
    .map((entry) => entry.trim())
    .filter((entry) => /[\p{L}\p{N}@]/u.test(entry));

  const addresses = new Set<string>();
  const rejected: string[] = [];
  for (const entry of entries) {
    const found = addressesIn(entry);
    for (const candidate of found.length > 0 ? found : [entry]) {
      const { data } = email.safeParse(candidate);
      if (data) addresses.add(data);
      else rejected.push(candidate);
    }
  }
  return { addresses: [...addresses], rejected };
}
