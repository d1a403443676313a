import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { format } from 'node:util';
import type { HttpRequest, Transport } from '@glassine/core/api/transport/client';
import { bytesToText } from '@glassine/core/bytes';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { memoryKeyStore } from '../../dev/standIns/memoryDevice';
import { testServices } from '../jest/services';
import { App } from './App';
import { createLinking } from './navigation/linking';

async function bytes({ url, method, headers, body }: HttpRequest) {
  const [reply] = await once(request(url, { method, headers, agent: false }).end(body), 'response');
  return { status: reply.statusCode, body: new Uint8Array(await buffer(reply)) };
}

const transport: Transport = {
  bytes,
  text: (sent) => bytes(sent).then((reply) => ({ ...reply, body: bytesToText(reply.body) })),
};

const screensOf = ({ screens }: any): string[] =>
  Object.entries<any>(screens).flatMap(([name, entry]) =>
    entry.screens ? screensOf(entry) : name,
  );

let server: ChildProcess;
let tour: any;

beforeAll(async () => {
  const entry = path.join(__dirname, '../../dev/testing/tourProcess.ts');
  server = fork(entry, { execArgv: ['--import', 'tsx'] });
  tour = await new Promise((resolve, reject) => {
    server.on('message', resolve).on('exit', () => reject(new Error('The server did not start')));
  });
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

test('the tour stops at every screen', () => {
  const { config } = createLinking(tour.serverUrl);
  const visited = tour.stops.map(
    ([address]: string[]) => findFocusedRoute(getStateFromPath(address!, config)!)?.name,
  );
  expect(new Set(visited)).toEqual(new Set(screensOf(config)));
});

test('every screen opens from a link and shows what the server holds', async () => {
  const { serverUrl, session, secret, stops } = tour;
  const keyStore = memoryKeyStore(['faceId']);
  await keyStore.saveSession(session);
  await keyStore.save(session, new Uint8Array(secret), 'faceId');
  const listeners = new Set<(event: { url: string }) => void>();
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as any;
  });
  const faults = new Set<string>();
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    // A real server answers when it likes, which is not always within `act`.
    if (!String(parts[0]).includes('act(...)')) faults.add(format(...parts));
  });

  render(<App services={testServices({ serverUrl, transport, keyStore })} />);
  await screen.findByText('Recent photos');
  for (const [address, shows] of stops) {
    await act(async () => listeners.forEach((open) => open({ url: serverUrl + address })));
    await screen
      .findAllByText(shows, { exact: false })
      .catch(() => faults.add(`${address} does not show “${shows}”`));
  }
  expect([...faults]).toEqual([]);
}, 300_000);
