import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  build: {
    target: ['chrome111', 'firefox121', 'safari16.4'],
    // Inlined font subsets would be sent to everyone, whatever script they read.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    rolldownOptions: { input: ['index.html', 'pdf.html'] },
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
