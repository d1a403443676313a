/** For a name that opens a sentence, since a sender without one is "your photographer". */
export const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);
