const lettersOf = (word: string): string[] => word.match(/[\p{L}\p{N}]\p{M}*/gu) ?? [];

function shorten(name: string, firstLetters: number): string {
  const [first = [], ...rest] = name
    .split(' ')
    .map(lettersOf)
    .filter(({ length }) => length > 0);
  const [initial = '?', ...following] = first.slice(0, firstLetters);
  const last = firstLetters === 1 ? rest.at(-1)?.[0] : undefined;
  return (initial + (last ?? '')).toUpperCase() + following.join('');
}

/** "AS" for Ana Silva. Where Ana and Adam would both be "A", they are "An" and "Ad". */
export function initialsAmong(name: string, everyone: Iterable<string>): string {
  const usual = shorten(name, 1);
  const isShared = [...everyone].some((other) => other !== name && shorten(other, 1) === usual);
  return isShared ? shorten(name, 2) : usual;
}
