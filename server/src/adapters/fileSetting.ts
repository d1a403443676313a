import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod';

/** A setting that names a key file, read as that file's text. */
export const fileSetting = z
  .string()
  .refine(existsSync, { error: 'there is no such file', abort: true })
  .transform((file) => readFileSync(file, 'utf8'));
