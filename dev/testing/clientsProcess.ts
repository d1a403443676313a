import { arriveAs } from './activity';
import { publishShoot } from './activityShoot';
import { rowsOf } from './rows';
import { serveToJest } from './serveToJest';

await serveToJest(async (server) => {
  const { open, url, photos } = await publishShoot(server);
  await (await arriveAs(server, url, 'Ana')).select(photos);
  return {
    account: open.account,
    report: async () => ({
      clients: await rowsOf(open, 'clients'),
      dismissals: await rowsOf(open, 'dismissals'),
    }),
  };
});
