export const PORTAL_ASSETS = '/portal/';

export const isPortalPage = (url: string): boolean => /^\/(s\/|verify\/?(\?|$))/.test(url);
