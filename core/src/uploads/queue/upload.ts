import { toBase64, type Base64 } from '../../bytes';
import type { HashedParts } from '../../crypto/contentHash';
import type { Cipher } from '../../crypto/primitives';
import { newId, newKey } from '../../crypto/random';
import { isStill } from '../../previews/kinds';
import { factsOf, type SourceFacts, type SourceFile } from '../picking/source';
import { isTemporaryCause, type Cause } from '../failures';

/** A `stalled` file resumes by itself in time. A `blocked` one needs something to change. */
type UploadStatus = 'waiting' | 'sending' | 'stalled' | 'blocked' | 'done' | 'cancelled';

interface FileIdentity {
  fileId: string;
  key: Base64;
}

/** Where a file goes in its batch's gallery. With none of these, it goes in no section. */
export interface GalleryPlace {
  sectionId?: string;
  byCaptureTime?: boolean;
  /** The id of the photo whose new version it is. */
  versionOf?: string;
}

/** One file in the queue. It is plain data, replaced at each change. */
export interface Upload extends FileIdentity {
  /** Stays the same when a changed source starts again under a new `fileId`. */
  id: string;
  batchId: string;
  folderId: string | null;
  /** The folders between `folderId` and the file that have yet to be made, outermost first. */
  newFolders?: string[];
  name: string;
  source: SourceFacts;
  status: UploadStatus;
  cause: Cause | null;
  /** The server may have heard of `fileId`. Saved before the first request leaves. */
  announced: boolean;
  /** Covers each part that has been read for sending. Saved before that part leaves. */
  hashed?: HashedParts;
  /** Plain bytes that the server has acknowledged. */
  sentBytes: number;
  /** Stalls since it last made headway. */
  stalls: number;
  startedAgain: boolean;
  /** Cancelled, or its source changed, and the server has yet to say that `fileId` is removed. */
  abandoned: boolean;
  /** For a photo whose pictures go first. It is in the Library from when this becomes `original`. */
  stage?: 'pictures' | 'original';
  galleryPlace?: GalleryPlace;
  /** The gallery has been given it, or is not to have it after all. */
  isPlaced?: boolean;
  /** The showing photo whose source this one replaced. It is removed once this has taken its place. */
  supersededId?: string;
}

export type Placement = Pick<Upload, 'name' | 'folderId' | 'newFolders'>;

/** A file, named and placed, ready to be queued. */
export interface Entry extends Placement {
  source: SourceFile;
  /** Blocks it from the start. */
  cause?: Cause | null;
  galleryPlace?: GalleryPlace;
  /** For the original of a photo that is showing already. */
  finishes?: FileIdentity & { hashed: HashedParts };
}

export const newIdentity = (cipher: Cipher): FileIdentity => ({
  fileId: newId(cipher),
  key: toBase64(newKey(cipher)),
});

/** A new version shows only once it is whole, and so does what needs its original to be seen. */
function firstStage({ finishes, galleryPlace, source }: Entry): Partial<Upload> {
  if (finishes) return { ...finishes, stage: 'original', announced: true };
  if (!galleryPlace) return {};
  const goesFirst = !galleryPlace.versionOf && isStill(source);
  return { galleryPlace, stage: goesFirst ? 'pictures' : undefined };
}

export function newUpload(cipher: Cipher, batchId: string, entry: Entry): Upload {
  const identity = newIdentity(cipher);
  return {
    ...identity,
    id: identity.fileId,
    batchId,
    folderId: entry.folderId,
    newFolders: entry.newFolders,
    name: entry.name,
    source: factsOf(entry.source),
    status: entry.cause ? 'blocked' : 'waiting',
    cause: entry.cause ?? null,
    announced: false,
    sentBytes: 0,
    stalls: 0,
    startedAgain: false,
    abandoned: false,
    ...firstStage(entry),
  };
}

export type UploadEvent =
  | { type: 'start' | 'finish' | 'hold' | 'retry' | 'relaunch' | 'abandon' | 'cancel' }
  | { type: 'show' | 'skipPictures' | 'placeInGallery' | 'removeSuperseded' }
  | { type: 'acknowledge'; sentBytes: number }
  | { type: 'fail'; cause: Cause }
  | { type: 'place'; folderId: string | null }
  | { type: 'redirect'; to: Placement }
  | { type: 'announce'; source: SourceFacts }
  | { type: 'locate'; uri: string }
  | { type: 'hash'; hashed: HashedParts }
  | { type: 'renew'; identity: FileIdentity }
  | { type: 'settle'; kept: boolean };

const UNFINISHED: UploadStatus[] = ['waiting', 'sending', 'stalled', 'blocked'];

