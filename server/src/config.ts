import { statSync } from 'node:fs';
import { OLDEST_APP_VERSION } from '@glassine/core/version';
import * as z from 'zod';
import { signUpList } from './accounts/signUps';
import { identityEnvironment } from './adapters/identity/environment';
import { objectsEnvironment } from './adapters/objects/environment';
import { pushEnvironment } from './adapters/push/environment';
import { receiptsEnvironment } from './adapters/signatures/receiptSigner';
import { storesEnvironment } from './adapters/stores/environment';
import type { Settings } from './context';
import { operatorEnvironment } from './site/legal/operator';

const needed = (what: string): { error: string } => ({ error: `set it to ${what}` });

const port = z.coerce.number(needed('a port number')).int().min(0).max(65_535);
const wholeNumber = (what: string): z.ZodOptional<z.ZodCoercedNumber> =>
  z.coerce.number(needed(what)).int().min(0).optional();

const PROXIES = 'the number of proxies in front, which is 1 for nginx alone';

/** The server ends no TLS, so an https address has a proxy. Only on this machine may none be assumed. */
function statesProxies(config: { PUBLIC_URL?: unknown; TRUSTED_PROXIES?: number }): boolean {
  const url = String(config.PUBLIC_URL);
  if (config.TRUSTED_PROXIES === undefined)
    return /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(url);
  return config.TRUSTED_PROXIES !== 0 || !url.startsWith('https:');
}

/** Most providers bill for what is read from a bucket. */
const USUAL_SCRUB_DAYS = { folder: 30, bucket: 180 };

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
  PORT: port.default(4000),
  TRUSTED_PROXIES: wholeNumber(PROXIES),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SCRUB_EVERY_DAYS: wholeNumber('a number of days, or 0 for never'),
  ALLOWED_SIGN_UPS: signUpList.optional(),
  ANDROID_CERT_SHA256: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const environment = ownEnvironment
  .refine(statesProxies, { path: ['TRUSTED_PROXIES'], when: () => true, ...needed(PROXIES) })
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

function loadEnvFile(): void {
  const file = statSync('.env', { throwIfNoEntry: false });
  if (!file) return;
  // Windows has no such permissions, and reports every file as open to all.
  if (file.mode & 0o006 && process.platform !== 'win32') {
    throw new ConfigError(
      'Glassine cannot start. Anyone on this machine can read .env: run `chmod 600 .env`.',
    );
  }
  process.loadEnvFile();
}

/** Reads the environment and `.env`, and ends the process if they will not do. */
export function loadConfig(): Config {
  try {
    loadEnvFile();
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
    trustedProxies: config.TRUSTED_PROXIES ?? 0,
    allowedSignUps: config.ALLOWED_SIGN_UPS,
    scrubEveryDays:
      config.SCRUB_EVERY_DAYS ?? USUAL_SCRUB_DAYS[config.S3_ENDPOINT ? 'bucket' : 'folder'],
    oldestAppVersion: OLDEST_APP_VERSION,
  };
}
