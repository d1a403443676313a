import { existsSync } from 'node:fs';
import { OLDEST_APP_VERSION } from '@glassine/core/version';
import * as z from 'zod';
import { identityEnvironment } from './adapters/identity/environment';
import { objectsEnvironment } from './adapters/objects/environment';
import { pushEnvironment } from './adapters/push/environment';
import { receiptsEnvironment } from './adapters/signatures/receiptSigner';
import { storesEnvironment } from './adapters/stores/environment';
import type { Settings } from './context';
import { operatorEnvironment } from './site/legal/operator';

const needed = (what: string): { error: string } => ({ error: `set it to ${what}` });

const ownEnvironment = z.object({
  DATABASE_URL: z.string(needed('the address of a PostgreSQL database, postgres://…')),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, ...needed('the address that people open, https://…') })
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'Glassine needs a host of its own, with no path after it')
    .transform((url) => new URL(url).origin),
  SERVER_SECRET: z.string(needed('32 or more random characters')).min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...needed('a mail server, smtps://user:password@host') }),
  MAIL_FROM: z.string(needed('the sender of codes, Glassine <hello@example.com>')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(needed('a port number')).int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.coerce
    .number(needed('the number of proxies in front'))
    .int()
    .min(0)
    .default(0),
  ANDROID_CERT_SHA256: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const environment = ownEnvironment
  .and(objectsEnvironment)
  .and(pushEnvironment)
  .and(receiptsEnvironment)
  .and(identityEnvironment)
  .and(operatorEnvironment)
  .and(storesEnvironment);

export type Config = z.infer<typeof environment>;

export class ConfigError extends Error {}

/** Names everything that is wrong at once. An empty setting counts as unset. */
export function parseConfig(variables: NodeJS.ProcessEnv): Config {
  const set = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environment.safeParse(Object.fromEntries(set));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new ConfigError(['Glassine cannot start. See .env.example.', ...problems].join('\n'));
}

/** Reads the environment and `.env`, and ends the process if they will not do. */
export function loadConfig(): Config {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Ends the process over a setting that read well but does not work. */
export function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    console.error(`Glassine cannot start. Check ${setting}: ${message || code}`);
    process.exit(1);
  };
}

export function settingsFrom(config: Config): Settings {
  return {
    publicUrl: config.PUBLIC_URL,
    secret: config.SERVER_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
    oldestAppVersion: OLDEST_APP_VERSION,
  };
}
