import * as z from 'zod';
import { endpoint, type Endpoint } from './endpoint';
import { shortText, storedRecord, time, wrappedKeyBytes } from './fields';
import * as member from './uploads';
import { fileBasics, pictureSizes } from './uploadsFields';

const droppedFile = fileBasics.extend({ sealedKey: wrappedKeyBytes });
export type DroppedFile = z.infer<typeof droppedFile>;

export const wholeDropHeader = droppedFile.extend({ pictures: pictureSizes });

type ForClients<E> = Omit<E, 'summary' | 'path' | 'access'> & {
  summary: string;
  path: string;
  access: 'link';
};

/** A member's upload route, as a file request's link reaches it. None of them reads a file. */
function forClients<E extends Endpoint>(route: E): ForClients<E> {
  const summary = `${route.summary} (through a file request)`;
  return { ...route, summary, path: route.path.replace('/files', '/visit/drops'), access: 'link' };
}

export const getInvitation = endpoint({
  summary: 'Read an open file request’s title and public key',
  method: 'GET',
  path: '/visit/request',
  access: 'link',
  response: z.object({ titleEnc: storedRecord, publicKey: shortText, expiresAt: time.nullable() }),
});

export const createFile = forClients({ ...member.createFile, body: droppedFile });
export const putPart = forClients(member.putPart);
export const putPicture = forClients(member.putPicture);
export const putWholeFile = forClients(member.putWholeFile);
export const stallFile = forClients(member.stallFile);
export const abortFile = forClients(member.abortFile);
export const completeFile = forClients({
  ...member.completeFile,
  summary: 'Finish an upload',
  body: droppedFile.pick({ nameEnc: true }),
});
