import { once } from 'node:events';
import type { Account } from '@glassine/core/accounts/account';
import { tokenOf } from './accounts';
import { startTestServer, type TestServer } from './server';

interface Plan {
  account: Account;
  /** Answers each message from the test. */
  report?(about: string): Promise<unknown>;
}

/** For a process forked by Jest, which cannot load the server itself. It ends when its parent lets go. */
export async function serveToJest(prepare: (server: TestServer) => Promise<Plan>): Promise<void> {
  const released = once(process, 'disconnect');
  const server = await startTestServer();
  try {
    const { account, report, ...rest } = await prepare(server);
    const { userId, email, keys } = account;
    process.on(
      'message',
      (about: string) => void report?.(about).then((answer) => process.send?.(answer)),
    );
    process.send?.({
      ...rest,
      serverUrl: server.url,
      session: { token: tokenOf(account), userId, email },
      secret: [...keys.secret],
    });
    await released;
  } finally {
    await server.close();
  }
}
