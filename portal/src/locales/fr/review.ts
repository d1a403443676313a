import type * as en from '../en/review';
import { counted, formatCount } from './format';

export const marks: typeof en.marks = {
  add: 'Annoter',
  remove: 'Retirer le repère',
  cancel: 'Annuler le repère',
  hint: 'Touchez pour pointer, glissez pour dessiner',
  keys: 'Les flèches déplacent le repère et, avec Maj, dessinent. Entrée pour terminer.',
  surface: 'Placer un repère',
  pin: (number) => `Repère ${number}`,
};

export const approval: typeof en.approval = {
  label: 'Validation',
  choices: { changeRequest: 'À retoucher', approval: 'Valider' },
  verdicts: { changeRequest: 'À retoucher', approval: 'Validée' },
  did: { changeRequest: 'retouches demandées', approval: 'validée' },
  progress: (approved, total) => `${counted(approved, 'validée')} sur ${formatCount(total)}`,
  details: 'Détails',
  none: 'Ouvrez une photo pour la valider ou demander des retouches.',
  theirs: (approved, refused) => [
    approved > 0 && counted(approved, 'photo validée', 'photos validées'),
    refused > 0 && `${counted(refused, 'photo')} à retoucher`,
  ],
};

export const versions: typeof en.versions = {
  updated: 'Mise à jour',
  numbered: (number) => `Version ${number}`,
  noteOn: (number) => (number ? `Sur la version ${number}` : 'Sur une autre version'),
  compare: 'Comparer les versions',
  left: 'À gauche',
  right: 'À droite',
  slider: 'Séparateur',
  news: 'Ces photos ont une nouvelle version depuis votre dernière visite.',
  markAll: 'Tout marquer comme vu',
};
