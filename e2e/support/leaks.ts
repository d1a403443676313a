import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';

const received = new WeakMap<TestServer, Buffer[][]>();

/** Keeps every byte that reaches the server: addresses, headers and bodies. */
export function recordRequests(server: TestServer) {
  const connections: Buffer[][] = [];
  received.set(server, connections);
  server.app.server.on('connection', (socket) => {
    const chunks: Buffer[] = [];
    connections.push(chunks);
    socket.on('data', (chunk) => chunks.push(chunk));
  });
}

async function dumpDatabase({ pool }: TestServer) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(`select to_jsonb(t)::text as line from ${name} t`);
    lines.push(...rows.map(({ line }) => line));
  }
  return Buffer.from(lines.join('\n'));
}

/** The ways in which a secret could be written down without being encrypted. */
function spellings(secret: string | Uint8Array) {
  const bytes = Buffer.from(secret as Uint8Array);
  const aligned = [0, 1, 2]
    .map((skip) => bytes.subarray(skip, bytes.length - ((bytes.length - skip) % 3)))
    // Shorter ones would turn up in random bytes by chance.
    .filter((piece) => piece.length >= 6);
  const texts = [
    bytes.toString('hex'),
    ...aligned.flatMap((piece) => [piece.toString('base64'), piece.toString('base64url')]),
    ...(typeof secret === 'string'
      ? [encodeURIComponent(secret), JSON.stringify(secret).slice(1, -1)]
      : []),
  ];
  return [bytes, ...texts.map((text) => Buffer.from(text))];
}

/** Where an operator could read each secret. Plant ones of eight bytes or more. */
export async function findLeaks(server: TestServer, secrets: (string | Uint8Array)[]) {
  const places = {
    database: [await dumpDatabase(server)],
    objects: [...server.objects.held].flatMap(([key, bytes]) => [Buffer.from(key), bytes]),
    logs: [Buffer.from(server.logLines.join(''))],
    mail: [Buffer.from(JSON.stringify(server.mail.received))],
    requests: (received.get(server) ?? []).map((chunks) => Buffer.concat(chunks)),
  };
  return secrets.flatMap((secret) => {
    const needles = spellings(secret);
    return Object.entries(places)
      .filter(([, blobs]) => blobs.some((blob) => needles.some((needle) => blob.includes(needle))))
      .map(([place]) => ({ place, secret }));
  });
}

export async function expectNoLeak(server: TestServer, secrets: (string | Uint8Array)[]) {
  expect(await findLeaks(server, secrets)).toEqual([]);
}

/** Runs in the page, and gives every name and value in the site's storage, as bytes. */
async function dumpBrowser() {
  const pieces: number[][] = [];
  async function add(value: unknown) {
    if (value instanceof Blob) return add(await value.arrayBuffer());
    if (ArrayBuffer.isView(value)) return add(value.buffer);
    if (value instanceof ArrayBuffer) return pieces.push([...new Uint8Array(value)]);
    if (typeof value !== 'object' || !value) return add(new TextEncoder().encode(String(value)));
    for (const part of Object.entries(value).flat()) await add(part);
  }
  const resultOf = (request: IDBRequest) =>
    new Promise<any>((resolve) =>
      request.addEventListener('success', () => resolve(request.result)),
    );

  await add([localStorage, sessionStorage, document.cookie, history.state]);
  for (const { name = '' } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const table of database.objectStoreNames) {
      const store = database.transaction(table).objectStore(table);
      await add(await Promise.all([resultOf(store.getAllKeys()), resultOf(store.getAll())]));
    }
    database.close();
  }
  return pieces;
}

export async function expectNoLeakOnDevice(page: Page, secrets: string[]) {
  const control = 'planted in the clear';
  await page.evaluate((text) => sessionStorage.setItem('control', text), control);
  const blobs = (await page.evaluate(dumpBrowser)).map((bytes) => Buffer.from(bytes));
  const found = [control, ...secrets].filter((secret) =>
    spellings(secret).some((needle) => blobs.some((blob) => blob.includes(needle))),
  );
  expect(found).toEqual([control]);
}
