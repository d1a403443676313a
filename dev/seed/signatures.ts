import { reportViewed } from '@glassine/core/api/contracts/signing';
import { isFile } from '@glassine/core/library/item';
import { countersign, saveHand } from '@glassine/core/signatures/countersign';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { decline } from '@glassine/core/signatures/signerVisit';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { keepTemplate, signInPerson, startRun } from '../testing/inPerson';
import type { Service } from '../testing/service';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
  type Requested,
} from '../testing/signatures';
import {
  agreementFields,
  bookingFields,
  countersignatureField,
  drawBooking,
} from '../testing/signaturesDocuments';

export async function seedSignedRelease(service: Service, studio: OpenWorkspace): Promise<void> {
  const { account, workspace } = studio;
  const ownField = countersignatureField();
  const sent = await requestSignatures(studio, {
    emails: ['model@example.com'],
    countersign: true,
    fields: [...agreementFields(), ownField],
  });
  await signAs(service, sent, 'Noor Haddad');

  const request = await requestOf(studio, sent);
  const filled = await fillIn([ownField], workspace.ownerName);
  await saveHand(account, filled);
  await countersign(account, request, filled);
  await settleAndRead(studio, sent);
  await saveTemplate(account, workspace, await layoutOf(account, request), 'Model release');
}

/** Filled in by the sender, kept as a template, and signed by the first of two in order. */
export async function seedBooking(service: Service, studio: OpenWorkspace): Promise<Requested> {
  const fields = bookingFields();
  const values = ['12 Jun 2027', 'Villa Serena, Lake Como', '£2,400'];
  const sent = await requestSignatures(studio, {
    title: 'Booking for Elin and Theo',
    bytes: await drawBooking(),
    emails: ['elin@example.com', 'theo@example.com'],
    roles: ['Bride', 'Groom'],
    inOrder: true,
    fields,
    prefill: Object.fromEntries(values.map((value, index) => [String(fields[index]?.id), value])),
  });
  await signAs(service, sent, 'Elin Sandberg');
  await keepTemplate(
    studio,
    'Wedding booking',
    await layoutOf(studio.account, await requestOf(studio, sent)),
  );
  return sent;
}

/** Two releases, attached to the workspace's first folder. */
async function seedSignedInPerson(studio: OpenWorkspace): Promise<void> {
  const folder = (await studio.sync()).children(null).find((item) => !isFile(item));
  const run = await startRun(studio, await keepTemplate(studio, 'On-set release'), {
    attachedTo: folder?.id,
  });
  await signInPerson(studio, run, { name: 'Luca Ferrante', email: 'luca@example.com' });
  await signInPerson(studio, run, { name: 'Greta Moser', minor: 'Emil Moser' });
}

export async function seedDeclined(service: Service, studio: OpenWorkspace): Promise<void> {
  const refused = await requestSignatures(studio, {
    title: 'Location agreement',
    emails: ['rifugio@example.com'],
  });
  await decline(
    await openAsSigner(service, refused),
    'We close on the 14th. Could it say the 12th?',
  );
}

export async function seedViewed(service: Service, studio: OpenWorkspace): Promise<Requested> {
  const waiting = await requestSignatures(studio, {
    title: 'Portrait agreement',
    emails: ['ana@example.com'],
    fields: agreementFields(),
  });
  await (await openAsSigner(service, waiting)).link.api.call(reportViewed);
  return waiting;
}

/** Requests of every kind and their templates. It returns the one that waits for its only signer. */
export async function seedSignatures(service: Service, studio: OpenWorkspace): Promise<Requested> {
  await seedDeclined(service, studio);
  await seedSignedRelease(service, studio);
  await seedSignedInPerson(studio);
  await seedBooking(service, studio);
  return seedViewed(service, studio);
}
