import { saveBrand } from '@glassine/core/brand/brand';
import { leaveBrandKey } from '@glassine/core/brand/brandKey';
import { loadLetterhead } from '@glassine/core/messages/message';
import { withWording, wordingFor } from '@glassine/core/messages/wordings';
import { changePresets, loadPresets, STANDARD_PRESETS } from '@glassine/core/presets/presets';
import { afterAll, expect, test } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { buyPro } from '../../../dev/testing/plan';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { addMember } from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const PROOFS = { kind: 'proofs', language: 'de' } as const;
const WORDING = { subject: 'Abzüge', body: 'Liebe {name}' };

async function editorOf(open) {
  const editor = await signUp(server);
  await addMember(open.account, editor, { [open.workspace.id]: 'editor' });
  await leaveBrandKey(open.account, open.workspace);
  return openWorkspace(editor, open.workspace.id);
}

test('what two devices save at once both stands, in every workspace and for editors', async () => {
  const laptop = await newStudio(server);
  const phone = await openWorkspace(await anotherDevice(server, laptop.account));
  expect(await loadPresets(phone)).toEqual(STANDARD_PRESETS);

  await Promise.all([
    changePresets(laptop, (saved) => withWording(saved, PROOFS, WORDING)),
    changePresets(phone, (saved) => ({ ...saved, link: { ...saved.link, lifetimeDays: null } })),
  ]);

  const editor = await editorOf(await newWorkspace(laptop.account, 'Weddings'));
  const presets = await loadPresets(editor);
  expect(wordingFor(presets, PROOFS)).toMatchObject(WORDING);
  expect(presets.link.lifetimeDays).toBeNull();
  await expect(changePresets(editor, (saved) => saved)).rejects.toThrow('Only an owner');
  expect(await loadPresets(await openWorkspace(editor.account))).toEqual(STANDARD_PRESETS);
});

test('a later release’s presets are left as they are, and damaged ones can be saved over', async () => {
  const open = await newStudio(server);
  const save = () => changePresets(open, (saved) => withWording(saved, PROOFS, WORDING));
  const store = (hex: string) =>
    server.pool.query(`update presets set presets_enc = decode($1, 'hex') where user_id = $2`, [
      hex.padEnd(80, '0'),
      open.account.userId,
    ]);
  await save();

  await store('09');
  expect(await loadPresets(open)).toEqual(STANDARD_PRESETS);
  await expect(save()).rejects.toThrow('later release');

  await store('01');
  await save();
  expect((await loadPresets(open)).wordings).toHaveLength(1);
});

test('an editor’s message has the owner’s brand, and only on Pro', async () => {
  const open = await openWorkspace(await signUp(server, undefined, 'Mara Lind'));
  await saveBrand(open.account, { name: 'Northlight', logo: null });
  const editor = await editorOf(open);
  expect(await loadLetterhead(editor)).toEqual({ senderName: 'Mara Lind', brand: null });
  await buyPro(open.account);
  expect(await loadLetterhead(editor)).toMatchObject({ brand: { name: 'Northlight' } });
});
