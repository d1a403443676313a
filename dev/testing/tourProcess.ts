// Serves the tour to Jest, which cannot load the server itself. It ends when its parent lets go.
import { once } from 'node:events';
import { startTestServer } from './server';
import { planTour } from './tour';

const released = once(process, 'disconnect');
const server = await startTestServer();
try {
  const { account, stops } = await planTour(server);
  const { api, userId, email, keys } = account;
  const token = String(api.headers().authorization).replace('Bearer ', '');
  process.send?.({
    serverUrl: server.url,
    session: { token, userId, email },
    secret: [...keys.secret],
    stops,
  });
  await released;
} finally {
  await server.close();
}
