import { randomBytes } from 'node:crypto';
import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { textToBytes } from '@glassine/core/bytes';
import { createFolder } from '@glassine/core/library/createFolder';
import type { FolderItem } from '@glassine/core/library/item';
import type { OpenedRow } from '@glassine/core/sync/rowKinds';
import type { Target } from '@glassine/core/uploads/sending/target';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { openDrop, requestFiles } from './requests';
import { rowsOf } from './rows';
import type { TestServer } from './server';
import { newStudio } from './sharingStudio';
import type { TestFile } from './uploads';

interface Inbox {
  studio: OpenWorkspace;
  folder: FolderItem;
  id: string;
  params: { id: string };
  url: string;
  maya: Awaited<ReturnType<typeof openDrop>>;
  listed(): Promise<OpenedRow<'requests'> | undefined>;
}

/** A new studio's file request, whose link Maya has opened. */
export async function openInbox(
  server: TestServer,
  expiresAt: number | null = null,
): Promise<Inbox> {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'From clients');
  const { id, url } = await requestFiles(studio, '  Logos   and moodboard ', {
    folderId: folder.id,
    expiresAt,
  });
  const maya = await openDrop(server, url, 'Maya');
  return {
    studio,
    folder,
    id,
    url,
    maya,
    params: { id },
    listed: async () => (await rowsOf(studio, 'requests'))[0],
  };
}

export const text = (name: string): TestFile => ({ name, bytes: textToBytes(`inside ${name}`) });

/** What a file of 100 bytes sends. */
export const part = (): Parameters<Target['sendPart']>[2] => ({
  pieces: [new Uint8Array(randomBytes(128))],
  signal: new AbortController().signal,
  onProgress: () => undefined,
});

export const used = async ({ account, workspace: { id } }: OpenWorkspace): Promise<number> =>
  (await account.api.call(getAllowance, { params: { id } })).storageUsed;

export async function activityOf({ pool }: TestServer, id: string): Promise<unknown[]> {
  const query = 'select kind, actor, count from activity_entries where subject_id = $1';
  return (await pool.query(query, [id])).rows;
}
