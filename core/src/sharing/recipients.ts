import { email } from '../api/fields';

const SEPARATORS = /[,;\n\r\t，；、]/;

function addressesIn(entry: string): string[] {
  const bracketed = Array.from(entry.matchAll(/<([^<>]*)>/g), ([, address = '']) => address);
  const words = entry
    .replace(/<[^<>]*>/g, ' ')
    .split(/[\s()[\]"“”<>]+/)
    .filter((word) => word.includes('@'));
  return [...bracketed, ...words].map((word) =>
    word.trim().replace(/^(mailto:|['‘])+|['’.]+$/gi, ''),
  );
}

/**
 * Reads addresses as people paste them: divided by commas, semicolons, lines or spaces, with or
 * without names. What is no address comes back in `rejected`, to be shown rather than dropped.
 */
export function parseRecipients(text: string): { addresses: string[]; rejected: string[] } {
  const entries = text
    .normalize('NFKC')
    .replace(/"[^"]*"(?=\s*<)/g, '')
    // "Rossi, Anna <anna@example.com>" is one person.
    .replace(/(^|[,;\n])[^@,;.<>\n]+,(?=[^@,;<>\n]+<)/g, '$1')
    .split(SEPARATORS)
    .map((entry) => entry.trim())
    .filter(Boolean);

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
