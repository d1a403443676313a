import type * as en from '../en/audiences';

export const hiding: typeof en.hiding = {
  start: 'Fotos für Gäste ausblenden',
  hint: 'Das Auge blendet aus',
  photo: 'Für Gäste ausblenden',
  section: (name) => `${name} für Gäste ausblenden`,
  badge: 'Für Gäste ausgeblendet',
  hidden: 'Für Gäste ausgeblendet. Sie sehen es weiterhin.',
  notHidden: (cause) => `Gäste sehen es möglicherweise noch. ${cause}`,
  shown: 'Sie blenden es nicht mehr aus.',
  notYours: 'Einblenden kann es nur das Studio oder wer es ausgeblendet hat.',
  withSection: 'Der ganze Abschnitt ist ausgeblendet. Blenden Sie ihn zuerst ein.',
};

export const guestLink: typeof en.guestLink = {
  share: 'Mit Gästen teilen',
  about:
    'Ihre Gäste bekommen eine eigene Seite, ohne die Fotos, die Sie ausblenden. Geben Sie diesen Link weiter, nicht Ihren eigenen.',
  code: 'QR-Code des Gästelinks',
  passcode: 'Gäste brauchen einen Zugangscode. Sie bekommen ihn vom Studio.',
  copy: 'Link kopieren',
  copied: 'Link kopiert',
  notCopied: 'Der Link ließ sich nicht kopieren. Bitte markieren und kopieren Sie ihn selbst.',
  send: 'Teilen',
};

export const tableCards: typeof en.tableCards = {
  title: 'Tischkarten',
  about: 'Vier passen auf eine Seite. Einfach entlang der Linien schneiden.',
  print: 'Drucken',
  invitation: 'Scannen und Fotos ansehen',
};
