import { VERDICTS } from '@glassine/core/api/contracts/clientActions';
import {
  listActionRecords,
  RECORDS_PER_PAGE,
  type ActionRecord,
  type RecordKind,
} from '@glassine/core/api/contracts/exporting';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { OLDEST_ACTION_FIRST } from '../activity/picks';
import type { Area } from '../area';
import { readPage } from '../db/paging';
import { clientActions as actions } from '../db/schema/activity';
import { galleryLists as lists } from '../db/schema/choosing';
import { visitors } from '../db/schema/visitors';
import { requireGallery } from '../galleries/access';
import { route } from '../http/route';

const TYPES: Record<RecordKind, ActionRecord['type'][]> = {
  picks: ['heart', 'pick', ...VERDICTS],
  comments: ['comment'],
  selections: ['selection'],
};

const columns = {
  ...getTableColumns(actions),
  type: sql<ActionRecord['type']>`${actions.type}`,
  client: sql<string>`coalesce(${visitors.label}, ${visitors.email}, ${actions.clientLabel})`,
  email: visitors.email,
  list: { id: lists.id, nameEnc: lists.nameEnc, selectionMax: lists.selectionMax },
};

export const exportingArea: Area = {
  routes: [
    // Unlike the screens' lists, it leaves in what concerns a photo or a list that has gone.
    route(listActionRecords, async ({ db }, { caller, params: { id }, query: { kind, after } }) => {
      await requireGallery(db, caller, id, 'viewer');
      const { rows, next } = await readPage<ActionRecord & { sequence: number }>(
        OLDEST_ACTION_FIRST,
        { after, size: RECORDS_PER_PAGE[kind] },
        ({ where, orderBy, limit }) =>
          db
            .select(columns)
            .from(actions)
            .leftJoin(visitors, eq(visitors.id, actions.visitorId))
            .leftJoin(lists, eq(lists.id, actions.listId))
            .where(and(eq(actions.galleryId, id), inArray(actions.type, TYPES[kind]), where))
            .orderBy(...orderBy)
            .limit(limit),
      );
      return { records: rows, next };
    }),
  ],
};
