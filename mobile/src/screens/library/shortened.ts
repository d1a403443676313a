const MOST_CHARACTERS = 40;

/** A name that fits in a button or a toast. */
export function shortened(name: string): string {
  const characters = [...name];
  return characters.length > MOST_CHARACTERS
    ? `${characters.slice(0, MOST_CHARACTERS).join('')}…`
    : name;
}
