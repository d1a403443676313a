import { format } from 'node:util';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { forkServer, transport } from '../jest/realServer';
import { testServices } from '../jest/services';
import { App } from './App';
import { createLinking } from './navigation/linking';

const screensOf = ({ screens }: any): string[] =>
  Object.entries<any>(screens).flatMap(([name, entry]) =>
    entry.screens ? screensOf(entry) : name,
  );

let tour: any;
beforeAll(async () => (tour = await forkServer('tourProcess.ts')));
afterAll(() => tour.stop());

test('the tour stops at every screen', () => {
  const { config } = createLinking(tour.serverUrl);
  const visited = tour.stops.map(
    ([address]: string[]) => findFocusedRoute(getStateFromPath(address!, config)!)?.name,
  );
  expect(new Set(visited)).toEqual(new Set(screensOf(config)));
});

test('every screen opens from a link and shows what the server holds', async () => {
  const { serverUrl, keyStore, stops } = tour;
  const listeners = new Set<(event: { url: string }) => void>();
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as any;
  });
  const faults = new Set<string>();
  jest.spyOn(console, 'error').mockImplementation((...parts) => faults.add(format(...parts)));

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
