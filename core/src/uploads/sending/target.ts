import type * as z from 'zod';
import { readReply, type Api } from '../../api/transport/client';
import type { Endpoint, EndpointOutput } from '../../api/contracts/endpoint';
import { isApiError, transportFailure } from '../../api/errors';
import type * as files from '../../api/contracts/uploads';
import {
  HEADER_LENGTH_BYTES,
  type AbortOutcome,
  type PictureSizes,
  type UploadState,
} from '../../api/contracts/uploadsFields';
import { textToBytes, type Bytes } from '../../bytes';
import { throwIfCancelled } from '../../cancelling';
import type { Rendition } from '../../crypto/content';
import type { ItemRecord, StudioRecord } from '../../crypto/itemKeys';
import type { HeldAlongPaths } from '../../library/createFolder';
import type { Payload, Transfer } from './transfer';
import { UploadError } from '../failures';

export interface OutgoingFile {
  id: string;
  key: Bytes;
  folderId: string | null;
  /** The folders that it came in, where its target makes none. */
  newFolders?: string[];
  mimeType: string;
  sizeBytes: number;
  record: ItemRecord;
  /** Kept as it is when the file completes. A file request leaves it out. */
  studio?: StudioRecord;
  isHeld?: boolean;
  /** It is in the Library already, by its pictures, so only its original is taken. */
  isShowing?: boolean;
}

/** Where files go: a workspace, or a file request. Every call may be repeated. */
export interface Target {
  /** Reserves storage for the file, or reports what is held of it already. */
  start(file: OutgoingFile, signal?: AbortSignal): Promise<UploadState>;
  sendPart(fileId: string, part: number, payload: Payload): Promise<void>;
  sendPicture(fileId: string, picture: Rendition, payload: Payload): Promise<void>;
  complete(file: OutgoingFile, signal?: AbortSignal): Promise<unknown>;
  /** All of the above in one request. The payload is the only part, then the pictures. */
  sendWhole(file: OutgoingFile, pictures: PictureSizes, payload: Payload): Promise<unknown>;
  /** Reserves the photo's storage and shows it, in one request. The payload is its pictures. */
  sendPicturesFirst?: Target['sendWhole'];
  stall(fileId: string, status: 'stalled' | 'failed'): Promise<unknown>;
  abort(fileId: string): Promise<AbortOutcome>;
  /** Like `abort`, but keeps a photo that some gallery or link still shows. */
  dropSuperseded?(fileId: string): Promise<AbortOutcome>;
  /** Gives the folder at the end of each path of names, and makes those that are not there yet. */
  makeFolders?(
    topId: string | null,
    paths: string[][],
    held?: HeldAlongPaths,
  ): Promise<(string | null)[]>;
}

type Address = Pick<Endpoint, 'summary' | 'method' | 'path' | 'access'>;
type Like<E extends Endpoint> = Address & Omit<E, keyof Address>;
type Describing<E extends Endpoint> = Omit<Like<E>, 'body'> & { body: z.ZodType<object> };

/** A file request's routes mirror a member's, and differ in how they describe a file. */
interface Routes {
  createFile: Describing<typeof files.createFile>;
  completeFile: Describing<typeof files.completeFile>;
  putPart: Like<typeof files.putPart>;
  putPicture: Like<typeof files.putPicture>;
  putWholeFile: Like<typeof files.putWholeFile>;
  putPicturesFirst?: typeof files.putPicturesFirst;
  stallFile: Like<typeof files.stallFile>;
  abortFile: Like<typeof files.abortFile>;
}

interface TargetOptions {
  api: Api;
  transfer: Transfer;
  routes: Routes;
  /** Seals the file's key and record for `send`, and again if the server finds the seal stale. */
  describe<T>(file: OutgoingFile, send: (description: object) => Promise<T>): Promise<T>;
}

function framed(header: object): Bytes[] {
  const json = textToBytes(JSON.stringify(header));
  const length = new Uint8Array(HEADER_LENGTH_BYTES);
  new DataView(length.buffer).setUint32(0, json.length);
  return [length, json];
}

/** An upload that was swept while it sat idle is started afresh by the next attempt. */
function unlessSwept(error: unknown): never {
  throw isApiError(error, 'not_found') ? new UploadError('server') : error;
}

function readReceipt<E extends Endpoint>(
  endpoint: E,
  reply: Awaited<ReturnType<Transfer>>,
): EndpointOutput<E> {
  try {
    return readReply(endpoint, reply);
  } catch (error) {
    return unlessSwept(error);
  }
}

export function createTarget({ api, transfer, routes, describe }: TargetOptions): Target {
  async function put(
    endpoint: Endpoint,
    url: string,
    payload: Payload,
    expected: Record<string, string | number>,
  ): Promise<void> {
    // A stop can come while the file's description is being sealed.
    throwIfCancelled(payload.signal);
    const headers = { ...api.headers(), 'content-type': 'application/octet-stream' };
    const reply = await transfer({ ...payload, url, headers }).catch((error: unknown) => {
      throw error instanceof UploadError ? error : api.noAnswer();
    });
    const receipt = readReceipt(endpoint, reply) as Record<string, unknown>;
    const isOurs = Object.entries(expected).every(([field, value]) => receipt[field] === value);
    if (!isOurs) throw transportFailure('bad_reply');
  }

  const complete = (id: string, body: object, signal?: AbortSignal): Promise<unknown> =>
    api.call(routes.completeFile, { params: { id }, body, signal }).catch(unlessSwept);
  const { putPicturesFirst } = routes;

  return {
    start: (file, signal) =>
      describe(file, (body) => api.call(routes.createFile, { body, signal })),
    sendPart(id, part, payload) {
      const url = api.url(routes.putPart, { params: { id, n: part } });
      return put(routes.putPart, url, payload, { id, part });
    },
    sendPicture(id, rendition, payload) {
      const params = { id, rendition };
      return put(routes.putPicture, api.url(routes.putPicture, { params }), payload, params);
    },
    complete: (file, signal) => describe(file, (body) => complete(file.id, body, signal)),
    sendWhole(file, pictures, payload) {
      const { id } = file;
      const url = api.url(routes.putWholeFile, { params: { id } });
      let isStored = false;
      return describe(file, (description) => {
        if (isStored) return complete(id, description, payload.signal);
        isStored = true;
        const pieces = [...framed({ ...description, pictures }), ...payload.pieces];
        return put(routes.putWholeFile, url, { ...payload, pieces }, { id, status: 'ready' });
      });
    },
    sendPicturesFirst:
      putPicturesFirst &&
      ((file, pictures, payload) =>
        describe(file, (description) => {
          const params = { id: file.id };
          const url = api.url(putPicturesFirst, { params });
          const pieces = [...framed({ ...description, pictures }), ...payload.pieces];
          return put(putPicturesFirst, url, { ...payload, pieces }, params);
        })),
    stall: (id, status) => api.call(routes.stallFile, { params: { id }, body: { status } }),
    abort: (id) => api.call(routes.abortFile, { params: { id } }),
  };
}
