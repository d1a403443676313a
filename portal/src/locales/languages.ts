import type { Language } from '@glassine/core/rules/languages';
import * as deFirst from './de/first';
import * as deLater from './de/later';
import * as enFirst from './en/first';
import * as enLater from './en/later';
import * as esFirst from './es/first';
import * as esLater from './es/later';
import * as frFirst from './fr/first';
import * as frLater from './fr/later';

const en = { ...enFirst, ...enLater };

/** No page imports this. It is where a language that lacks a topic fails the type check. */
export const WORDS: Record<Language, typeof en> = {
  en,
  de: { ...deFirst, ...deLater },
  fr: { ...frFirst, ...frLater },
  es: { ...esFirst, ...esLater },
};
