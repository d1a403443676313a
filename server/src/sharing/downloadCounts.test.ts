import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { linkRows } from './linkLists';

const server = await startTestServer();
afterAll(() => server.close());

test('listing links reads a busy one’s downloads once, however many links there are', async () => {
  const open = await newStudio(server);
  const [{ id }] = await addFiles(open, ['a.jpg']);
  const [busy] = await Promise.all(Array.from({ length: 10 }, () => shareItems(open, [id])));
  const { visitor } = await visit(server, busy.url);
  await server.pool.query(
    `insert into link_downloads (link_id, visitor_id, file_count, downloaded_at)
     select $1, $2, 2, now() from generate_series(1, 2000)`,
    [busy.linkId, visitor.id],
  );
  await server.pool.query('analyze link_downloads');

  await server.ctx.db.transaction(async (db) => {
    async function rowsRead() {
      const { rows } = await db.execute(sql`select seq_tup_read + idx_tup_fetch as count
        from pg_stat_xact_user_tables where relname = 'link_downloads'`);
      return Number(rows[0].count);
    }
    const before = await rowsRead();
    const reader = { workspaceId: open.workspace.id, userId: open.account.userId };
    const links = await linkRows.find({ ...server.ctx, db }, reader, { orderBy: [], limit: 50 });
    expect(links.map((link) => link.downloadCount).sort()).toEqual([...Array(9).fill(0), 4000]);
    expect((await rowsRead()) - before).toBeLessThan(2100);
  });
});
