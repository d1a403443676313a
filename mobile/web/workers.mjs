import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const source = path.resolve(import.meta.dirname, '../src');

const options = {
  bundle: true,
  minify: true,
  target: 'es2022',
  // Libraries compiled by Emscripten name these for when they run in Node.
  external: ['fs', 'path', 'crypto', 'node:*'],
};

/** Bundles each `<name>.worker.ts` to `workers/<name>.js`. */
export async function buildWorkers(folder) {
  const files = await readdir(source, { recursive: true });
  const entryPoints = files
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => ({ in: path.join(source, file), out: path.basename(file, '.worker.ts') }));
  await build({
    ...options,
    entryPoints,
    format: 'esm',
    splitting: true,
    outdir: path.join(folder, 'workers'),
  });
  // The JPEG XL decoder fetches one of these from beside its script.
  for (const name of ['jxl_dec.wasm', 'jxl_dec_simd.wasm']) {
    const built = new URL(import.meta.resolve(`@jsquash/jxl/codec/dec/${name}`));
    await cp(built, path.join(folder, 'workers', name));
  }
}

/** `shell` names the files that the worker keeps for an offline start. */
export async function buildServiceWorker(folder, shell) {
  await build({
    ...options,
    entryPoints: [path.join(source, 'serviceWorker/main.ts')],
    outfile: path.join(folder, 'sw.js'),
    define: { SHELL: JSON.stringify(shell) },
  });
}
