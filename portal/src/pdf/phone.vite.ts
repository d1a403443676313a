import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Everything is inside the page, so it needs no network and is allowed none. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' data: blob:",
  "style-src 'unsafe-inline'",
  'connect-src data:',
  'font-src data:',
  'img-src data: blob:',
].join('; ');

const asOnePage: Plugin = {
  name: 'as-one-page',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const tags = Object.entries(bundle).map(([name, file]) => {
      delete bundle[name];
      return file.type === 'chunk'
        ? `<script>${file.code.replace(/<(?=\/script|!--)/gi, '\\x3C')}</script>`
        : `<style>${String(file.source)}</style>`;
    });
    const source = [
      '<!doctype html><html lang="en-GB"><meta charset="utf-8">',
      `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
      '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
      `<body>${tags.join('')}</body></html>`,
    ].join('');
    this.emitFile({ type: 'asset', fileName: 'pdf.html', source });
  },
};

/** Builds the PDF frame, with pdf.js and its fonts, as one file for the phone app to bundle. */
export default defineConfig({
  root: here('../..'),
  publicDir: false,
  logLevel: 'error',
  plugins: [asOnePage],
  build: {
    outDir: here('../../../mobile/generated'),
    emptyOutDir: true,
    reportCompressedSize: false,
    lib: { entry: here('frame/main.tsx'), formats: ['iife'], name: 'pdfFrame' },
  },
});
