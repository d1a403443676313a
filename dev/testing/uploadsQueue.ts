import type { UploadState } from '@glassine/core/api/contracts/uploadsFields';
import { pause } from '@glassine/core/cancelling';
import { systemClock } from '@glassine/core/clock';
import { PART_PLAIN_BYTES, partCount } from '@glassine/core/crypto/contentSizes';
import type { Cipher } from '@glassine/core/crypto/primitives';
import { NO_PREVIEWS } from '@glassine/core/previews/previews';
import type { QueueStore } from '@glassine/core/uploads/queue/savedBatches';
import { UploadQueue, type QueueOptions } from '@glassine/core/uploads/queue/queue';
import { allUploads } from '@glassine/core/uploads/queue/snapshot';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import { HANDLES_ONLY } from '@glassine/core/uploads/picking/heldSources';
import type { OutgoingFile, Target } from '@glassine/core/uploads/sending/target';
import type { Payload } from '@glassine/core/uploads/sending/transfer';
import type { Upload } from '@glassine/core/uploads/queue/upload';
import { primitives } from './primitives';

/** Answers at once, as fake timers need. Its hash tells parts apart by their first bytes. */
export const instantCipher: Cipher = {
  ...primitives,
  encrypt: async (_key, plain) => [plain],
  sha256: async (plain) => plain.slice(0, 32),
};

export function queueFor(target: Target, options: Partial<QueueOptions> = {}): UploadQueue {
  return new UploadQueue({
    cipher: primitives,
    clock: systemClock,
    previews: { make: async () => NO_PREVIEWS },
    sources: HANDLES_ONLY,
    targetFor: () => target,
    ...options,
  });
}

export function addBatch(queue: UploadQueue, sources: SourceFile[]): Promise<string> {
  const entries = sources.map((source) => ({ source, name: source.name, folderId: null }));
  return queue.add({ targetId: 'studio', label: 'Studio' }, entries);
}

export const uploadsIn = (queue: UploadQueue): Upload[] => allUploads(queue.snapshot());

export function memoryQueueStore(held = new Map<string, string>()): QueueStore {
  const keys = (prefix: string): string[] =>
    [...held.keys()].filter((key) => key.startsWith(prefix));
  return {
    getJson: async (key) => JSON.parse(held.get(key) ?? 'null') ?? undefined,
    setJson: async (key, value) => void held.set(key, JSON.stringify(value)),
    keys: async (prefix) => keys(prefix),
    deleteAll: async (prefix) => keys(prefix).forEach((key) => held.delete(key)),
  };
}

const ZEROS = new Uint8Array(PART_PLAIN_BYTES);

/** A file of any number of parts that takes no memory. With no parts given, it is a small one. */
export function blankSource(name: string, parts?: number): SourceFile {
  const size = parts ? parts * PART_PLAIN_BYTES : 1000;
  return {
    name,
    mimeType: '',
    size,
    modifiedAt: 1,
    read: async (span) => ZEROS.subarray(0, span.end - span.start),
  };
}

interface HeldFile extends Pick<UploadState, 'status' | 'totalParts'> {
  name: string;
  parts: Set<number>;
  contentHash?: string;
}

export interface ScriptedTarget extends Target {
  files: Map<string, HeldFile>;
  /** Each call as it was made, such as "part 2 film.mov". */
  calls: string[];
  /** Runs before each call takes effect. It may wait or throw. */
  before(call: string, payload?: Payload): unknown;
}

/** A server of a few lines, for testing what the queue does and when. Each transfer takes a second. */
export function scriptedTarget(): ScriptedTarget {
  const files = new Map<string, HeldFile>();

  async function hear(verb: string, name = 'unknown', payload?: Payload): Promise<void> {
    target.calls.push(`${verb} ${name}`);
    await target.before(`${verb} ${name}`, payload);
    if (payload) await pause(systemClock, 1000, payload.signal);
  }

  function hold({ id, record, sizeBytes }: OutgoingFile): HeldFile {
    const fresh = { name: record.name, totalParts: partCount(sizeBytes), parts: new Set<number>() };
    const file = files.get(id) ?? { ...fresh, status: 'uploading' };
    files.set(id, file);
    return file;
  }

  const target: ScriptedTarget = {
    files,
    calls: [],
    before: () => undefined,
    async start(file) {
      await hear('start', file.record.name);
      const { parts, ...state } = hold(file);
      return { ...state, id: file.id, uploadedParts: 0, laterParts: [...parts], pictures: [] };
    },
    async sendPart(id, part, payload) {
      await hear(`part ${part}`, files.get(id)?.name, payload);
      files.get(id)?.parts.add(part);
    },
    sendPicture: (id, picture, payload) => hear(picture, files.get(id)?.name, payload),
    async complete(file) {
      await hear('complete', file.record.name);
      Object.assign(hold(file), { status: 'ready', contentHash: file.studio?.contentHash });
    },
    async sendWhole(file, _pictures, payload) {
      await hear('whole', file.record.name, payload);
      Object.assign(hold(file), { status: 'ready', contentHash: file.studio?.contentHash });
    },
    async stall(id, status) {
      await hear(status, files.get(id)?.name);
      Object.assign(files.get(id) ?? {}, { status });
    },
    async abort(id) {
      await hear('abort', files.get(id)?.name);
      if (files.get(id)?.status === 'ready') return { id, outcome: 'kept' };
      files.delete(id);
      return { id, outcome: 'removed' };
    },
  };
  return target;
}
