const MOST_CHARACTERS = 40;
const ENDING_CHARACTERS = 12;

export function cutShort(name: string, most: number): string {
  const characters = [...name];
  return characters.length > most ? `${characters.slice(0, most).join('')}…` : name;
}

/** A name that fits in a button or a toast. Its end stays, since that tells one frame from the next. */
export function shortened(name: string): string {
  const characters = [...name];
  const ending = characters.splice(-ENDING_CHARACTERS).join('');
  return cutShort(characters.join(''), MOST_CHARACTERS - ENDING_CHARACTERS) + ending;
}

/** For words that name one item, and count several. */
export const countAndName = (
  items: readonly { name: string }[],
): { count: number; name: string } => ({
  count: items.length,
  name: shortened(items[0]?.name ?? ''),
});
