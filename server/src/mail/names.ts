const WAYS_TO_GET_IN_TOUCH = /[\p{L}\p{N}][.。]\p{L}{2}|:\/|@|(?:\p{N}[^\p{L}\p{N}]*){6}/u;

/** Anyone can call themselves anything, so a name with a link or a number to ring is not mailed. */
export const isFitForMail = (name: string): boolean =>
  name !== '' && !WAYS_TO_GET_IN_TOUCH.test(name.normalize('NFKC').replace(/\p{Cf}/gu, ''));

export const nameInMail = (person: { displayName: string; email: string }): string =>
  isFitForMail(person.displayName) ? person.displayName : person.email;
