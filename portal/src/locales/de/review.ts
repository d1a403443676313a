import type * as en from '../en/review';
import { counted, formatCount } from './format';

export const marks: typeof en.marks = {
  add: 'Markieren',
  remove: 'Markierung entfernen',
  cancel: 'Abbrechen',
  hint: 'Tippen markiert, Ziehen zeichnet',
  keys: 'Die Pfeiltasten bewegen die Markierung, mit der Umschalttaste zeichnen sie. Die Eingabetaste schließt ab.',
  surface: 'Markierung setzen',
  pin: (number) => `Markierung ${number}`,
};

export const approval: typeof en.approval = {
  label: 'Freigabe',
  choices: { changeRequest: 'Bitte ändern', approval: 'Freigeben' },
  verdicts: { changeRequest: 'Bitte ändern', approval: 'Freigegeben' },
  did: { changeRequest: 'um Änderung gebeten', approval: 'freigegeben' },
  progress: (approved, total) => `${formatCount(approved)} von ${formatCount(total)} freigegeben`,
  details: 'Details',
  none: 'Öffnen Sie ein Foto, um es freizugeben oder um Änderungen zu bitten.',
  theirs: (approved, refused) => [
    approved > 0 && `${counted(approved, 'Foto')} freigegeben`,
    refused > 0 && `Bei ${counted(refused, 'Foto')} um Änderung gebeten`,
  ],
};

export const versions: typeof en.versions = {
  updated: 'Neu',
  numbered: (number) => `Version ${number}`,
  noteOn: (number) => (number ? `Zu Version ${number}` : 'Zu einer anderen Version'),
  compare: 'Versionen vergleichen',
  left: 'Links',
  right: 'Rechts',
  slider: 'Trennlinie',
  news: 'Von diesen Fotos gibt es seit Ihrem letzten Besuch eine neue Version.',
  markAll: 'Alle als gesehen markieren',
};
