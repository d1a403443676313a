import * as restoring from '@glassine/core/api/contracts/restoring';
import { OWNER, row, UNLOCKED, type Row } from './row';
import type { Studio } from './studio';

/** Each of these reaches only the caller's own studio and journal. */
export const restoringRows = ({ workspaceId }: Studio): Row[] => [
  row(restoring.readJournal, UNLOCKED, { query: { since: 0 } }),
  row(restoring.replayJournal, UNLOCKED, { body: { entries: [] } }),
  row(restoring.listPlacings, OWNER, { params: { id: workspaceId }, query: {} }),
  row(restoring.getPause, UNLOCKED),
  row(restoring.listPausedLinks, UNLOCKED, { query: {} }),
  row(restoring.postResumption, UNLOCKED, { body: { restoredAt: 0, exceptIds: [] } }),
];
