import type * as en from '../en/downloads';
import { counted, formatCount } from './format';

export const downloads: typeof en.downloads = {
  one: { original: 'Original herunterladen', web: 'In Webgröße herunterladen' },
  saved: (name) => `${name} heruntergeladen`,
  notSaved: (name, cause) => `${name} wurde nicht heruntergeladen. ${cause}`,
  scope: 'Was möchten Sie herunterladen?',
  scopes: {
    everything: 'Alles',
    favourites: 'Favoriten',
    selection: 'Auswahl',
    section: 'Ein Abschnitt',
    picked: 'Markierte',
  },
  whichSection: 'Welcher Abschnitt',
  quality: 'Größe',
  original: { label: 'Originalgröße', use: 'Volle Qualität, zum Drucken und Aufheben' },
  web: { label: 'Webgröße', use: 'Fürs Handy und zum Teilen' },
  photosOnly: 'Nur Fotos',
  inFileName: {
    picked: 'Markierte',
    favourites: 'Favoriten',
    selection: 'Auswahl',
    web: 'Webgröße',
  },
  numbered: (number, count) => `${number} von ${count}`,
  start: 'ZIP herunterladen',
  startPart: (count) => `${formatCount(count)} schon jetzt laden`,
  partName: (name, count, total) => `${count} von ${total} - ${name}`,
  awaited: (count, web) =>
    `${web ? counted(count, 'Foto') : counted(count, 'Original', 'Originale')} ${count === 1 ? 'ist' : 'sind'} noch unterwegs.`,
  comeBack: {
    original: 'Kommen Sie später für alles wieder oder wählen Sie jetzt die Webgröße.',
    web: 'Kommen Sie später wieder, dann ist alles da.',
  },
  notWhole: 'Diese ZIP-Datei enthält nur die übrigen.',
  cancel: 'Download abbrechen',
  cancelled: 'Download abgebrochen.',
  keepBrowsing: 'Weiter stöbern',
  progress: ({ part, whole }) => `${part} von ${whole}`,
  leftOut: 'Für einige Dateien ist diese Seite zu alt. Sie fehlen in diesem Download.',
  stillTrying: 'Der Download geht von selbst weiter.',
  incomplete: 'Was schon gespeichert wurde, ist unvollständig. Bitte löschen Sie es.',
  someGone: (count) =>
    `Der Absender hat ${counted(count, 'Datei', 'Dateien')} entfernt. Diese ZIP-Datei enthält den Rest.`,
  nothingLeft: 'Der Absender hat diese Dateien entfernt.',
  stages: {
    waiting: { title: 'Download abgebrochen' },
    running: {
      title: 'Download läuft',
      description: 'Lassen Sie diese Seite offen, bis er fertig ist.',
    },
    saved: { title: 'Download fertig', description: 'Sie finden alles in Ihren Downloads.' },
    failed: { title: 'Der Download wurde nicht fertig' },
  },
  parts: (count) => ({
    title: `Download in ${count} Teilen`,
    description:
      'Dieser Browser kann keine so große ZIP-Datei speichern. Speichern Sie die Teile nacheinander.',
  }),
  partActions: {
    waiting: 'Speichern',
    running: 'Abbrechen',
    saved: 'Noch einmal',
    failed: 'Wiederholen',
  },
  picking: {
    start: 'Einzelne',
    change: 'Markierung ändern',
    hint: 'Bitte antippen',
    count: (count) => `${formatCount(count)} markiert`,
  },
  roll: {
    saveAll: (count) => `${formatCount(count)} in Fotos sichern`,
    saveRest: (count) => `Noch ${formatCount(count)} in Fotos sichern`,
    savedBefore: (count, total) =>
      `${formatCount(count)} von ${formatCount(total)} schon gesichert`,
    afresh: 'Von vorn',
    leftOut: (count) =>
      `${counted(count, 'Datei', 'Dateien')} kann dieses Handy nicht in Fotos sichern. Die ZIP-Datei enthält alles.`,
    how: 'Tippen Sie auf die Schaltfläche und wählen Sie dann „Sichern“ oder Ihre Foto-App.',
    range: (first, last, total) => `${first < last ? `${first}–${last}` : last} von ${total}`,
    saveThese: (count) => (count === 1 ? 'Jetzt sichern' : `Diese ${count} sichern`),
    step: (step, steps) =>
      `Schritt ${step} von ${steps}. Sie können auch später an dieser Stelle weitermachen.`,
    finished: (count) => (count === 1 ? 'Gesichert' : `Alle ${formatCount(count)} gesichert`),
    whereTheyAre:
      'Sehen Sie in Ihrer Foto-App nach. Dort stehen Fotos oft unter dem Tag der Aufnahme.',
  },
  photos: {
    title: 'Aufs Handy sichern',
    body: 'Tippen Sie auf „In Fotos sichern“ und wählen Sie dann „Sichern“ oder Ihre Foto-App.',
    save: 'In Fotos sichern',
    asFile: 'Als Datei herunterladen',
    refused: 'Ihr Handy hat das nicht angenommen. Laden Sie es stattdessen als Datei herunter.',
  },
  inApp: {
    title: 'Im Browser herunterladen',
    body: 'Diese Seite ist in einer anderen App geöffnet, die vielleicht keine Dateien speichert. Auch über deren Menü kommen Sie in Ihren Browser.',
    open: 'Im Browser öffnen',
    copy: 'Link kopieren',
    copied: 'Link kopiert. Fügen Sie ihn in Ihrem Browser ein.',
    notCopied: 'Der Link ließ sich nicht kopieren. Nutzen Sie das Menü dieser App.',
    stay: 'Trotzdem hier versuchen',
  },
};
