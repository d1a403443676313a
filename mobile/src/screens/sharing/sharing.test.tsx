import { changeLink, createLink } from '@glassine/core/api/contracts/sharing';
import { endOfDay } from '@glassine/core/sharing/expiry';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { testFile, testFolder } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { cancelQuestions } from '../../components/sheet/ask';
import { mailtoUrl } from '../../services/mailto';
import type { Services } from '../../services/types/services';
import { SharingProvider } from '../../state/sharing/SharingProvider';
import { LinkScreen } from './LinkScreen';
import { LinksList } from './LinksList';

const Stack = createNativeStackNavigator<{ Links: undefined; Link: { id: string } }>();
const folder = testFolder('Day 2');
const inside = testFile('Lake.jpg', { parentId: folder.id });

jest.spyOn(toast, 'success').mockImplementation(() => undefined);

// On iOS a question is answered a moment after it closes, which can be after its test has ended.
beforeEach(cancelQuestions);

async function shareFolder(services?: Partial<Services>) {
  const server = sharingServer();
  const app = await renderWithApp(
    <SharingProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Links" component={LinksList} />
        <Stack.Screen name="Link" component={LinkScreen} />
      </Stack.Navigator>
    </SharingProvider>,
    { api: server.api, services, library: { items: [folder, inside, testFile('Private.jpg')] } },
  );
  await press('New link');
  await press('Select Day 2', 'checkbox');
  await press('Choose 1 item');
  await screen.findByText('1 file · 1 kB · original quality');
  return { ...server, ...app };
}

async function pickDate(day: Date) {
  await press('Pick a date', 'radio');
  if (Platform.OS === 'ios')
    return act(async () => fireEvent(screen.getByLabelText('Expiry date'), 'valueChange', {}, day));
  await press(/^Expiry date/);
  const [picker]: any = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  await act(async () => picker.onValueChange({}, day));
}

test('a folder goes to pasted recipients by the phone’s mail, and is copied again and revoked', async () => {
  const { held, services, everythingSent } = await shareFolder();
  const recipients = ['anna@example.com', 'marco@example.com'];
  const day = new Date(2040, 6, 1, 9);
  await type('Who can open it', 'Rossi, Anna <Anna@example.com>; marco@example.com');
  await pickDate(day);
  await press('Allow downloads', 'switch');
  await press('Create link');

  await screen.findByText('Copied, and ready to paste');
  const lastCopied = () => jest.mocked(services.copyText).mock.lastCall![0];
  const url = await lastCopied();
  expect(held.link).toMatchObject({
    recipients,
    rights: { downloads: 'none' },
    expiresAt: endOfDay(+day),
  });
  expect(held.grants.map(({ itemId }: any) => itemId)).toEqual([folder.id, inside.id]);
  expect(everythingSent()).not.toContain(url.split('#')[1]);
  await press('Email');
  await press('Share');
  const body = expect.stringContaining(url);
  await waitFor(() => expect(services.shareText).toHaveBeenCalledWith(body));
  expect(services.composeMail).toHaveBeenCalledWith({
    to: [],
    bcc: recipients,
    subject: 'Your delivery is ready',
    body,
  });

  await press('Done');
  await press('Copy the link to Day 2');
  expect(services.copyText).toHaveBeenCalledTimes(2);
  await waitFor(async () => expect(await lastCopied()).toBe(url));
  await press(/Not opened by client/);
  await press('Revoke link');
  await press('Revoke');
  expect(await screen.findByText(/^Revoked on/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
});

test('sending a folder leaves the language and the designed message to its link’s screen', async () => {
  await shareFolder();
  expect(screen.queryByText(/^(Language|1 year)$/)).toBeNull();
  await press('Create link');
  await screen.findByText('Copied, and ready to paste');
  expect(screen.queryByText('Send a designed message')).toBeNull();

  await press('Done');
  await press(/Not opened by client/);
  expect(await screen.findByText('Send a designed message')).toBeOnTheScreen();
  await press('Change settings');
  expect(await screen.findByText('Language')).toBeOnTheScreen();
});

test('a failure keeps what was typed, and a refused clipboard is not called copied', async () => {
  const copyText = (text: unknown) =>
    Promise.resolve(text).then(() => Promise.reject(new Error('Refused')));
  const { held, routes } = await shareFolder({ copyText });
  await type('Who can open it', 'marco@example');
  await press('Create link');
  await screen.findByText('“marco@example” isn’t an email address.');

  const store = routes.get(createLink)!;
  routes.delete(createLink);
  await type('Who can open it', 'marco@example.com');
  await press('Create link');
  await screen.findByText("You're offline");

  routes.set(createLink, store);
  await press('Create link');
  await screen.findByText('Your link is ready');
  expect(held.link.recipients).toEqual(['marco@example.com']);
  expect(screen.queryByText('Copied, and ready to paste')).toBeNull();
});

test('addresses that no `mailto:` can hold are copied, and the email opens without them', async () => {
  const opened: string[] = [];
  const { services } = await shareFolder({
    composeMail: async (draft) => opened.push(mailtoUrl(draft)) > 0,
  });
  const guests = Array.from({ length: 100 }, (_, index) => `guest${index}@wedding.example`);
  await type('Who can open it', guests.join('\n'));
  await press('Create link');
  await press('Email');
  await screen.findByText('100 addresses are too many to fill in for you');

  await press('Copy addresses');
  await press('Open email');

  expect(services.copyText).toHaveBeenLastCalledWith(guests.join(', '));
  expect(opened).toEqual([
    expect.stringMatching(/^mailto:\?subject=Your%20delivery.*&body=.*glassine.test/),
  ]);
});

test.each([
  ['Allow downloads', 'switch', { rights: { downloads: 'none' } }],
  ['Remove passcode', 'button', { passcode: null }],
])('Done keeps a link’s passcode, and “%s” changes nothing else', async (name, role, change) => {
  const { routes } = await shareFolder();
  const changes: unknown[] = [];
  routes.set(changeLink, ({ body }) => changes.push(body));
  const closed = (title: string) =>
    waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
  await press(/^Passcode/);
  await type('Passcode', 'Tre Cime');
  await press('Done');
  await closed('Ask for a passcode');
  await press('Create link');
  await screen.findByText('Your link is ready');
  await press('Done');
  await press(/Not opened by client/);

  await press('Change settings');
  await press(/^Passcode/);
  await screen.findByText('Change the passcode');
  await press('Done');
  await closed('Change the passcode');
  await press(name, role);
  await press('Save');

  await waitFor(() => expect(changes).toEqual([change]));
});