const ALLOWED_FROM: Record<UploadEvent['type'], UploadStatus[]> = {
  start: ['waiting'],
  acknowledge: ['sending'],
  finish: ['sending'],
  show: ['sending'],
  skipPictures: ['sending'],
  placeInGallery: [...UNFINISHED, 'done', 'cancelled'],
  removeSuperseded: ['done', 'cancelled'],
  fail: ['waiting', 'sending'],
  hold: ['sending'],
  abandon: ['sending'],
  renew: ['sending'],
  announce: ['sending'],
  hash: ['sending'],
  retry: ['stalled', 'blocked'],
  relaunch: ['sending', 'stalled'],
  place: UNFINISHED,
  locate: UNFINISHED,
  redirect: ['blocked'],
  cancel: UNFINISHED,
  settle: ['cancelled'],
};

export const isUnfinished = ({ status }: Upload): boolean => UNFINISHED.includes(status);

export const hasFailed = ({ status }: Upload): boolean => ALLOWED_FROM.retry.includes(status);

export const awaitsFolder = (upload: Upload): boolean =>
  isUnfinished(upload) && Boolean(upload.newFolders?.length);

/** People can see the photo, and its original has yet to arrive. */
export const isShowing = (upload: Upload): boolean =>
  isUnfinished(upload) && (upload.stage === 'original' || upload.supersededId !== undefined);

/** It is in the Library, and has yet to be put in its gallery. */
export function awaitsPlacing(upload: Upload): boolean {
  const { galleryPlace, isPlaced, status, stage } = upload;
  if (!galleryPlace || isPlaced) return false;
  return status === 'done' || (stage === 'original' && isUnfinished(upload));
}

/** The server still has to be told something about it, so its batch is kept. */
export const hasWorkLeft = (upload: Upload): boolean =>
  upload.abandoned || awaitsPlacing(upload) || upload.supersededId !== undefined;

/** True while the file can still finish with no help. */
export const canFinishUnaided = (upload: Upload): boolean =>
  isUnfinished(upload) && upload.status !== 'blocked';

/** Whether a file that has yet to start would be refused for the same cause as another. */
export function sharesRefusal(upload: Upload, refused: Upload, cause: Cause): boolean {
  if (upload.status !== 'waiting' || upload.announced) return false;
  if (cause === 'request_closed' || cause === 'no_access') return true;
  if (cause === 'folder_gone') return upload.folderId === refused.folderId;
  const isOutOfRoom = cause === 'storage_full' || cause === 'request_full';
  return isOutOfRoom && upload.source.size >= refused.source.size;
}

/** A photo that is showing may have hearts, so a different file follows it as its new version. */
function asNewVersion({ stage, galleryPlace, fileId }: Upload): Partial<Upload> {
  if (stage !== 'original') return {};
  if (!galleryPlace) return { stage: undefined };
  const version = { ...galleryPlace, versionOf: fileId };
  return { stage: undefined, galleryPlace: version, isPlaced: false, supersededId: fileId };
}

function changesFrom(upload: Upload, event: UploadEvent): Partial<Upload> {
  const done = { status: 'done', sentBytes: upload.source.size, abandoned: false } as const;
  switch (event.type) {
    case 'start':
      return { status: 'sending' };
    case 'acknowledge': {
      const { sentBytes } = event;
      return { sentBytes, stalls: sentBytes > upload.sentBytes ? 0 : upload.stalls };
    }
    case 'finish':
      return done;
    case 'show':
      return { status: 'waiting', stage: 'original', stalls: 0 };
    case 'skipPictures':
      return { status: 'waiting', stage: undefined };
    case 'placeInGallery':
      return { isPlaced: true };
    case 'removeSuperseded':
      return { supersededId: undefined };
    case 'fail': {
      const { cause } = event;
      return {
        status: isTemporaryCause(cause) ? 'stalled' : 'blocked',
        cause,
        stalls: upload.stalls + 1,
      };
    }
    case 'hold':
    case 'retry':
    case 'relaunch':
      return { status: 'waiting', cause: null };
    case 'place':
      return { folderId: event.folderId, newFolders: undefined };
    case 'redirect':
      return { newFolders: undefined, ...event.to, status: 'waiting', cause: null };
    case 'announce':
      return { source: event.source, announced: true };
    case 'locate':
      return { source: { ...upload.source, uri: event.uri } };
    case 'hash':
      return { hashed: event.hashed };
    case 'abandon':
      return { abandoned: upload.announced };
    case 'renew': {
      const unheardOf = { announced: false, abandoned: false, sentBytes: 0, hashed: undefined };
      return { ...event.identity, ...unheardOf, ...asNewVersion(upload), startedAgain: true };
    }
    case 'cancel':
      return { status: 'cancelled', cause: null, abandoned: upload.announced };
    case 'settle':
      return event.kept ? done : { abandoned: false };
  }
}

/** The state machine. An event that a status does not allow, such as a late receipt, changes nothing. */
export function advance(upload: Upload, event: UploadEvent): Upload {
  if (!ALLOWED_FROM[event.type].includes(upload.status)) return upload;
  return { ...upload, ...changesFrom(upload, event) };
}
