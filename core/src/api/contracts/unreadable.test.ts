import { expect, test } from 'vitest';
import * as z from 'zod';
import { DecryptionError, NewerFormatError } from '../../crypto/DecryptionError';
import { offline } from '../errors';
import { openEach, orUnreadable } from './unreadable';

const row = z.object({ id: z.string(), at: z.number(), layout: z.enum(['grid', 'list']) });
const rows = z.array(orUnreadable(row, ['id', 'at']));
const known = { id: 'a', at: 1, layout: 'grid' };
const later = { id: 'b', at: 2, layout: 'mosaic' };

test('a row with an unknown value keeps its place, and the rest are read', () => {
  expect(rows.parse([later, known])).toEqual([{ id: 'b', at: 2, unreadable: 'newer' }, known]);
});

test('the server and the API reference are held to the whole row', () => {
  expect(z.safeEncode(rows, [later]).success).toBe(false);
  expect(z.toJSONSchema(rows)).toEqual(z.toJSONSchema(z.array(row)));
});

test('a newer or damaged row is set aside, but any other failure is the whole list’s', async () => {
  const failures = { c: new NewerFormatError('title'), d: new DecryptionError('title') };
  const open = async ({ id }) => (failures[id] ? Promise.reject(failures[id]) : { title: id });
  const list = rows.parse([known, later, { ...known, id: 'c' }, { ...known, id: 'd' }]);
  expect(await openEach(list, ['id', 'at'], open)).toEqual([
    { title: 'a' },
    { id: 'b', at: 2, unreadable: 'newer' },
    { id: 'c', at: 1, unreadable: 'newer' },
    { id: 'd', at: 1, unreadable: 'damaged' },
  ]);
  await expect(openEach(list, ['id'], () => Promise.reject(offline()))).rejects.toThrow('offline');
});
