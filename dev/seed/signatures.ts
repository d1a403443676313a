import { reportViewed } from '@glassine/core/api/contracts/signing';
import { countersign, saveHand } from '@glassine/core/signatures/countersign';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { decline } from '@glassine/core/signatures/signerVisit';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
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
import { agreementFields, countersignatureField } from '../testing/signaturesDocuments';

async function seedSignedRelease(service: Service, studio: OpenWorkspace): Promise<void> {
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

/** A declined request, a signed one with its template, and one that waits, which it returns. */
export async function seedSignatures(service: Service, studio: OpenWorkspace): Promise<Requested> {
  const refused = await requestSignatures(studio, {
    title: 'Location agreement',
    emails: ['rifugio@example.com'],
  });
  await decline(
    await openAsSigner(service, refused),
    'We close on the 14th. Could it say the 12th?',
  );

  await seedSignedRelease(service, studio);

  const waiting = await requestSignatures(studio, {
    title: 'Portrait agreement',
    emails: ['ana@example.com'],
    fields: agreementFields(),
  });
  await (await openAsSigner(service, waiting)).link.api.call(reportViewed);
  return waiting;
}
