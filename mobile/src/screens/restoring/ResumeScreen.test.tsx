import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { forkServer, transport } from '../../../jest/realServer';
import { testServices } from '../../../jest/services';
import { App } from '../../App';

let server: any;
beforeAll(async () => (server = await forkServer('restoringProcess.ts')));
afterAll(() => server.stop());

test('after a restore the phone replays its journal, and its owner resumes what they choose', async () => {
  const { serverUrl, keyStore } = server;
  const services = testServices({ serverUrl, transport, keyStore });
  render(<App services={services} />);
  await waitFor(async () => expect(await services.storage.keys('vault/journal')).toHaveLength(1));
  await waitFor(async () =>
    expect(await services.storage.keys('vault/library')).toContainEqual(
      expect.stringMatching(/manifest/),
    ),
  );
  screen.unmount();
  expect(await server.report()).toEqual({
    links: ['link_paused', 'link_paused'],
    pausedMembers: 1,
  });

  render(<App services={services} />);
  await screen.findByText(/^.?1 file.*DSC_1-Edit\.jpg/);
  fireEvent.press(screen.getByText('Dismiss'));
  await waitFor(() => expect(screen.queryByText(/^Missing since/)).toBeNull());

  fireEvent.press(await screen.findByText('Your links and team are paused'));
  await screen.findByText(/^A photo in .*Dolomites campaign.* lost its latest version$/);
  fireEvent.press(screen.getByRole('checkbox', { name: /Dolomites campaign/, checked: false }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Jonas Weber/, checked: true }));
  fireEvent.press(await screen.findByText('Resume 1 of 2'));
  await screen.findByText('Resume 0 of 1');
  expect(await server.report()).toEqual({ links: ['works', 'link_revoked'], pausedMembers: 1 });
});
