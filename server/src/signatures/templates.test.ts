import { createSignatureTemplate } from '@glassine/core/api/contracts/signatures';
import { workspaceKey } from '@glassine/core/crypto/workspaceKeys';
import { startFrom } from '@glassine/core/signatures/draft';
import { sealedTemplate } from '@glassine/core/signatures/formats/sealed';
import { sendRequest } from '@glassine/core/signatures/sendRequest';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { afterAll, expect, it } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { openAsSigner, requestOf, requestSignatures } from '../../../dev/testing/signatures';
import { letter } from '../../../dev/testing/signaturesLettering';

const server = await startTestServer();
afterAll(() => server.close());

const keep = ({ account, workspace }, layout) =>
  saveTemplate(account, workspace, layout, ' Release ');

async function keepAsFirstRelease({ account, workspace: { id: workspaceId, keyring } }, layout) {
  const id = crypto.randomUUID();
  const layoutEnc = await sealedTemplate.seal(
    account.primitives,
    workspaceKey(keyring),
    id,
    layout,
  );
  const body = { id, layoutEnc, fileId: layout.document.fileId, keyVersion: keyring.keyVersion };
  await account.api.call(createSignatureTemplate, { params: { id: workspaceId }, body });
}

it.each([
  ['a new', keep, { name: 'Release', title: 'Release' }],
  ['release 1.0’s', keepAsFirstRelease, { name: 'Release for Anna Berg', title: '' }],
])('%s template tells the next signer nothing of the first', async (_, save, expected) => {
  const studio = await newStudio(server);
  const first = await requestSignatures(studio, { title: 'Release for Anna Berg' });
  await save(studio, await layoutOf(studio.account, await requestOf(studio, first)));
  const [template] = await rowsOf(studio, 'templates');
  const { values, document, fields } = startFrom(template, [newEmail()]);
  expect({ name: template.name, title: values.title }).toEqual(expected);

  const draft = { ...values, title: values.title || 'Release', document, fields };
  const sent = await sendRequest(studio.account, studio.workspace, draft, letter);
  const { fileName, termsText } = await openAsSigner(server, {
    ...sent,
    emails: [values.signers[0].email],
  });
  expect(fileName).toBe('Release.pdf');
  expect(termsText).not.toContain('Anna');
});
