// The operator's commands. Each is a script in the root's package.json.
import { email as emailRule } from '@glassine/core/api/contracts/fields';
import { openObjects, STORE_SETTINGS } from './adapters/objects/environment';
import { blame, loadConfig } from './config';
import { createDatabase, openPool } from './db/database';
import { setGrantedPro } from './plan/grantPro';
import { tieStore } from './storage/ownStore';
import { checkStorage } from './uploads/checkStorage';

const config = loadConfig();
const pool = openPool(config.DATABASE_URL);
const db = createDatabase(pool);

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

async function reportOnStorage(option: string | undefined): Promise<void> {
  if (option && option !== '--quick') fail('The only option is --quick.');
  const store = await openObjects(config);
  const { files, objects, differences } = await checkStorage(db, store, {
    isQuick: Boolean(option),
  });
  for (const difference of differences) console.log(difference);
  console.log(`Files: ${files}. Objects: ${objects}. Differences: ${differences.length}.`);
  process.exitCode = differences.length > 0 ? 1 : 0;
}

async function adoptStore(): Promise<void> {
  const store = await openObjects(config);
  await tieStore(db, store, { adoptsStranger: true }).catch(blame(STORE_SETTINGS));
  console.log(
    'The store now belongs to this database. `npm run check-storage` lists what it lacks.',
  );
}

async function changeGrant(address: string | undefined, isGranted: boolean): Promise<void> {
  const email = emailRule.safeParse(address).data ?? fail('Give the account’s email address.');
  const plan = await setGrantedPro(db, email, isGranted, Date.now());
  if (!plan) fail(`${email} has no account. Sign in with it first.`);
  const why = plan === 'pro' && !isGranted ? ', through its own subscription' : '';
  console.log(`${email} is on ${plan === 'pro' ? 'Pro' : 'Free'}${why}.`);
}

const COMMANDS: Record<string, (argument: string | undefined) => unknown> = {
  // Loading them was the check. It touches neither the database nor the store.
  'check-settings': () => console.log('The settings are complete.'),
  'check-storage': reportOnStorage,
  'adopt-store': adoptStore,
  'grant-pro': (address) => changeGrant(address, true),
  'revoke-pro': (address) => changeGrant(address, false),
};

const [name = '', argument] = process.argv.slice(2);
const command = COMMANDS[name] ?? fail(`The commands are ${Object.keys(COMMANDS).join(', ')}.`);
await command(argument);
await pool.end();
