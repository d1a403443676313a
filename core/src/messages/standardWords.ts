import type { Language } from '../rules/languages';

export const MESSAGE_KINDS = [
  'gallery',
  'proofs',
  'review',
  'guests',
  'files',
  'request',
  'contract',
  'signed',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

interface KindWords {
  subject: string;
  /** What stands between the greeting and the closing. */
  text: string;
  button: string;
}

interface StandardWords extends Record<MessageKind, KindWords> {
  locale: string;
  greeting: string;
  closing: string;
  /** In place of a title that a gate hides. Each is singular, as a title is. */
  untitled: Record<'gallery' | 'files', string>;
  needsCode: string;
  needsPasscode: string;
  until(date: string): string;
}

const en: StandardWords = {
  locale: 'en-GB',
  greeting: 'Hello {name},',
  closing: 'Best wishes,',
  untitled: { gallery: 'your gallery', files: 'your delivery' },
  needsCode: 'You’ll confirm your email address with a code.',
  needsPasscode: 'The passcode comes separately.',
  until: (date) => `Available until ${date}.`,
  gallery: {
    subject: '“{title}” is ready',
    text: 'Your photos are ready. Take your time with them, and enjoy.',
    button: 'View the gallery',
  },
  proofs: {
    subject: 'Proofs for “{title}”',
    text: 'Your proofs are ready. Heart the ones you love, then send your selection.',
    button: 'Choose your photos',
  },
  review: {
    subject: '“{title}” is ready to review',
    text: 'The photos are ready for your review. You can comment on each, and approve those that are finished.',
    button: 'Review the photos',
  },
  guests: {
    subject: 'Photos from “{title}”',
    text: 'The photos are ready, and you’re invited to see them.',
    button: 'View the gallery',
  },
  files: {
    subject: '“{title}” is ready',
    text: '“{title}” is ready for you.',
    button: 'View the files',
  },
  request: {
    subject: 'Please send your files: {title}',
    text: 'Please send your files for “{title}” through the link below. You don’t need an account.',
    button: 'Send your files',
  },
  contract: {
    subject: 'Please sign: {title}',
    text: 'Please read and sign “{title}”. You don’t need an account.',
    button: 'Read and sign',
  },
  signed: {
    subject: 'Your copy of {title}',
    text: 'Here is your link to “{title}” again. Once everyone has signed, it gives you your signed copy.',
    button: 'Open the document',
  },
};

const de: StandardWords = {
  locale: 'de',
  greeting: 'Hallo {name},',
  closing: 'Herzliche Grüße',
  untitled: { gallery: 'Ihre Galerie', files: 'Ihre Lieferung' },
  needsCode: 'Sie bestätigen Ihre E-Mail-Adresse mit einem Code.',
  needsPasscode: 'Den Zugangscode erhalten Sie separat.',
  until: (date) => `Verfügbar bis zum ${date}.`,
  gallery: {
    subject: '„{title}“ ist fertig',
    text: 'Ihre Fotos sind fertig. Viel Freude beim Ansehen!',
    button: 'Galerie ansehen',
  },
  proofs: {
    subject: 'Bildauswahl für „{title}“',
    text: 'Ihre Fotos stehen zur Auswahl bereit. Markieren Sie Ihre Favoriten und senden Sie dann Ihre Auswahl ab.',
    button: 'Fotos auswählen',
  },
  review: {
    subject: '„{title}“ ist bereit zur Durchsicht',
    text: 'die Fotos sind bereit zur Durchsicht. Sie können jedes kommentieren und die fertigen freigeben.',
    button: 'Fotos durchsehen',
  },
  guests: {
    subject: '„{title}“: Die Fotos sind da',
    text: 'die Fotos sind fertig, und Sie sind herzlich eingeladen, sie anzusehen.',
    button: 'Galerie ansehen',
  },
  files: {
    subject: '„{title}“ steht bereit',
    text: '„{title}“ steht für Sie bereit.',
    button: 'Dateien ansehen',
  },
  request: {
    subject: 'Bitte senden Sie Ihre Dateien: {title}',
    text: 'bitte senden Sie Ihre Dateien für „{title}“ über den Link unten. Sie brauchen kein Konto.',
    button: 'Dateien senden',
  },
  contract: {
    subject: 'Bitte unterschreiben: {title}',
    text: 'bitte lesen und unterschreiben Sie „{title}“. Sie brauchen kein Konto.',
    button: 'Lesen und unterschreiben',
  },
  signed: {
    subject: 'Ihr Exemplar von „{title}“',
    text: 'hier ist noch einmal Ihr Link zu „{title}“. Sobald alle unterschrieben haben, finden Sie dort Ihr unterschriebenes Exemplar.',
    button: 'Dokument öffnen',
  },
};

const QUOTED_TITLE_FR = '«\u00a0{title}\u00a0»';

const fr: StandardWords = {
  locale: 'fr',
  greeting: 'Bonjour {name},',
  closing: 'Bien à vous,',
  untitled: { gallery: 'votre galerie', files: 'votre livraison' },
  needsCode: 'Vous confirmerez votre adresse e-mail avec un code.',
  needsPasscode: 'Le code d’accès vous sera envoyé séparément.',
  until: (date) => `Disponible jusqu’au ${date}.`,
  gallery: {
    subject: `${QUOTED_TITLE_FR} vous attend`,
    text: 'Vos photos sont prêtes. Prenez le temps de les découvrir.',
    button: 'Voir la galerie',
  },
  proofs: {
    subject: `Les épreuves de ${QUOTED_TITLE_FR}`,
    text: 'Vos épreuves sont prêtes. Marquez vos préférées, puis envoyez votre sélection.',
    button: 'Choisir vos photos',
  },
  review: {
    subject: `${QUOTED_TITLE_FR} attend votre avis`,
    text: 'Les photos attendent votre avis. Vous pouvez commenter chacune et valider celles qui sont terminées.',
    button: 'Examiner les photos',
  },
  guests: {
    subject: `Les photos de ${QUOTED_TITLE_FR}`,
    text: 'Les photos sont prêtes. Venez les découvrir.',
    button: 'Voir la galerie',
  },
  files: {
    subject: `${QUOTED_TITLE_FR} vous attend`,
    text: `${QUOTED_TITLE_FR} est à votre disposition.`,
    button: 'Voir les fichiers',
  },
  request: {
    subject: 'Merci d’envoyer vos fichiers\u00a0: {title}',
    text: `Merci d’envoyer vos fichiers pour ${QUOTED_TITLE_FR} par le lien ci-dessous. Aucun compte n’est nécessaire.`,
    button: 'Envoyer vos fichiers',
  },
  contract: {
    subject: 'À signer\u00a0: {title}',
    text: `Merci de lire et de signer ${QUOTED_TITLE_FR}. Aucun compte n’est nécessaire.`,
    button: 'Lire et signer',
  },
  signed: {
    subject: `Votre exemplaire de ${QUOTED_TITLE_FR}`,
    text: `Voici de nouveau votre lien vers ${QUOTED_TITLE_FR}. Quand tout le monde aura signé, vous y trouverez votre exemplaire signé.`,
    button: 'Ouvrir le document',
  },
};

const es: StandardWords = {
  locale: 'es',
  greeting: 'Hola, {name}:',
  closing: 'Un saludo,',
  untitled: { gallery: 'tu galería', files: 'tu entrega' },
  needsCode: 'Confirmarás tu dirección de correo con un código.',
  needsPasscode: 'Recibirás la clave de acceso por separado.',
  until: (date) => `Disponible hasta el ${date}.`,
  gallery: {
    subject: 'Ya puedes ver «{title}»',
    text: 'Tus fotos están listas. Míralas con calma y disfrútalas.',
    button: 'Ver la galería',
  },
  proofs: {
    subject: 'Las pruebas de «{title}»',
    text: 'Tus pruebas están listas. Marca tus favoritas y envía tu selección.',
    button: 'Elegir tus fotos',
  },
  review: {
    subject: 'Ya puedes revisar «{title}»',
    text: 'Las fotos están listas para que las revises. Puedes comentar cada una y aprobar las que estén terminadas.',
    button: 'Revisar las fotos',
  },
  guests: {
    subject: 'Las fotos de «{title}»',
    text: 'Las fotos están listas. Te invitamos a verlas.',
    button: 'Ver la galería',
  },
  files: {
    subject: '«{title}» ya está disponible',
    text: '«{title}» ya está a tu disposición.',
    button: 'Ver los archivos',
  },
  request: {
    subject: 'Envía tus archivos: {title}',
    text: 'Por favor, envía tus archivos para «{title}» con el enlace de abajo. No necesitas una cuenta.',
    button: 'Enviar tus archivos',
  },
  contract: {
    subject: 'Para firmar: {title}',
    text: 'Por favor, lee y firma «{title}». No necesitas una cuenta.',
    button: 'Leer y firmar',
  },
  signed: {
    subject: 'Tu copia de «{title}»',
    text: 'Aquí tienes de nuevo tu enlace a «{title}». Cuando todos hayan firmado, encontrarás ahí tu copia firmada.',
    button: 'Abrir el documento',
  },
};

export const STANDARD_WORDS: Record<Language, StandardWords> = { en, de, fr, es };
