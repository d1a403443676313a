import type * as en from '../en/common';

export const common: typeof en.common = {
  product: 'Glassine',
  // Every sentence takes a sender in the nominative or the accusative, which are alike for this.
  unnamedSender: 'Ihr Fotostudio',
  close: 'Schließen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  back: 'Zurück',
  continue: 'Weiter',
  tryAgain: 'Erneut versuchen',
  loading: 'Wird geladen',
  encrypted: 'Ende-zu-Ende-verschlüsselt',
  deliveredWith: 'Gesendet mit Glassine',
  offlineTitle: 'Sie sind offline',
  offlineBody: 'Prüfen Sie Ihre Verbindung und versuchen Sie es noch einmal.',
  notLoadedTitle: 'Ein Teil der Seite wurde nicht geladen',
  reload: 'Neu laden',
  outOfDate: 'Diese Seite ist nicht mehr aktuell. Bitte laden Sie sie neu.',
  damaged:
    'Das ließ sich nicht entschlüsseln und ist womöglich beschädigt. Bitte fragen Sie beim Absender nach.',
  unexpected: 'Da ist etwas schiefgegangen. Bitte versuchen Sie es noch einmal.',
};
