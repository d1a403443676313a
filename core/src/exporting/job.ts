import dayjs from 'dayjs';
import type { TaskDevice } from '../background/tasks';
import type { Clock } from '../clock';
import type { Problem } from './run';
import { diskName } from './saving/ledger';
import type { ExportFolder } from './saving/exportFolder';
import type { ZipSaver } from './saving/toZips';
import type { ClientAddress, Unsent } from './scope';

/** In the vault. A device has one export at a time. */
export const EXPORT_PREFIX = 'export-1/';
export const JOB_KEY = `${EXPORT_PREFIX}job`;
export const LEDGER_PREFIX = `${EXPORT_PREFIX}saved/`;

export interface ExportDevice extends TaskDevice {
  clock: Clock;
  unsent?(): Promise<Unsent>;
}

export type Way = 'folder' | 'zips';
export type Outlet = { folder: ExportFolder } | { zips: ZipSaver };

export interface Summary {
  files: number;
  sizeBytes: number;
  galleries: number;
  signedPdfs: number;
  problemCount: number;
  /** The first few. */
  problems: Problem[];
}

export interface ExportChoice {
  /** The client's name, or the owner's. */
  title: string;
  /** Null for the whole studio. */
  client: ClientAddress | null;
  way: Way;
}

export interface ExportJob extends ExportChoice {
  /** Of its folder on the disk. */
  name: string;
  step: 'preparing' | 'files' | 'records';
  doneBytes: number;
  totalBytes: number;
  doneRecords: number;
  totalRecords: number;
  savedZips: number;
  /** Set once a run has reached the end. */
  summary?: Summary;
}

export function newJob(choice: ExportChoice, now: number): ExportJob {
  const stem = choice.client ? [...choice.title].slice(0, 40).join('') : 'Glassine';
  return {
    ...choice,
    name: diskName(`${stem} export ${dayjs(now).format('YYYY-MM-DD HH.mm.ss')}`, 'folder'),
    step: 'preparing',
    doneBytes: 0,
    totalBytes: 0,
    doneRecords: 0,
    totalRecords: 0,
    savedZips: 0,
  };
}
