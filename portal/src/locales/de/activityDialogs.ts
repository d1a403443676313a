import type * as en from '../en/activityDialogs';
import { counted, formatCount } from './format';

export const tools: typeof en.tools = { more: 'Mehr' };

export const identity: typeof en.identity = {
  open: 'Ihr Name und Ihre E-Mail',
  title: 'Wer wählt aus?',
  body: 'Das Studio sieht diesen Namen neben Ihren Favoriten und Kommentaren. Andere Gäste sehen nichts davon.',
  shared: {
    title: 'Wer gibt Feedback?',
    body: 'Das Studio und alle mit diesem Link sehen diesen Namen neben Ihren Kommentaren.',
  },
  together:
    'Das Studio sieht diesen Namen bei allem, was Sie tun. Wer mit Ihnen auswählt, sieht ihn an Ihren Fotos.',
  name: 'Ihr Name',
  nameHint: 'Sie sind jemand anderes? Tragen Sie hier Ihren Namen ein.',
  same: {
    title: (name) => `Sind Sie ${name}?`,
    body: (name) =>
      `Jede Person hat eigene Favoriten und Kommentare. Die von ${name} bleiben erhalten.`,
    yes: 'Ja, Namen ändern',
    no: 'Nein, jemand anderes',
    unsent: (name) =>
      `Einige Änderungen von ${name} sind noch nicht gesendet. Versuchen Sie es gleich noch einmal.`,
  },
  email: 'E-Mail (optional)',
  emailHint: 'Einmal per Code bestätigt, finden Sie Ihre Auswahl auf jedem Gerät wieder.',
  confirmed: (email) => `Mit ${email} finden Sie Ihre Auswahl auf jedem Gerät wieder.`,
  submit: 'Weiter',
  codeTitle: 'Sie haben Post',
};

export const emptyFilter: typeof en.emptyFilter = {
  favourites: {
    title: 'Noch keine Favoriten',
    body: 'Tippen Sie bei Ihren Lieblingsfotos auf das Herz.',
  },
  comments: {
    title: 'Noch keine Kommentare',
    body: 'Öffnen Sie ein Foto, um es zu kommentieren.',
  },
  hidden: {
    title: 'Nichts ausgeblendet',
    body: 'Öffnen Sie ein Foto, um es für Gäste auszublenden.',
  },
  showAll: 'Alle Fotos zeigen',
};

export const comments: typeof en.comments = {
  thread: 'Kommentare zu diesem Foto',
  none: 'Wünschen Sie sich eine Änderung oder schreiben Sie, was Ihnen gefällt.',
  readers: {
    private: 'Das liest nur das Studio.',
    shared: 'Das können alle mit diesem Link lesen.',
  },
  author: (name) => (name === null ? 'Sie' : name || 'Jemand'),
  private: 'Privat',
  unread: 'Neu',
  edited: 'bearbeitet',
  waiting: 'Wird noch gesendet',
  unreadable: 'Dieser Kommentar ist nicht lesbar.',
  write: 'Ihr Kommentar',
  send: 'Senden',
  edit: 'Bearbeiten',
  editing: 'Kommentar bearbeiten',
  save: 'Speichern',
  cancel: 'Abbrechen',
  delete: 'Löschen',
  deleted: 'Kommentar gelöscht',
  undo: 'Rückgängig',
  replied: (studio) => `${studio} hat auf Ihren Kommentar geantwortet.`,
  commented: (name) => `${name} hat ein Foto kommentiert.`,
  view: 'Ansehen',
  left: (count) =>
    count >= 0 ? `Noch ${formatCount(count)} Zeichen` : `${formatCount(-count)} Zeichen zu viel`,
};

export const selection: typeof en.selection = {
  reviewTitle: 'Auswahl prüfen',
  reviewBody:
    'Das sind Ihre Favoriten. Entfernen Sie den Haken, wo ein Foto nicht dabei sein soll.',
  addMore: (count) => `Wählen Sie noch ${counted(count, 'Foto')}, um Ihre Auswahl zu senden.`,
  takeOut: (count, most) =>
    `Sie können bis zu ${formatCount(most)} senden. Lassen Sie noch ${counted(count, 'Foto')} weg.`,
  changes: (added, removed) =>
    `Seit Ihrer letzten Auswahl: ${formatCount(added)} hinzugefügt, ${formatCount(removed)} entfernt.`,
  note: 'Nachricht (optional)',
  confirm: (count) => `${counted(count, 'Foto')} senden`,
  reopened: 'Ihre Auswahl ist wieder offen. Sie können sie ändern und neu senden.',
  enlarge: (name) => `${name} ansehen`,
  keepChoosing: 'Weiter auswählen',
  final: 'Nach dem Senden kann nur das Studio sie wieder öffnen.',
  sentBody: (count, date) =>
    `${counted(count, 'Foto')}, gesendet am ${date}. Für Änderungen bitten Sie das Studio, Ihre Auswahl wieder zu öffnen.`,
  gone: (count) =>
    `${counted(count, 'Foto')} aus Ihrer Auswahl ${count === 1 ? 'ist' : 'sind'} nicht mehr in der Galerie.`,
  waitingBody:
    'Ihre Auswahl ist auf diesem Gerät gespeichert und wird gesendet, sobald der Server erreichbar ist.',
};

export const preview: typeof en.preview = {
  label: 'Vorschau',
  silent: 'Hier wird nichts gespeichert.',
  asClientLabel: 'Kundenansicht',
  recorded: 'Was Sie tun, zählt und wird gemeldet.',
  asClient: 'Kundenansicht',
};
