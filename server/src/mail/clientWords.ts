import type { Language } from '@glassine/core/rules/languages';
import { de } from './words/de';
import { en } from './words/en';
import { es } from './words/es';
import { fr } from './words/fr';

export type ClientWords = typeof en;

export const CLIENT_WORDS: Record<Language, ClientWords> = { en, de, fr, es };
