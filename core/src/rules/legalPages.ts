/** The public pages that the stores ask for. Each is at the root of the server, under its name. */
export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account'] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];
