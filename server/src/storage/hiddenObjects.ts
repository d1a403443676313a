import { inArray } from 'drizzle-orm';
import { fileObjects } from '../db/schema/uploads';
import { defineJob, NIGHTLY } from '../jobs/job';

const OUR_KEY = /^[\da-f-]{36}(\.[\da-f-]{36})?$/;

/**
 * Frees what release 1.0, or a deletion that was cut short, only hid in a versioned bucket. An object
 * that still has a row was hidden by someone else, and is left for them to bring back.
 */
export const deleteHiddenObjects = defineJob({
  name: 'deleteHiddenObjects',
  schedule: NIGHTLY,
  async run({ db, objects }) {
    for await (const keys of objects.listHidden?.() ?? []) {
      const { key } = fileObjects;
      const rows = await db.select({ key }).from(fileObjects).where(inArray(key, keys));
      const needed = new Set(rows.map((row) => row.key));
      await objects.delete(keys.filter((one) => OUR_KEY.test(one) && !needed.has(one)));
    }
  },
});
