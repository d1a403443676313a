import type * as en from '../en/pdf';

export const pdf: typeof en.pdf = {
  opening: 'Dokument wird geöffnet …',
  needsPassword: 'Dieses PDF braucht ein Passwort. Laden Sie es zum Öffnen herunter.',
  unreadable: 'Dieses PDF lässt sich hier nicht anzeigen. Laden Sie es zum Öffnen herunter.',
  unreadablePage:
    'Diese Seite lässt sich nicht anzeigen. Laden Sie das Dokument herunter, um sie zu lesen.',
  page: (number) => `Seite ${number}`,
  position: (number, count) => `${number} von ${count}`,
  box: (ticked, label) => `${label || 'Kästchen'}: ${ticked ? 'angekreuzt' : 'nicht angekreuzt'}`,
  signedBy: (name) => `Unterschrieben von ${name}`,
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
};
