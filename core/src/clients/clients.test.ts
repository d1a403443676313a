import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFile, testFolder, TEST_WORKSPACE_ID } from '../../../dev/testing/libraryItems';
import { ItemTree } from '../library/itemTree';
import { indexClients } from './belongings';
import { BLANK_CLIENT, clientDetails, dialled } from './client';
import { dateOrder, nameOrder, sortedBy } from './listing';
import { mergedRecord } from './mergeClients';
import { clientUses, shootUses, totalBytes } from './storageUse';
import { likelyClient, nameFromTitle } from './suggestions';

test.each([
  ['Ana & Ben', 'Ana & Ben'],
  ['2026-06-13 Ana & Ben’s wedding – Proofs', 'Ana & Ben'],
  ['20260613_Rossi Wedding Day 2', 'Rossi'],
  ['The wedding of Inês and Marco', 'Inês and Marco'],
  ['Proofs: Kiln & Co', 'Kiln & Co'],
  ['Smith-Jones portraits 2026 (final)', 'Smith-Jones'],
  ['Rossi wedding, chosen by Ana', 'Rossi'],
  ['Offshoot', 'Offshoot'],
  ['Wedding', 'Wedding'],
])('“%s” names a client “%s”', (title, name) => {
  expect(nameFromTitle(title)).toBe(name);
});

test('details are tidied as people paste them, and a blank person is left out', () => {
  const people = [
    {
      name: ' Ana  Silva ',
      email: 'Ana Silva <ANA@Example.com> ',
      phone: '\u202a+44 7700 900118\u202c',
    },
    { name: '', email: ' ', phone: '' },
  ];
  expect(clientDetails.parse({ ...BLANK_CLIENT, name: ' Ana\n& Ben', people })).toMatchObject({
    name: 'Ana & Ben',
    people: [{ name: 'Ana Silva', email: 'ana@example.com', phone: '+44 7700 900118' }],
  });
});

test.each([
  ['email', 'ana.example.com'],
  ['email', 'Ana <ana@example.com>, Ben <ben@example.com>'],
  ['phone', 'ask Ben'],
  ['phone', '07700 900118 / 07700 900574'],
])('the %s “%s” is refused beside its field', (field, typed) => {
  const people = [{ name: 'Ana', email: '', phone: '', [field]: typed }];
  const { error } = clientDetails.safeParse({ ...BLANK_CLIENT, name: 'Ana', people });
  expect(error.issues).toMatchObject([{ path: ['people', 0, field] }]);
});

test('a number is dialled without its punctuation, trunk zero or extension', () => {
  expect(dialled('+44 (0)20 7946-0018 ext. 4')).toBe('+442079460018');
  expect(dialled('(020) 7946 0018')).toBe('02079460018');
});

test('a merge loses no person’s detail, note, date or piece of work', () => {
  const some = (...values) => fc.constantFrom('', ...values);
  const record = fc.record({
    name: fc.constant('Ana'),
    people: fc.array(
      fc.record({
        name: some('Ana', 'Ben'),
        email: some('a@x.io', 'b@x.io'),
        phone: some('123', '456'),
      }),
      { maxLength: 4 },
    ),
    shootDate: fc.constantFrom(null, '2025-01-02', '2026-06-13'),
    notes: some('Linen album', 'No flash'),
    filedIds: fc.subarray(['1', '2', '3']),
  });
  const factsOf = ({ people, shootDate, notes, filedIds }) =>
    [
      ...people.flatMap(Object.values),
      shootDate?.slice(0, 4),
      notes,
      ...filedIds.map((id) => `"${id}"`),
    ].filter(Boolean);
  const property = fc.property(record, record, (one, other) => {
    const merged = JSON.stringify(
      mergedRecord({ ...BLANK_CLIENT, ...one }, { ...BLANK_CLIENT, ...other }),
    );
    for (const fact of [...factsOf(one), ...factsOf(other)]) expect(merged).toContain(fact);
  });
  fc.assert(property, { seed: 22 });
});

test('storage counts each file once, under the nearest folder that is a client’s', () => {
  const year = testFolder('2026');
  const agency = testFolder('Agency', { parentId: year.id });
  const brand = testFolder('Brand', { parentId: agency.id });
  const library = new ItemTree();
  const files = [year, agency, brand].map(({ id }, at) =>
    testFile('a.jpg', { parentId: id, sizeBytes: 10 ** at }),
  );
  for (const item of [year, agency, brand, ...files]) library.set(item.id, item);
  const clients = [agency, brand].map(({ id, name }) => ({
    ...BLANK_CLIENT,
    id: name,
    name,
    workspaceId: TEST_WORKSPACE_ID,
    filedIds: [id],
  }));
  const index = indexClients({
    clients,
    galleries: [],
    links: [],
    requests: [],
    signatures: [],
    libraryOf: () => library,
  });

  const shoots = shootUses(library, clients, index);
  expect(totalBytes(shoots)).toBe(111);
  expect(clientUses(shoots).map(({ client, sizeBytes }) => [client.name, sizeBytes])).toEqual([
    ['Agency', 10],
    ['Brand', 100],
  ]);
});

test('a gallery of a client’s photos is offered to them, unless its title names another', () => {
  const shoot = testFolder('Spring menu');
  const photo = testFile('a.jpg', { parentId: shoot.id });
  const library = new ItemTree();
  for (const item of [shoot, photo]) library.set(item.id, item);
  const here = { workspaceId: TEST_WORKSPACE_ID };
  const clients = [
    { ...BLANK_CLIENT, ...here, id: '1', name: 'Nordlys', filedIds: [shoot.id] },
    { ...BLANK_CLIENT, ...here, id: '2', name: 'Kiln' },
  ];
  const none = { galleries: [], links: [], requests: [], signatures: [] };
  const index = indexClients({ ...none, clients, libraryOf: () => library });
  const offered = (title) =>
    likelyClient(clients, { ...here, title, firstPictureId: photo.id }, [], index).name;
  expect(['Finals', 'Plates for Kiln'].map(offered)).toEqual(['Nordlys', 'Kiln']);
});

test('lists sort by name as people read, and by date from what is next', () => {
  expect(sortedBy(['Zoë', 'shoot 10', 'Émile', 'Shoot 2'], nameOrder)).toEqual([
    'Émile',
    'Shoot 2',
    'shoot 10',
    'Zoë',
  ]);
  expect(sortedBy([null, 1, 30, 9, 10], (at) => dateOrder(at, 10))).toEqual([10, 30, 9, 1, null]);
});
