import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { LocalStorage } from '../../types/general';

async function openDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  await database.execAsync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value BLOB NOT NULL);
  `);
  return database;
}

export function createStorage(name = 'glassine.db'): LocalStorage {
  let opening: Promise<SQLiteDatabase> | undefined;
  const open = (): Promise<SQLiteDatabase> => (opening ??= openDatabase(name));

  return {
    async get(key) {
      const database = await open();
      const row = await database.getFirstAsync<{ value: Uint8Array<ArrayBuffer> }>(
        'SELECT value FROM entries WHERE key = ?',
        key,
      );
      return row?.value;
    },
    async set(key, value) {
      const database = await open();
      await database.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, value);
    },
    async delete(key) {
      const database = await open();
      await database.runAsync('DELETE FROM entries WHERE key = ?', key);
    },
    async keys(prefix) {
      const database = await open();
      const rows = await database.getAllAsync<{ key: string }>(
        'SELECT key FROM entries WHERE key BETWEEN ? AND ? ORDER BY key',
        prefix,
        `${prefix}\u{10FFFF}`,
      );
      return rows.map((row) => row.key);
    },
    async clear() {
      const database = await open();
      await database.execAsync('DELETE FROM entries');
    },
  };
}
