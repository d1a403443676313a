import { X509Certificate } from 'node:crypto';
import { systemClock } from '@glassine/core/clock';
import { parseJson } from '@glassine/core/json';
import { createRemoteJWKSet } from 'jose';
import * as z from 'zod';
import { fileSetting } from '../fileSetting';
import { createAccessTokens, serviceAccount } from '../google/serviceAccount';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';
import type { Stores } from './store';

export const storesEnvironment = z.object({
  APP_STORE_ROOT_FILE: fileSetting
    .pipe(z.string().includes('BEGIN CERTIFICATE', 'it must hold Apple Root CA - G3 as PEM'))
    .optional(),
  APP_STORE_SANDBOX: z.stringbool().default(false),
  PLAY_ACCOUNT_FILE: fileSetting.transform(parseJson).pipe(serviceAccount).optional(),
});

type StoresConfig = z.infer<typeof storesEnvironment> & { APP_ID: string; PUBLIC_URL: string };

/** A store that is not set up is left out, and its purchases are refused. */
export function openStores(config: StoresConfig): Stores {
  const stores: Stores = {};
  if (config.APP_STORE_ROOT_FILE) {
    stores.apple = createAppStore({
      root: new X509Certificate(config.APP_STORE_ROOT_FILE),
      bundleId: config.APP_ID,
      trustSandbox: config.APP_STORE_SANDBOX,
    });
  }
  if (config.PLAY_ACCOUNT_FILE) {
    stores.google = createPlayStore({
      apiUrl: 'https://androidpublisher.googleapis.com',
      packageName: config.APP_ID,
      accessToken: createAccessTokens(
        config.PLAY_ACCOUNT_FILE,
        'https://www.googleapis.com/auth/androidpublisher',
      ),
      notifier: {
        email: config.PLAY_ACCOUNT_FILE.client_email,
        audience: `${config.PUBLIC_URL}/stores/google/notifications`,
        keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      },
      clock: systemClock,
    });
  }
  return stores;
}
