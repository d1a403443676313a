import { defineConfig, type Plugin } from 'vite';

const BASE = '/portal/';
const HEAD_START = 'headStart';

/** A module otherwise runs only once everything that the page imports has arrived. */
const runHeadStartFirst: Plugin = {
  name: 'run-head-start-first',
  transformIndexHtml(_html, { path, bundle = {} }) {
    if (path !== '/index.html') return [];
    const chunk = Object.values(bundle).find(({ name }) => name === HEAD_START);
    if (!chunk) throw new Error(`The build has no ${HEAD_START} chunk`);
    const attrs = { type: 'module', async: true, crossorigin: true, src: BASE + chunk.fileName };
    return [{ tag: 'script', attrs, injectTo: 'head-prepend' }];
  },
};

export default defineConfig({
  base: BASE,
  plugins: [runHeadStartFirst],
  build: {
    target: ['chrome111', 'firefox121', 'safari16.4'],
    // Inlined font subsets would be sent to everyone, whatever script they read.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'pdf.html'],
      // Each icon then travels with the page that draws it, and not all with the first.
      optimization: { inlineConst: { mode: 'all' } },
      output: { codeSplitting: { groups: [{ name: HEAD_START, test: /link.headStart\.ts$/ }] } },
    },
  },
  worker: {
    format: 'es',
    rolldownOptions: {
      output: {
        // A service worker is known by its address, which must outlive each release.
        entryFileNames: ({ name }) =>
          name === 'serviceWorker' ? 'worker.js' : 'assets/[name]-[hash].js',
      },
    },
  },
});
