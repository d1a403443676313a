import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, type ClientHttp2Session } from 'node:http2';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { followOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { putPart } from '@glassine/core/api/contracts/uploads';
import type { Api } from '@glassine/core/api/transport/client';
import { PART_BYTES, PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import { openSigning, sign } from '@glassine/core/signatures/signerVisit';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { expect } from '@playwright/test';
import { query } from '../../dev/run/databases';
import { publishShoot } from '../../dev/testing/activityShoot';
import { visit } from '../../dev/testing/sharing';
import { readText } from '../../dev/testing/sharingStudio';
import { fillIn, requestSignatures } from '../../dev/testing/signatures';
import { outgoingFile } from '../../dev/testing/uploads';
import { test } from './fixtures';

const GUESTS = 400;
/** Another of loopback's addresses, so that it can be told from nginx's own. */
const VENUE = '127.0.0.2';

async function send(session: ClientHttp2Session, { method = 'GET', url, headers, body }) {
  const { pathname, search } = new URL(url);
  const forged = { 'x-forwarded-for': '203.0.113.9' };
  const stream = session.request({
    ':method': method,
    ':path': pathname + search,
    ...forged,
    ...headers,
  });
  const [reply] = await once(method === 'GET' ? stream : stream.end(body), 'response');
  return { status: reply[':status'], stream };
}

/** The same caller, on a connection to nginx. */
function through(session: ClientHttp2Session, api: Api) {
  async function bytes(request) {
    const { status, stream } = await send(session, request);
    return { status, body: await buffer(stream) };
  }
  const text = (request) =>
    bytes(request).then((reply) => ({ ...reply, body: String(reply.body) }));
  return api.with({ transport: { bytes, text } });
}

test('the nginx example holds a wedding on one worker, and passes on each caller’s address', async ({
  deploy,
  nginxFor,
}) => {
  const deployment = await deploy();
  const [direct, behind] = await Promise.all([
    deployment.startServer(),
    deployment.startServer({
      variables: { PUBLIC_URL: 'https://photos.example.com', TRUSTED_PROXIES: '1' },
    }),
  ]);
  const nginx = await nginxFor(deployment.folder, behind.port);
  const sessions: ClientHttp2Session[] = [];
  function arrive() {
    const options = { ca: nginx.certificate, servername: 'localhost', localAddress: VENUE };
    sessions.unshift(connect(`https://127.0.0.1:${nginx.port}`, options));
    return sessions[0];
  }
  const { open, url } = await publishShoot(direct, 1);

  await test.step('each guest keeps a live stream open, and loads a picture', async () => {
    async function attend() {
      const [link, session] = [await visit(direct, url), arrive()];
      const live = await send(session, {
        url: link.api.url(followOwnPicks, {}),
        headers: link.api.headers(),
      });
      await once(live.stream, 'data');
      const guest = { ...link, api: through(session, link.api) };
      return { ...live, seen: await readText(guest, link.listing.items[0], 'thumbnail') };
    }
    const guests = await Readable.from(Array(GUESTS).keys())
      .map(attend, { concurrency: 20 })
      .toArray();
    const states = guests.map(
      ({ status, stream, seen }) => `${status}, ${stream.closed ? 'cut' : 'live'}, ${seen}`,
    );
    expect(new Set(states)).toEqual(new Set(['200, live, thumbnail of DSC_1.jpg']));
  });

  await test.step('a whole part gets through meanwhile', async () => {
    const { api } = open.account;
    const film = outgoingFile('film.mov', 2 * PART_PLAIN_BYTES);
    await libraryTarget(open, bufferTransfer).start(film);
    const { stream } = await send(arrive(), {
      method: 'PUT',
      url: api.url(putPart, { params: { id: film.id, n: 1 } }),
      headers: {
        ...api.headers(),
        'content-type': 'application/octet-stream',
        'content-length': PART_BYTES,
      },
      body: randomBytes(PART_BYTES),
    });
    expect(JSON.parse(String(await buffer(stream)))).toMatchObject({ uploadedParts: 1 });
  });

  await test.step('a receipt names the signer’s address, not the proxy’s or one that they claim', async () => {
    const { urls, emails } = await requestSignatures(open);
    const link = await visit(direct, urls[0], { email: emails[0] });
    const signing = await openSigning({ ...link, api: through(arrive(), link.api) });
    await sign(signing, await fillIn(signing.fields, 'Mia Model'));
    const { rows } = await query(
      deployment.databaseUrl,
      'select receipt from signature_submissions',
    );
    expect(JSON.parse(rows[0].receipt.statement).ipAddress).toBe(VENUE);
  });

  expect(nginx.errorLog()).toBe('');
  // nginx’s idle connections must not hold up a shutdown.
  expect(await behind.stop()).toBe(0);
  for (const session of sessions) session.destroy();
});

test('a server refuses to work with more or fewer proxies than it was told of', async ({
  deploy,
  nginxFor,
  request,
}) => {
  const deployment = await deploy();
  for (const TRUSTED_PROXIES of ['0', '2']) {
    const server = await deployment.startServer({ variables: { TRUSTED_PROXIES } });
    const nginx = await nginxFor(deployment.folder, server.port, { tls: false });
    const reply = await request.get(`http://127.0.0.1:${nginx.port}/`);
    expect([reply.status(), (await reply.json()).message]).toEqual([
      503,
      expect.stringContaining(`TRUSTED_PROXIES is ${TRUSTED_PROXIES}`),
    ]);
    await nginx.stop();
  }
});
