import { afterAll, expect, test, vi } from 'vitest';
import { memoryVault, signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { testFile } from '../../../dev/testing/libraryItems';
import { drawPhoto, sharpPreviews } from '../../../dev/testing/pictures';
import { startTestServer } from '../../../dev/testing/server';
import { uploadFiles } from '../../../dev/testing/uploads';
import { DAY } from '../clock';
import { createLatePreviews, learning } from './latePreviews';
import { NO_PREVIEWS, type Previews } from './previews';

const server = await startTestServer();
afterAll(() => server.close());

test('a device that cannot decode a file tries once a week, and the next one supplies its pictures', async () => {
  const open = await openWorkspace(await signUp(server));
  const [file] = await uploadFiles(open, [{ name: 'IMG_1.jpg', bytes: await drawPhoto(1) }]);
  const release = vi.fn();
  const device = (make: Previews['make']) =>
    createLatePreviews({
      previews: { ...sharpPreviews, make },
      vault: memoryVault(open.account),
      playsRanges: () => false,
      fetchSource: async ({ name }, original) => ({ ...original, name, release }),
    });
  const unable = device(async () => NO_PREVIEWS);
  const able = device(sharpPreviews.make);

  await unable(open, file!.id);
  await unable(open, file!.id);
  await able({ library: open.library, workspace: { role: 'viewer' } } as typeof open, file!.id);
  expect(release).toHaveBeenCalledTimes(1);

  const { account, library, workspace } = open;
  const clock = { ...open.clock, now: () => open.clock.now() + 8 * DAY };
  await unable({ account, library, workspace, clock } as typeof open, file!.id);
  expect(release).toHaveBeenCalledTimes(2);

  await able(open, file!.id);
  await able(open, file!.id);
  expect(release).toHaveBeenCalledTimes(3);
  expect((await openWorkspace(open.account)).library.get(file!.id)).toMatchObject({
    pictures: { thumbnail: { revision: 1 }, preview: { revision: 1 } },
    record: { name: 'IMG_1.jpg', width: 900, height: 600 },
  });
});

test('an older file learns what it was exported from, unless it is another photo’s retouch', () => {
  const exportedFrom = { name: 'DSC_1.NEF' };
  const learnt = (studio: object) =>
    learning(testFile('Kiss.jpg', { studio }), { exportedFrom, factsVersion: 1 }).studio;
  expect(learnt({})).toEqual({ exportedFrom, factsVersion: 1 });
  expect(learnt({ cameraName: 'DSC_7.jpg' })).toEqual({ factsVersion: 1 });
});
