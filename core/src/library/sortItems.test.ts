import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { namesOf, testFile, testFolder } from '../../../dev/testing/libraryItems';
import { SORT_FIELDS, createSorter, sortItems } from './sortItems';

it('orders names as people read them, with folders first', () => {
  const names = ['a.jpg', 'a (2).jpg', 'Éclair.jpg', 'fig.jpg', 'IMG_2.jpg', 'img_10.jpg'];
  const items = [...names.toReversed().map((name) => testFile(name)), testFolder('Zoo')];
  expect(namesOf(sortItems(items, { by: 'name', descending: false }))).toEqual(['Zoo', ...names]);
  expect(namesOf(sortItems(items, { by: 'name', descending: true }))).toEqual([
    'Zoo',
    ...names.toReversed(),
  ]);
});

it('orders by the camera’s clock, a burst by name, and the undated by when they were added', () => {
  const shot = (name: string, capturedAt?: string) =>
    testFile(name, { record: { name, capturedAt }, createdAt: Date.UTC(2027, 5, 1) });
  const items = [
    shot('a scan.jpg'),
    shot('B_10.jpg', '2027-01-04T09:30:00'),
    shot('B_9.jpg', '2027-01-04T09:30:00'),
    shot('Z_1.jpg', '2027-01-04T09:12:30-08:00'),
  ];
  expect(namesOf(sortItems(items, { by: 'captured', descending: false }))).toEqual([
    'Z_1.jpg',
    'B_9.jpg',
    'B_10.jpg',
    'a scan.jpg',
  ]);
});

const CLOCKS: Record<string, Record<string, string>> = {
  'a burst by its fractions of a second': {
    'DSC_9998.jpg': '12:00:00.095',
    'DSC_9999.jpg': '12:00:00.10',
    'DSC_0001.jpg': '12:00:00.55',
  },
  'a video between the photos': {
    'c.jpg': '12:00:00+02:00',
    'b.mp4': '10:05:00Z',
    'a.jpg': '12:10:00+02:00',
  },
  'cameras in two zones': { 'b.jpg': '21:00:00+02:00', 'a.jpg': '15:01:00-04:00' },
  'a camera with no zone beside the one that it agrees with': {
    'd.jpg': '21:00:00+02:00',
    'c.jpg': '21:00:30',
    'b.jpg': '15:01:00-04:00',
    'a.jpg': '21:02:00',
  },
  'it beside the other': {
    'c.jpg': '21:00:00+02:00',
    'b.jpg': '15:00:30',
    'a.jpg': '15:01:00-04:00',
  },
  'half-hour zones': { 'c.jpg': '17:29:00+05:30', 'b.mp4': '12:00:00Z', 'a.jpg': '08:31:00-03:30' },
  'a phone’s video among photos with no zone, shot where this device is': {
    'c.jpg': '12:00:00',
    'b.mp4': '03:05:00Z',
    'a.jpg': '12:10:00',
  },
  'a video from a camera that knows no zone, and calls its clock UTC': {
    'c.jpg': '12:00:00',
    'b.mp4': '12:05:00Z',
    'a.jpg': '12:10:00',
  },
};

const shotAt = ([name, time]: string[]) =>
  testFile(name, { record: { name, capturedAt: `2026-06-13T${time}` } });

it.each(Object.entries(CLOCKS))('orders %s', (_, times) => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  onTestFinished(() => void vi.unstubAllEnvs());
  const items = Object.entries(times).map(shotAt).reverse();
  expect(namesOf(sortItems(items, { by: 'captured', descending: false }))).toEqual(
    Object.keys(times),
  );
});

it('orders by size and by date added', () => {
  const [thin, fat] = [testFolder('thin'), testFolder('fat')];
  const items = [
    thin,
    fat,
    testFile('big', { sizeBytes: 9e9 }),
    testFile('small', { sizeBytes: 9 }),
  ];
  const bySize = createSorter({ by: 'size', descending: true }, (id) => (id === fat.id ? 5 : 1))(
    items,
  );
  expect(namesOf(bySize)).toEqual(['fat', 'thin', 'big', 'small']);
  expect(namesOf(sortItems(items, { by: 'added', descending: true }))).toEqual([
    'fat',
    'thin',
    'small',
    'big',
  ]);
});

it('orders a folder that keeps changing as a fresh sort would', () => {
  const pool = [...'qwerty123'].flatMap((name, index) => [
    testFolder(name),
    testFile(name, { sizeBytes: index % 3 }),
    testFile(name.toUpperCase(), { sizeBytes: index % 2 }),
  ]);
  pool.push(...Object.values(CLOCKS).flatMap(Object.entries).map(shotAt));
  const orders = fc.record({ by: fc.constantFrom(...SORT_FIELDS), descending: fc.boolean() });
  fc.assert(
    fc.property(orders, fc.array(fc.shuffledSubarray(pool)), (order, states) => {
      const sort = createSorter(order);
      const ids = (items: typeof pool) => items.map(({ id }) => id);
      for (const items of states) expect(ids(sort(items))).toEqual(ids(sortItems(items, order)));
    }),
    { seed: 6 },
  );
});
