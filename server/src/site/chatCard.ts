// What a chat shows for a link. It is fetched without the secret, so it tells only the link's kind.
import type { TargetType } from '@glassine/core/crypto/shareKeys';
import type { Language } from '@glassine/core/rules/languages';
import escapeHtml from 'escape-html';

/** Each has a picture in `portal/public/cards`. */
type Card = 'gallery' | 'files' | 'request' | 'signature';

const CARD_OF: Record<TargetType, Card> = {
  gallery: 'gallery',
  file: 'files',
  folder: 'files',
  list: 'files',
  request: 'request',
  signature: 'signature',
};

const WORDS: Record<Language, Record<Card, [title: string, description: string]>> = {
  en: {
    gallery: ['Your photos are ready', 'Open your private gallery.'],
    files: ['Files for you', 'Sent privately. You need no account to open them.'],
    request: ['Send your photos and files', 'A private place to upload them, at full quality.'],
    signature: ['A document to sign', 'Read it and sign, on your phone or computer.'],
  },
  de: {
    gallery: ['Ihre Fotos sind da', 'Öffnen Sie Ihre private Galerie.'],
    files: ['Dateien für Sie', 'Privat gesendet. Zum Öffnen brauchen Sie kein Konto.'],
    request: ['Senden Sie Ihre Fotos und Dateien', 'Privat hochladen, in voller Qualität.'],
    signature: [
      'Ein Dokument zum Unterschreiben',
      'Lesen und unterschreiben, am Handy oder Computer.',
    ],
  },
  fr: {
    gallery: ['Vos photos sont prêtes', 'Ouvrez votre galerie privée.'],
    files: ['Des fichiers pour vous', 'Un envoi privé, à ouvrir sans créer de compte.'],
    request: [
      'Envoyez vos photos et fichiers',
      'Un espace privé où les déposer, en pleine qualité.',
    ],
    signature: ['Un document à signer', 'Lisez-le et signez, sur téléphone ou ordinateur.'],
  },
  es: {
    gallery: ['Tus fotos están listas', 'Abre tu galería privada.'],
    files: ['Archivos para ti', 'Un envío privado. No necesitas cuenta para abrirlos.'],
    request: [
      'Envía tus fotos y archivos',
      'Un lugar privado donde subirlos, con toda su calidad.',
    ],
    signature: ['Un documento para firmar', 'Léelo y fírmalo desde cualquier dispositivo.'],
  },
};

export function chatCardTags(
  publicUrl: string,
  targetType: TargetType,
  language: Language,
): string {
  const card = CARD_OF[targetType];
  const [title, description] = WORDS[language][card];
  const properties = {
    type: 'website',
    title,
    description,
    // Chats follow only a whole address.
    image: `${publicUrl}/portal/cards/${card}.jpg`,
    'image:width': '1200',
    'image:height': '630',
  };
  const tags = Object.entries(properties).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`,
  );
  return `${tags.join('')}<meta name="twitter:card" content="summary_large_image">`;
}
