const MOST_CHARACTERS = 40;

/** A name that fits in a button or a toast. */
export function shortened(name: string, most = MOST_CHARACTERS): string {
  const characters = [...name];
  return characters.length > most ? `${characters.slice(0, most).join('')}…` : name;
}
