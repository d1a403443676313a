import { mkdir } from 'node:fs/promises';
import { forwardToMetro, startMetro, watchPortal } from './run/bundlers';
import { ensureDevDatabase, PostgresUnreachable } from './run/databases';
import { buildDevServer } from './run/devServer';
import { repoPath } from './run/environment';
import { freePort } from './run/ports';
import { isSeeded, seedDemo } from './seed/seed';

const port = Number(process.env.PORT || 4000);
const url = `http://localhost:${port}`;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

// Exiting, unlike dying of the signal, also ends Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

// The demo studio and the stand-ins must never reach a real service's database and jobs.
if (process.env.SERVER_SECRET) {
  fail('SERVER_SECRET is set, so these settings are production’s. Run this without them.');
}

await ensureDevDatabase().catch((error: unknown) => {
  if (error instanceof PostgresUnreachable) fail(error.message);
  throw error;
});
if ((await freePort(port)) !== port) fail(`Port ${port} is in use. Free it, or set PORT.`);

console.log('Starting Glassine. The first start bundles the app and draws the demo studio.');
const metro = await startMetro(port);
await mkdir(repoPath('portal/dist'), { recursive: true });
await watchPortal();

// The seed's own codes and pushes would bury the addresses.
let ready = false;
const server = await buildDevServer(url, (text) => ready && console.log(text));
forwardToMetro(server.app, metro);
await server.app.listen({ host: process.env.HOST || 'localhost', port });
await Promise.all([metro.warm(), (await isSeeded(server)) ? null : seedDemo(server)]);
ready = true;

console.log(`
Glassine is ready.

  App     ${url}  (choose “Open the demo studio”)
  Mail    ${url}/dev/mail
  Metro   ${metro.url}  (for a phone's development build)

Ctrl-C ends everything.`);
