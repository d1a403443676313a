import { render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as MailComposer from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { forkServer, transport } from '../../../jest/realServer';
import { testServices } from '../../../jest/services';
import { press, type } from '../../../jest/sharing';
import { App } from '../../App';
import { wipeTemporaryFiles } from '../../services/phone/downloads/temporaryFiles';
import { messagesServices } from '../../services/phone/messages/messagesServices';
import { previewsServices } from '../../services/phone/previews/previewsServices';

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: () => ({ remove() {} }),
  clearInitialURL() {},
}));

const isIos = Platform.OS === 'ios';

// It saves the picture as it was given, so that a test can tell which one that was.
jest.mocked(ImageManipulator.manipulate).mockImplementation((uri: any): any => {
  const bytes = new File(uri).bytesSync();
  const saved = new File(Paths.cache, 'shrunk.jpg');
  const image = { saveAsync: async () => (saved.write(bytes), saved), release() {} };
  return { resize() {}, renderAsync: async () => image, release() {} };
});

/** What the mail app is left with. iOS reads attachments at once, and Android's app does so later. */
const mails: any[] = [];
jest.mocked(MailComposer.composeAsync).mockImplementation(async ({ attachments = [], ...mail }) => {
  const read = () =>
    attachments.map((uri) => Buffer.from(new File(uri).bytesSync()).toString('base64'));
  const atOnce = read();
  const body = mail.isHtml && !isIos ? mail.body?.replace(/<[^>]*>/g, '') : mail.body;
  mails.push({ ...mail, body, attachments, pictures: isIos ? () => atOnce : read });
  return { status: 'sent' as never };
});

let server: any;
beforeAll(async () => (server = await forkServer('messageProcess.ts')));
afterAll(() => server.stop());

beforeEach(() => {
  mails.length = 0;
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
});

async function openMessage({ hasMail }: { hasMail: boolean }) {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(hasMail);
  const { serverUrl, keyStore } = server;
  const { shrinkJpeg } = previewsServices({} as never);
  const phone = { ...messagesServices, shrinkJpeg };
  const services = testServices({ serverUrl, keyStore, transport, ...phone });
  render(<App services={services} />);
  await press(/^Lake Como/);
  await press('Links', 'tab');
  await press(/Send a designed message/);
  await screen.findByRole('button', { name: 'Edit wording' });
  return services;
}

const preview = () => screen.getByLabelText('Preview of the message').props.source.html;
const mailtoBody = () =>
  decodeURIComponent(jest.mocked(Linking.openURL).mock.lastCall![0].split('&body=')[1]!);

test('proofs reach the composer as they were previewed, with the marked cover', async () => {
  await openMessage({ hasMail: true });
  await press('Open in your mail app');
  await waitFor(() => expect(mails).toHaveLength(1));

  const { url, cover } = await server.report();
  const [mail] = mails;
  expect(mail.subject).toBe('Proofs for “Lake Como”');
  expect(mail.body).toContain(isIos ? `href="${url}"` : `\n${url}`);
  expect(mail.body).toMatch(/Hello Anna,.*Northlight/s);
  expect(mail.body).not.toContain('data:');
  expect(mail.pictures()).toEqual([cover]);
  expect(preview()).toContain(mail.body);
  expect(preview()).toContain(cover);

  if (!isIos) wipeTemporaryFiles();
  expect(new File(mail.attachments[0]).exists).toBe(false);

  await press('Remove cover');
  await press('Open in your mail app');
  expect(preview()).not.toContain('<img');
  if (isIos) await waitFor(() => expect(mails[1].pictures()).toEqual([]));
  else await waitFor(() => expect(mailtoBody()).toContain(url));
});

test('without a composer, long words go whole by `mailto:` or to a chat, and are saved', async () => {
  const services = await openMessage({ hasMail: false });
  expect(screen.queryByRole('button', { name: 'Remove cover' })).toBeNull();
  const words = 'Größe. '.repeat(200).trim();
  await press('Edit wording');
  await type('Message', `Ciao {name}!\n${words}`);
  await press('Use this wording next time', 'switch');
  await press('Done');
  await waitFor(() => expect(screen.queryAllByText('Wording').length).toBe(0));

  await press('Open in your mail app');
  const { url, presets } = await server.report();
  const text = `Ciao Anna!\n${words}\n\nChoose your photos\n${url}`;
  await waitFor(() => expect(mailtoBody()).toBe(text.replaceAll('\n', '\r\n')));
  expect(preview()).toContain(text);
  expect(presets.wordings).toMatchObject([{ kind: 'proofs', body: `Ciao {name}!\n${words}` }]);

  await press('Chat', 'tab');
  await press('Share to a chat');
  expect(services.shareText).toHaveBeenCalledWith(text);
});
