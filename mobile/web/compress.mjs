// Writes the Brotli and gzip copies that the server sends in place of an export's text files.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const EXPORT = 'dist/web';

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const exported = await readdir(EXPORT, { recursive: true });
const compressible = exported.filter((file) => /\.(m?js|css|html|svg|ttf|wasm)$/.test(file));
await Promise.all(compressible.map((file) => compress(path.join(EXPORT, file))));
