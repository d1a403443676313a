import { expect, it, vi } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { primitives } from '../../../dev/testing/primitives';
import { apiFor } from '../../../dev/testing/service';
import { agreementFields } from '../../../dev/testing/signaturesDocuments';
import { withSecret } from '../accounts/keys';
import { openVault } from '../accounts/vault';
import { bytesToText, textToBytes } from '../bytes';
import { newKey } from '../crypto/random';
import { forgetDraft, listDrafts, loadDraft, saveDraft } from './savedDrafts';

const source = { workspaceId: 'studio' };
const pdf = (text: string) => ({
  name: 'Kestrel.pdf',
  pageCount: 1,
  hasSeal: false,
  sizeBytes: 9,
  bytes: textToBytes(text),
});
const values = {
  title: 'Kestrel',
  signers: [{ email: 'half@' }],
  countersign: false,
  templateName: null,
};
const draft = { source, values, document: pdf('Kestrel terms'), fields: agreementFields() };

async function newDevice() {
  const held = new Map();
  const store = memoryStore(held);
  const account = await withSecret(
    { userId: 'mara', api: apiFor({ url: '' }), primitives },
    newKey(primitives),
  );
  return { held, store, vault: openVault(account, store) };
}

it('keeps the latest draft encrypted, writes its PDF once, and leaves nothing when it is forgotten', async () => {
  const { held, store, vault } = await newDevice();
  const writes = vi.spyOn(store, 'set');
  const edited = { ...draft, fields: [] };
  await Promise.all([draft, draft, edited].map((each) => saveDraft(vault, primitives, each)));
  expect(await loadDraft(vault, source)).toEqual(edited);
  expect(await loadDraft(vault, { ...source, templateId: 'other' })).toBeNull();
  expect(await listDrafts(vault)).toMatchObject([{ values }]);
  expect(writes).toHaveBeenCalledTimes(4);
  expect([...held].map(([key, bytes]) => key + bytesToText(bytes)).join()).not.toContain('Kestrel');

  await saveDraft(vault, primitives, { ...draft, document: pdf('Other terms') });
  expect(held.size).toBe(2);
  await Promise.all([saveDraft(vault, primitives, draft), forgetDraft(vault, source)]);
  expect(held.size).toBe(0);
});

it('keeps the earlier draft whole when a new PDF does not fit', async () => {
  const { store, vault } = await newDevice();
  await saveDraft(vault, primitives, draft);
  vi.spyOn(store, 'set').mockRejectedValueOnce(new Error('Full'));
  await expect(saveDraft(vault, primitives, { ...draft, document: pdf('Other') })).rejects.toThrow(
    'Full',
  );
  expect(await loadDraft(vault, source)).toEqual(draft);
});
