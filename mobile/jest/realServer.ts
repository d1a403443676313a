import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Transport } from '@glassine/core/api/transport/client';
import { bytesToText } from '@glassine/core/bytes';
import { memoryKeyStore } from '../../dev/standIns/memoryDevice';

async function bytes({ url, method, headers, body }: any) {
  const [reply] = await once(request(url, { method, headers, agent: false }).end(body), 'response');
  return { status: reply.statusCode, body: new Uint8Array(await buffer(reply)) };
}

export const transport: Transport = {
  bytes,
  text: (sent) => bytes(sent).then((reply) => ({ ...reply, body: bytesToText(reply.body) })),
};

/** Stands in for core's, since axios has no way to the network under these presets. */
export const bufferTransfer = ({ pieces, ...sent }: any) =>
  transport.text({ ...sent, method: 'PUT', body: Buffer.concat(pieces) });

/** Runs a file of `dev/testing` that calls `serveToJest`. `keyStore` is signed in to its account. */
export async function forkServer(file: string) {
  // A real server answers when it likes, so React must expect updates outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const child = fork(path.join(__dirname, '../../dev/testing', file), {
    execArgv: ['--import', 'tsx'],
  });
  const { session, secret, ...plan } = await new Promise<any>((resolve, reject) => {
    child.on('message', resolve).on('exit', () => reject(new Error('The server did not start')));
  });
  const keyStore = memoryKeyStore(['faceId']);
  await keyStore.saveSession(session);
  await keyStore.save(session, new Uint8Array(secret), 'faceId');
  return {
    ...plan,
    keyStore,
    async report(about = '') {
      child.send(about);
      return (await once(child, 'message'))[0];
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
