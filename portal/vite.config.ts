import { build, defineConfig, mergeConfig, type Plugin } from 'vite';

const BASE = '/portal/';

const shared = defineConfig({
  root: import.meta.dirname,
  base: BASE,
  build: {
    target: ['chrome111', 'firefox121', 'safari16.4'],
    // Inlined font subsets would be sent to everyone, whatever script they read.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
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

/** A module otherwise runs only once everything that the page imports has arrived. */
const runHeadStartFirst: Plugin = {
  name: 'run-head-start-first',
  transformIndexHtml(_html, { bundle = {} }) {
    const chunk = Object.values(bundle).find(
      (file) => file.type === 'chunk' && file.isEntry && file.name === 'headStart',
    );
    if (!chunk) throw new Error('The build has no head start');
    const attrs = { type: 'module', async: true, crossorigin: true, src: BASE + chunk.fileName };
    return [{ tag: 'script', attrs, injectTo: 'head-prepend' }];
  },
};

/** In one build with the pages, the app's PDF frame would split their script into several. */
const buildPdfFrameApart: Plugin = {
  name: 'build-pdf-frame-apart',
  async writeBundle() {
    const frame = { emptyOutDir: false, rolldownOptions: { input: 'pdf.html' } };
    await build(mergeConfig(shared, { configFile: false, logLevel: 'error', build: frame }));
  },
};

export default mergeConfig(
  shared,
  defineConfig({
    plugins: [runHeadStartFirst, buildPdfFrameApart],
    build: {
      rolldownOptions: {
        input: ['index.html', 'src/link/headStart.ts'],
        // Each icon then travels with the page that draws it, and not all with the first.
        optimization: { inlineConst: { mode: 'all' } },
        // The first script lists every later file, so their names are kept short.
        output: {
          chunkFileNames: 'assets/[hash].js',
          assetFileNames: ({ names: [name] }) =>
            name?.endsWith('.css') ? 'assets/[hash].css' : 'assets/[name]-[hash][extname]',
        },
      },
    },
  }),
);
