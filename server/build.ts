import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };
import { BUILT_PAGES } from './src/paths';

const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|wasm|webmanifest)$/;

const SMALL_FILE_BYTES = 300_000;
/** Everyone waits for this one before Welcome shows. */
const FIRST_SCRIPT = /^index-\w+\.js$/;

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // The best quality takes twenty times as long, which on the large files is a minute.
  const isWorthIt = bytes.length < SMALL_FILE_BYTES || FIRST_SCRIPT.test(path.basename(file));
  const quality = isWorthIt ? constants.BROTLI_MAX_QUALITY : 9;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function precompressFolder(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(names.map((name) => precompress(path.join(folder, name))));
}

await build({
  entryPoints: ['src/main.ts', 'src/commands.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // core is TypeScript source, so it alone is bundled in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@glassine/core'),
});
await Promise.all([BUILT_PAGES.app, BUILT_PAGES.portal].map(precompressFolder));
