import type * as en from '../en/choosing';
import { counted, formatCount, formatDay, formatList, formatShortDay } from './format';

export const lists: typeof en.lists = {
  name: (name) => name || 'Auswahl',
  title: 'Ihre Listen',
  body: 'Wählen Sie eine Liste und haken Sie die Fotos an, die hineingehören.',
  change: 'Liste wechseln',
  together: 'Gemeinsam',
  shared: 'Alle Beteiligten sehen Ihre Auswahl und Ihren Namen.',
  due: (day) => `Bis ${formatDay(day)}`,
  dueInShort: (day) => `bis\u00a0${formatShortDay(day)}`,
  limits({ selectionMin: least, selectionMax: most }) {
    if (!most) return least ? `Mindestens ${formatCount(least)}` : '';
    if (!least) return `Bis zu ${formatCount(most)}`;
    return least === most
      ? `Genau ${formatCount(most)}`
      : `${formatCount(least)} bis ${formatCount(most)}`;
  },
  chosen: (count) => `${formatCount(count)} gewählt`,
  sent: 'Gesendet',
  pick: (list) => `Für ${list} wählen`,
  pickedBy: (names) =>
    `Gewählt von ${formatList(names.map((name) => (name === null ? 'Ihnen' : name || 'jemand anderem')))}`,
  tookOut: (name) => `Sie haben ein Foto entfernt, das ${name || 'jemand anderes'} gewählt hatte.`,
  undo: 'Rückgängig',
  reviewTitle: (list) => `„${list}“ prüfen`,
  sentTitle: (list) => `„${list}“ gesendet`,
  reviewBody: 'Gesendet werden die Fotos mit Haken.',
  reviewTogether:
    'Das ist Ihre gemeinsame Auswahl. Die Fotos mit Haken werden für Sie alle gesendet.',
  empty: 'Haken Sie die Fotos an, die in diese Liste gehören.',
  sharedNote: 'Das können alle lesen, die diese Liste teilen.',
  addFavourites: (count) => `${formatCount(count)} Favoriten übernehmen`,
};

export const finding: typeof en.finding = {
  title: 'Suchen und vergleichen',
  body: 'Haken Sie zwei bis vier Fotos an, um sie zu vergleichen.',
  name: 'Dateiname',
  found: (count) => (count > 0 ? counted(count, 'Foto') : 'Kein Foto heißt so.'),
  first: (shown, count) =>
    `Die ersten ${formatCount(shown)} von ${formatCount(count)}. Alle anderen finden Sie über den Namen.`,
  full: 'Sie können bis zu vier Fotos vergleichen.',
  compare: (count) => (count > 1 ? `${count} Fotos vergleichen` : 'Vergleichen'),
  startAgain: 'Von vorn',
  comparing: 'Nebeneinander',
};

export const mails: typeof en.mails = {
  stopped: {
    title: 'Sie bekommen diese E-Mails nicht mehr',
    body: 'Antworten, neue Versionen und Fristen dieses Studios sehen Sie weiterhin in Ihrer Galerie.',
    action: 'Wieder einschalten',
  },
  resumed: {
    title: 'Die E-Mails sind wieder eingeschaltet',
    body: 'Wir melden uns bei Antworten, neuen Versionen und fälligen Listen.',
    action: 'Abbestellen',
  },
  failed: 'An Ihren E-Mails hat sich nichts geändert',
};
