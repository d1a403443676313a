const urls = import.meta.glob<string>(
  '../../../node_modules/pdfjs-dist/{cmaps,standard_fonts,wasm}/*.{bcmap,pfb,ttf,wasm}',
  { query: '?url', import: 'default', eager: true, exhaustive: true },
);

/** Where the build put each of pdf.js's data files, by file name. */
export const dataUrls = new Map(
  Object.entries(urls).map(([path, url]) => [path.slice(path.lastIndexOf('/') + 1), url]),
);
