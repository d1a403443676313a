import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { comparableName, createNamer, itemName, repairName } from './names';

const refusalOf = (name: string) => itemName.safeParse(name).error?.issues[0]?.message;

describe('a typed name', () => {
  it('has 1 to 255 characters and no slash', () => {
    expect(refusalOf('  ')).toBe('Enter a name.');
    expect(refusalOf('24/7')).toBe('Names can’t contain “/”.');
    expect(refusalOf('📷'.repeat(255))).toBeUndefined();
    expect(refusalOf('a'.repeat(256))).toBe('Names can be at most 255 characters.');
  });

  it.each(['👨‍👩‍👧 family', '結婚式 2027', 'حفل الزفاف', 'می\u200cخواهم'])(
    'keeps %s as it is',
    (name) => {
      expect(itemName.parse(name)).toBe(name);
    },
  );
});

describe('duplicates', () => {
  it('are numbered before the extension, whatever their case or composition', () => {
    const freeName = createNamer(['Café.jpg', 'café (2).JPG', 'Shoot 4.1']);
    expect(freeName('CAFE\u0301.jpg')).toBe('CAFE\u0301 (3).jpg');
    expect(freeName('Shoot 4.1', 'folder')).toBe('Shoot 4.1 (2)');
    expect(freeName('Cafe.jpg')).toBe('Cafe.jpg');
  });

  it('always end up valid and distinct', () => {
    const name = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.constantFrom('a.jpg', 'A (2).jpg', `${'x'.repeat(251)}.jpg`),
    );
    fc.assert(
      fc.property(fc.array(name), (picked) => {
        const freeName = createNamer([]);
        const names = picked.map((one) => freeName(repairName(one)));
        expect(names.map(refusalOf).filter(Boolean)).toEqual([]);
        expect(new Set(names.map(comparableName)).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});
