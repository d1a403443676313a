import { setTimeout as sleep } from 'node:timers/promises';
import type { Account } from '@glassine/core/accounts/account';
import { createClient } from '@glassine/core/clients/editClients';
import { createFolder } from '@glassine/core/library/createFolder';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { seedActivity } from '../seed/activity';
import { newEmail, signUp } from './accounts';
import { arriveAs } from './activity';
import { linkFor } from './audiences';
import { newWorkspace } from './library';
import { withPreviews } from './media';
import { drawPhoto } from './pictures';
import { requestFiles } from './requests';
import type { Service } from './service';
import { publishGallery } from './sharing';
import { keepTemplate } from './inPerson';
import { rowsOf } from './rows';
import { requestSignatures } from './signatures';
import { addMember, studioOf, teammateOf } from './team';
import { uploadFiles } from './uploads';

/**
 * An address of the app, and words that show that its screen has loaded. A sheet that belongs to it
 * follows: how its button's name begins, and words of its own.
 */
type Stop = [path: string, shows: string, ...sheets: [opener: string, shows: string][]];

async function deliveryStops(service: Service, open: OpenWorkspace): Promise<Stop[]> {
  const folder = await createFolder(open, null, 'Dolomites');
  await createFolder(open, folder.id, 'Selects');
  const photo = await withPreviews({ name: 'Lake at dawn.jpg', bytes: await drawPhoto(1) });
  const itemIds = (await uploadFiles(open, [photo], folder.id)).map(({ id }) => id);
  const published = await publishGallery(open, { title: 'Autumn campaign', itemIds });
  await seedActivity(service, open.account, published);
  const client = await arriveAs(service, published.url, 'Picture editor');
  await client.select(itemIds, 'Just the lake, please.');
  const guests = await linkFor(open, published.gallery.id, 'guests');
  const people = [{ name: 'Maya', email: 'maya@example.com', phone: '+44 20 7946 0018' }];
  const clientId = await createClient(open, { name: 'Alpina', people }, [
    folder.id,
    published.gallery.id,
  ]);

  const gallery = `/gallery/${published.gallery.id}`;
  return [
    ['/home', 'Recent photos'],
    ['/home', 'Needs you'],
    ['/library', 'Dolomites'],
    [`/library/${folder.id}`, 'Selects', ['Lake at dawn', 'Lake at dawn.jpg']],
    ['/search', 'Recently added'],
    ['/activity', 'Could the sky be a little warmer?'],
    ['/clients', 'Alpina'],
    [`/client/${clientId}`, 'Gallery published', ['Edit', 'Shoot date']],
    ['/settings/storage', 'By shoot'],
    ['/clients/galleries', 'Selection received', ['New gallery', 'Dolomites']],
    [`${gallery}/photos`, '1 photo'],
    [`${gallery}/design`, 'Darkroom', ['Use named lists', 'Chosen together']],
    [`${gallery}/activity`, 'Review selection'],
    [`${gallery}/retouch`, 'Could the sky be a little warmer?'],
    [
      `${gallery}/links`,
      'Opened by client',
      ['Share', 'Who is it for?'],
      ['Name and rights', 'Heart photos'],
    ],
    [`${gallery}/client/${client.visitor.id}`, 'Just the lake, please.'],
    ['/clients/links', 'Opened by client'],
    [`/link/${published.linkId}`, 'Art director', ['Send a designed message', 'Edit wording']],
    [`/link/${guests.linkId}/favourites`, 'No favourites right now'],
  ];
}

async function requestStops(open: OpenWorkspace): Promise<Stop[]> {
  const request = await requestFiles(open, 'Logos and moodboard');
  const signature = await requestSignatures(open, {
    title: 'Model release',
    emails: ['noor@example.com'],
  });
  await keepTemplate(open, 'Location release');
  const [template] = await rowsOf(open, 'templates');
  return [
    ['/clients/requests', 'Logos and moodboard', ['New file request', 'Create link']],
    ['/clients/signatures', 'Model release'],
    [`/request/${request.id}`, 'Logos and moodboard'],
    [`/signature/${signature.id}/pdf`, 'Model release'],
    [`/signature/${signature.id}`, 'noor@example.com'],
    [`/template/${template?.id}`, 'Template name'],
    [`/releases/${signature.id}`, 'Nothing is attached'],
    ['/in-person', 'It works with no signal'],
    ['/new-signature', 'Choose a PDF'],
  ];
}

/** A job sends the mail, a moment after the invitation is made. */
async function invitationTo({ mail }: Service, email: string): Promise<string> {
  for (;;) {
    const [path] = mail.received
      .filter(({ to }) => to === email)
      .flatMap(({ text }) => /\/join\?\S+/.exec(text) ?? []);
    if (path) return path;
    await sleep(20);
  }
}

async function teamStops(service: Service, { account, workspace }: OpenWorkspace): Promise<Stop[]> {
  const partner = await newWorkspace(await signUp(service, newEmail(), 'Jonas Weber'), 'Weddings');
  await addMember(account, partner.account, { [workspace.id]: 'editor' });
  await inviteTeammate(partner.account, account.email, { [partner.workspace.id]: 'viewer' });
  return [
    [await invitationTo(service, account.email), 'Decline'],
    [`/settings/team/${(await teammateOf(account, partner.account)).id}`, 'Workspaces'],
    [`/settings/studio/${(await studioOf(account, partner.account)).id}`, 'Decline'],
    ['/settings/team', 'Members'],
  ];
}

const SETTINGS_STOPS: Stop[] = [
  ['/settings', 'Appearance'],
  ['/settings/plan', 'Glassine Pro'],
  ['/settings/brand', 'Studio name'],
  ['/settings/brand/watermark', 'Repeat across the photo'],
  ['/settings/messages', 'Usual language'],
  ['/settings/new-galleries', 'Expire after'],
  ['/settings/deleted', 'Nothing deleted'],
  ['/settings/export', 'The whole studio'],
  ['/settings/on-this-device', 'Nothing kept yet'],
  ['/settings/resume', 'Nothing is paused'],
  ['/settings/notifications', 'Hearts'],
  ['/settings/lock', 'Lock'],
  ['/settings/emergency-kit', 'Emergency Kit'],
  ['/settings/devices', 'This device'],
  ['/settings/delete-account', 'Your links stop working'],
];

/** A small studio with one of everything, and a stop at every screen of the unlocked app. */
export async function planTour(service: Service): Promise<{ account: Account; stops: Stop[] }> {
  const open = await newWorkspace(await signUp(service), 'Commercial');
  const stops = await Promise.all([
    deliveryStops(service, open),
    requestStops(open),
    teamStops(service, open),
  ]);
  return { account: open.account, stops: [...stops.flat(), ...SETTINGS_STOPS] };
}
