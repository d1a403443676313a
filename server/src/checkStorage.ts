import { openObjects } from './adapters/objects/environment';
import { loadConfig } from './config';
import { createDatabase, openPool } from './db/database';
import { checkStorage } from './uploads/checkStorage';

const config = loadConfig();
const pool = openPool(config.DATABASE_URL);
const { files, objects, differences } = await checkStorage(
  createDatabase(pool),
  await openObjects(config),
);
await pool.end();

for (const difference of differences) console.log(difference);
console.log(`Files: ${files}. Objects: ${objects}. Differences: ${differences.length}.`);
process.exitCode = differences.length > 0 ? 1 : 0;
