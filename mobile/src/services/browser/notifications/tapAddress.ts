/** How the service worker hands a tapped push to a window that it has to open first. */
export const TAP_FRAGMENT = '#push=';
