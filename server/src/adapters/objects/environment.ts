import path from 'node:path';
import * as z from 'zod';
import { serverPath } from '../../paths';
import { createDiskObjects } from './diskObjects';
import type { ObjectStore } from './objectStore';

const S3_SETTINGS = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

export const STORE_SETTINGS = 'OBJECTS_DIR or the S3_ settings';

const FOLDER_NEEDED =
  'set it to the full path of a folder outside the checkout, which an upgrade moves away';

const isOutsideCheckout = (folder: string): boolean =>
  path.isAbsolute(folder) &&
  !(path.resolve(folder) + path.sep).startsWith(serverPath('..') + path.sep);

export const objectsEnvironment = z
  .object({
    OBJECTS_DIR: z.string().default(''),
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: 'set it to the store’s address, https://…' })
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_BUCKET: z.string().default(''),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
  })
  .superRefine((settings, context) => {
    const missing = S3_SETTINGS.filter((name) => !settings[name]);
    if (missing.length === S3_SETTINGS.length) {
      if (isOutsideCheckout(settings.OBJECTS_DIR)) return;
      return context.addIssue({ code: 'custom', path: ['OBJECTS_DIR'], message: FOLDER_NEEDED });
    }
    for (const name of missing) {
      const message = 'set it, or unset the other S3_ settings to keep objects in OBJECTS_DIR';
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export async function openObjects(
  config: z.infer<typeof objectsEnvironment>,
): Promise<ObjectStore> {
  if (!config.S3_ENDPOINT) return createDiskObjects(config.OBJECTS_DIR);
  // The SDK is large, and a server on a disk has no use for it.
  const { createS3Objects } = await import('./s3Objects');
  return createS3Objects({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}
