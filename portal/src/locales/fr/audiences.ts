import type * as en from '../en/audiences';

export const hiding: typeof en.hiding = {
  start: 'Masquer des photos aux invités',
  hint: 'Touchez l’œil pour masquer',
  photo: 'Masquer aux invités',
  section: (name) => `Masquer ${name} aux invités`,
  badge: 'Masquée aux invités',
  hidden: 'Masquée aux invités. Vous la voyez toujours.',
  notHidden: (cause) => `Les invités la voient peut-être encore. ${cause}`,
  shown: 'Vous ne la masquez plus.',
  notYours: 'Seul votre photographe, ou la personne qui l’a masquée, peut la réafficher.',
  withSection: 'Toute sa section est masquée. Réaffichez d’abord la section.',
};

export const guestLink: typeof en.guestLink = {
  share: 'Partager aux invités',
  about:
    'Vos invités ont leur propre page, sans les photos que vous masquez. Envoyez-leur ce lien plutôt que le vôtre.',
  code: 'Code QR du lien des invités',
  passcode: 'Un code d’accès sera demandé aux invités. Votre photographe peut vous le donner.',
  copy: 'Copier le lien',
  copied: 'Lien copié',
  notCopied: 'Le lien n’a pas pu être copié. Sélectionnez-le et copiez-le vous-même.',
  send: 'Partager',
};

export const tableCards: typeof en.tableCards = {
  title: 'Cartes de table',
  about: 'Quatre par page, à découper le long des traits.',
  print: 'Imprimer',
  invitation: 'Scannez pour voir les photos',
};
