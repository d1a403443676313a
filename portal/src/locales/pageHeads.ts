import type { Language } from '@glassine/core/rules/languages';

const en = {
  lang: 'en-GB',
  title: 'Shared with you',
  noScript: 'This link is unlocked on your device, which needs JavaScript to be on.',
};

/** What the build writes in place of each `{{name}}` in `index.html`. */
export const PAGE_HEADS: Record<Language, typeof en> = {
  en,
  de: {
    lang: 'de',
    title: 'Mit Ihnen geteilt',
    noScript:
      'Dieser Link wird auf Ihrem Gerät entschlüsselt. Bitte schalten Sie dafür JavaScript ein.',
  },
  fr: {
    lang: 'fr',
    title: 'Partagé avec vous',
    noScript: 'Ce lien est déchiffré sur votre appareil, ce qui demande d’activer JavaScript.',
  },
  es: {
    lang: 'es',
    title: 'Compartido contigo',
    noScript: 'Este enlace se descifra en tu dispositivo, y para eso hay que activar JavaScript.',
  },
};
