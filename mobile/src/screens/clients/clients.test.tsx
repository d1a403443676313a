import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { forkServer, transport } from '../../../jest/realServer';
import { chooseFromMenu } from '../../../jest/renderWithApp';
import { testServices } from '../../../jest/services';
import { press, type } from '../../../jest/sharing';
import { App } from '../../App';

let studio: any;
beforeAll(async () => (studio = await forkServer('clientsProcess.ts')));
afterAll(() => studio.stop());

test('a need is dismissed, and a client is made, called, given a gallery and archived', async () => {
  const { serverUrl, keyStore } = studio;
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const faults = jest.spyOn(console, 'error');
  render(<App services={testServices({ serverUrl, transport, keyStore })} />);
  await screen.findByText('3 photos chosen by Ana');
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText('Needs you')).toBeNull());

  await press(/^Clients/, 'tab');
  await press('New client');
  await type('Client’s name', 'Ana & Ben');
  await type('Name', 'Ana');
  await type('Phone', '+44 (0)20 7946 0018');
  await press('Add client');
  await press('Call Ana');
  expect(dial).toHaveBeenCalledWith('tel:+442079460018');

  await chooseFromMenu('Choose what is theirs');
  fireEvent.press(await screen.findByRole('checkbox'));
  await press('Save');
  await screen.findByText('Ana sent a selection');

  await chooseFromMenu('Archive');
  await press('Archive');
  await screen.findByText(/^Archived on/);
  expect(await studio.report()).toMatchObject({
    clients: [{ name: 'Ana & Ben', archivedWithIds: [expect.any(String)] }],
    dismissals: [{ upTo: expect.any(Number) }],
  });
  expect(faults).not.toHaveBeenCalled();
});
