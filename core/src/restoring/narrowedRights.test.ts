import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AUDIENCES,
  hasWholeFiles,
  isForGuests,
  linkRights,
  may,
  mayDownload,
  RIGHTS_OF,
  STANDARD_RIGHTS,
} from '../rules/linkRights';
import { narrowedRights } from './narrowedRights';

const SECTIONS = [1, 2, 3].map((last) => `00000000-0000-4000-8000-00000000000${last}`);
const PERMISSIONS = [
  'hearts',
  'comments',
  'selections',
  'hiding',
  'sharedComments',
  'approval',
  'earlierVersions',
];

const changes = fc.record(
  {
    ...Object.fromEntries(
      [...PERMISSIONS, 'watermark', 'wholeFiles'].map((name) => [name, fc.boolean()]),
    ),
    sectionIds: fc.subarray(SECTIONS),
    downloads: fc.constantFrom('originals', 'web', 'none'),
  },
  { requiredKeys: [] },
);
const anyRights = fc
  .tuple(fc.constantFrom(STANDARD_RIGHTS, ...AUDIENCES.map((one) => RIGHTS_OF[one])), changes)
  .map(([rights, changed]) => ({ ...rights, ...changed }));

const allowedBy = (rights) => [
  ...PERMISSIONS.map((permission) => may(rights, permission)),
  ...SECTIONS.map((id) => rights.sectionIds?.includes(id) ?? true),
  mayDownload(rights, 'original'),
  mayDownload(rights, 'web'),
  hasWholeFiles(rights),
  !rights.watermark,
  !isForGuests(rights),
];

test('narrowed rights allow exactly what both allow', () => {
  fc.assert(
    fc.property(anyRights, anyRights, (current, later) => {
      const byBoth = allowedBy(current).map((allowed, index) => allowed && allowedBy(later)[index]);
      expect(allowedBy(linkRights.parse(narrowedRights(current, later)))).toEqual(byBoth);
    }),
    { seed: 1, numRuns: 500 },
  );
});
