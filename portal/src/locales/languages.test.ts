import { ApiError, transportFailure } from '@glassine/core/api/errors';
import { email } from '@glassine/core/api/contracts/miniFields';
import { visitorLabel } from '@glassine/core/api/contracts/visitors';
import { LANGUAGES } from '@glassine/core/rules/languages';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { WORDS } from './languages';
import { PAGE_HEADS } from './pageHeads';

const inEach = (say) => [WORDS.en, WORDS.de, WORDS.fr, WORDS.es].map(say);

it.each(LANGUAGES)(
  'writes counts, plurals, percentages and dates as Intl does, in %s',
  (language) => {
    const { counted, formatCount, formatDate, formatPercent } = WORDS[language];
    const locale = PAGE_HEADS[language].lang;
    const counts = fc.oneof(fc.nat(3), fc.nat(20_000), fc.nat());
    fc.assert(
      fc.property(
        counts,
        fc.nat(100),
        fc.integer({ min: 0, max: 1e13 }),
        (count, percent, time) => {
          const plural = new Intl.PluralRules(locale).select(count) === 'one' ? 'one' : 'many';
          expect(formatCount(count)).toBe(count.toLocaleString(locale));
          expect(counted(count, 'one', 'many')).toBe(`${formatCount(count)} ${plural}`);
          expect(formatPercent(percent)).toBe(
            (percent / 100)
              .toLocaleString(locale, { style: 'percent' })
              .replace('\u202f', '\u00a0'),
          );
          expect(formatDate(time).replace('1er', '1')).toBe(
            new Date(time).toLocaleDateString(locale, { dateStyle: 'long' }),
          );
        },
      ),
      { seed: 1 },
    );
  },
);

it('writes sizes, lists and days in each language', () => {
  expect(inEach((words) => words.formatBytes(12_100_000))).toEqual([
    '12.1 MB',
    '12,1 MB',
    '12,1 Mo',
    '12,1 MB',
  ]);
  expect(WORDS.fr.formatShare(2.6e9, 5.9e9)).toEqual({ part: '2,6', whole: '5,9 Go' });
  expect(inEach((words) => words.formatList(['Ana', 'Ben', 'Inés']))).toEqual([
    'Ana, Ben and Inés',
    'Ana, Ben und Inés',
    'Ana, Ben et Inés',
    'Ana, Ben e Inés',
  ]);
  expect(inEach((words) => words.formatDay('2027-03-01'))).toEqual([
    '1 March 2027',
    '1. März 2027',
    '1er mars 2027',
    '1 de marzo de 2027',
  ]);
});

it('translates the dateline that the app suggested, and leaves the studio’s own', () => {
  expect(WORDS.de.formatDateline('14 June 2026')).toBe('14. Juni 2026');
  expect(WORDS.de.formatDateline('Lake Como, 14 June 2026')).toBe('Lake Como, 14 June 2026');
  expect(WORDS.de.formatDateline('10 Years 2026')).toBe('10 Years 2026');
});

it.each(['de', 'fr', 'es'])('passes on no error’s English in %s, whatever its code', (language) => {
  const { errors } = WORDS[language];
  const codes = fc.oneof(fc.string(), fc.constantFrom('wrong_code', 'constructor'));
  fc.assert(
    fc.property(fc.nat(599), codes, (status, code) => {
      expect(errors.refusal(new ApiError(status, code, 'English'))).toMatch(/^(?!English).+\.$/);
    }),
    { seed: 1 },
  );
});

it('says what was wrong, and how long to wait', () => {
  const { errors } = WORDS.de;
  const faultOf = (rule, typed) => errors.input(rule.safeParse(typed).error.issues[0]);
  expect(errors.refusal(transportFailure('offline'))).toBe('Sie sind offline');
  expect(errors.refusal(new ApiError(429, 'code_locked', '', 841))).toContain('in 15 Minuten');
  expect(faultOf(email, 'ana')).toContain('name@example.com');
  expect(faultOf(visitorLabel, ' ')).toBe('Bitte füllen Sie dieses Feld aus.');
  expect(faultOf(visitorLabel, 'a'.repeat(61))).toBe('Bitte höchstens 60 Zeichen.');
});
