import { listOwedGrants } from '@glassine/core/api/contracts/sharing';
import { saveBrand } from '@glassine/core/brand/brand';
import { leaveBrandKey, ownBrandKey, ownStudioKey } from '@glassine/core/brand/brandKey';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { sealedJson } from '@glassine/core/crypto/sealed';
import { loadLetterhead } from '@glassine/core/messages/message';
import { withWording, wordingFor } from '@glassine/core/messages/wordings';
import { changePresets, loadPresets, STANDARD_PRESETS } from '@glassine/core/presets/presets';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';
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

test('the brand key, which every link carries, opens neither wordings nor the watermark', async () => {
  const open = await newStudio(server);
  const { account } = open;
  await changePresets(open, (saved) => withWording(saved, PROOFS, WORDING));
  await saveWatermark(account, STANDARD_WATERMARK);
  const { rows } = await server.pool.query(
    `select presets_enc as presets, settings_enc as watermark
     from presets join watermarks using (user_id) where user_id = $1`,
    [account.userId],
  );
  for (const name of ['presets', 'watermark']) {
    const sealed = rows[0][name].toString('base64');
    const openWith = (key) =>
      sealedJson(name, z.object({})).open(account.primitives, key, account.userId, sealed);
    await expect(openWith(ownStudioKey(account))).resolves.toBeDefined();
    await expect(openWith(ownBrandKey(account))).rejects.toThrow(DecryptionError);
  }
});

test('a workspace that release 1.0 left only the brand key in is owed the studio key', async () => {
  const open = await newStudio(server);
  const { account, workspace } = open;
  await changePresets(open, (saved) => withWording(saved, PROOFS, WORDING));
  const editor = await editorOf(open);
  await server.pool.query(
    'update workspace_brand_keys set wrapped_studio_key = null where workspace_id = $1',
    [workspace.id],
  );
  expect(await loadPresets(editor)).toEqual(STANDARD_PRESETS);
  const owed = await account.api.call(listOwedGrants, { params: { id: workspace.id }, query: {} });
  expect(owed.lacksBrandKey).toBe(true);
  await leaveBrandKey(account, workspace);
  expect(wordingFor(await loadPresets(editor), PROOFS)).toMatchObject(WORDING);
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
