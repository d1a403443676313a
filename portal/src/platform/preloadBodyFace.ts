import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

// The link is idle while the rest of the script runs. Any sooner, the font would hold the script up.
const hint = { rel: 'preload', as: 'font', crossOrigin: 'anonymous', href: interUrl };
if (!location.search.includes('N')) document.head.append(Object.assign(document.createElement('link'), hint));
