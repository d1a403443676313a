import { UnlockError } from '@glassine/core/accounts/keyStore';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { useEffect, useImperativeHandle } from 'react';
import { BackHandler } from 'react-native';
import { forkServer, transport } from '../../../../jest/realServer';
import { testServices } from '../../../../jest/services';
import { press, type } from '../../../../jest/sharing';
import { App } from '../../../App';
import { toast } from '../../../components/feedback/toast';
import { createNetwork } from '../../../services/network';

jest.mock('@glassine/core/uploads/sending/transfer', () => ({
  bufferTransfer: require('../../../../jest/realServer').bufferTransfer,
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(() => ({ remove() {} })),
  clearInitialURL() {},
}));

let server: any;
beforeAll(async () => (server = await forkServer('inPersonProcess.ts')));
afterAll(() => server.stop());

/** The web view's side of the conversation. The page itself is tested in Chromium. */
const frame = { heard: [] as any[], say: (_message: object): void => undefined };

function PdfFrame({ ref, inert, onMessage }: any) {
  useImperativeHandle(ref, () => ({
    post: (text: string) => void (inert || frame.heard.push(JSON.parse(text))),
  }));
  useEffect(() => void (inert || (frame.say = (message) => onMessage(JSON.stringify(message)))));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A page loads once.
  useEffect(() => onMessage('{"type":"ready"}'), []);
  return null;
}

async function sign(name: string) {
  await press('Read the document');
  await screen.findByRole('button', { name: 'Back to your details' });
  const { turn, fields } = frame.heard.findLast((message) => message.type === 'view').view;
  const ink = { width: 2, height: 2, outlines: [[0, 0, 2, 0, 0, 2]] };
  const hand = { name: { text: name }, signature: ink, initials: ink };
  const filled = {
    ...hand,
    ticked: fields.map(({ id }: any) => id),
    texts: {},
    consent: true,
    utcOffsetMinutes: 0,
  };
  await act(async () => frame.say({ type: 'signed', turn, filled }));
}

test('three releases signed offline outlive kills and a lost reply, and verify', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  let report: any;
  const network = createNetwork((given) => (report = given)({ online: true, wifi: true }));
  let uploads = 0;
  const overNetwork = (send: any) => async (sent: any) => {
    if (!network.current().online) throw new Error('No signal');
    const reply = await send(sent);
    if (sent.url.endsWith('/signed-in-person') && ++uploads === 1)
      throw new Error('The reply was lost');
    return reply;
  };
  const { serverUrl, keyStore } = server;
  const services = testServices({
    serverUrl,
    keyStore,
    network,
    PdfFrame,
    transport: {
      text: overNetwork(transport.text),
      bytes: overNetwork(transport.bytes),
      isOnline: () => network.current().online,
    },
  });
  const launch = () => render(<App services={services} />);
  const kill = () => screen.unmount();

  launch();
  await waitFor(async () =>
    expect(await services.storage.keys('vault/templatePdfs/')).toHaveLength(1),
  );
  await waitFor(async () =>
    expect(await services.storage.keys('vault/rows/')).toContainEqual(
      expect.stringContaining('manifest'),
    ),
  );
  kill();
  report({ online: false, wifi: false });

  launch();
  for (const step of ['Sign in person', 'Use the template Model release', 'Hand over'])
    await press(step);
  await screen.findByRole('button', { name: 'Take back' });
  act(() => toast.info('Ana hearted a photo'));
  expect(screen.queryByText(/Ana hearted|Home/)).toBeNull();
  expect(backListeners.mock.lastCall![1]({} as never)).toBe(true);

  jest.spyOn(services.releaseStorage, 'set').mockRejectedValueOnce(new Error('The disk is full'));
  await sign('Noor Haddad');
  await waitFor(() =>
    expect(frame.heard.at(-1)).toMatchObject({
      type: 'refused',
      message: expect.stringContaining('isn’t signed yet'),
    }),
  );
  expect(screen.queryByText('Signed')).toBeNull();
  await press('Back to your details');

  for (const [name, minor] of [['Noor Haddad'], ['Greta Moser', 'Emil Moser'], ['Luca Ferrante']]) {
    if (minor) {
      await press('I’m signing for a minor', 'switch');
      await type('Child’s full name', minor);
    }
    await sign(name!);
    await screen.findByText('Signed');
    kill();
    launch();
  }

  await screen.findByRole('button', { name: 'Take back' });
  const prompt = jest
    .spyOn(keyStore, 'release')
    .mockRejectedValueOnce(new UnlockError('cancelled'));
  await press('Take back');
  expect(prompt).toHaveBeenCalledTimes(1);
  kill();
  launch();
  await press('Take back');
  await press(/^3 releases are only on this device/);
  await press('Share a provisional copy for Noor Haddad');
  await waitFor(() =>
    expect(services.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Model release (provisional).pdf' }),
    ),
  );

  await act(async () => report({ online: true, wifi: true }));
  await waitFor(async () => expect(await services.releaseStorage.keys('')).toEqual([]), {
    timeout: 60_000,
  });
  await waitFor(
    async () =>
      expect(await server.report()).toEqual([
        'Greta Moser for Emil Moser: genuine',
        'Luca Ferrante: genuine',
        'Noor Haddad: genuine',
      ]),
    { timeout: 60_000, interval: 500 },
  );
  expect(uploads).toBe(4);
});

test('links, the sender’s own signature and leaving someone out all wait for the owner', async () => {
  const { serverUrl, keyStore } = server;
  const services = testServices({ serverUrl, keyStore, PdfFrame, transport });
  const listening = jest.mocked(Linking.addEventListener).mockClear();
  render(<App services={services} />);
  for (const step of ['Sign in person', 'Use the template Agreement']) await press(step);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Hand over' })).toBeEnabled());
  await press('Hand over');
  await sign('Noor Haddad');
  const prompt = jest.spyOn(keyStore, 'release').mockClear();
  for (const step of [/^Continue as/, /^Go on without/]) {
    prompt.mockRejectedValueOnce(new UnlockError('cancelled'));
    await press(step);
    await waitFor(() => expect(screen.getByRole('button', { name: step })).toBeEnabled());
  }
  expect(prompt).toHaveBeenCalledTimes(2);

  await act(async () => {
    for (const [, listener] of listening.mock.calls) listener({ url: `${serverUrl}/s/link#key` });
  });
  expect(services.openUrl).not.toHaveBeenCalled();
  await press('Take back');
  await waitFor(() => expect(services.openUrl).toHaveBeenCalledTimes(1));
});
