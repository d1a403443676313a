const ENDING = '/cards';

/** The guests' link itself shows its cards, since a browser may print the page's address on them. */
export const tableCardsAddress = (guestUrl: string): string => guestUrl + ENDING;

export const asksForTableCards = (url: string): boolean => url.endsWith(ENDING);
