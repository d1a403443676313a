import { byCode } from '../errorsByCode';
import type * as en from '../en/errors';
import { counted, formatCount } from './format';

export const errors: typeof en.errors = byCode({
  refusals: {
    offline: 'Vous êtes hors ligne',
    unreachable:
      'Le serveur ne répond pas. Il est peut-être en panne, ou votre connexion est faible.',
    intercepted: 'Ce Wi-Fi vous demande d’abord de vous identifier.',
    blocked: 'L’accès au serveur a été bloqué. Essayez un autre réseau.',
    cut_short: 'Seule une partie du fichier est arrivée.',
    damaged: 'Ce fichier est incomplet sur le serveur.',
    wrong_passcode: 'Ce code d’accès n’est pas le bon.',
    guessed_on_network:
      'Beaucoup de codes d’accès erronés viennent de ce réseau. Passez en données mobiles ou sur un autre Wi-Fi, ou réessayez dans 10 minutes.',
    not_recipient: 'Ce lien n’a pas été envoyé à cette adresse.',
    wrong_code: 'Ce code n’est pas le bon. Vérifiez le dernier e-mail reçu.',
    code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    mail_failed: 'Le code n’est pas parti. Vérifiez l’adresse et réessayez.',
    key_mismatch: 'Ce lien est incomplet. Demandez le lien entier.',
    downloads_off: 'Les téléchargements sont désactivés pour ce lien.',
    original_awaited: 'L’original de cette photo est encore en route.',
    too_many_hidden: 'Impossible d’en masquer davantage dans cette galerie.',
    already_signed: 'Vous avez déjà signé ce document.',
    already_declined: 'Vous avez déjà refusé de signer ce document.',
    not_your_turn: 'Une autre personne doit signer avant vous.',
    answers_too_large:
      'C’est trop pour un seul envoi. Raccourcissez les réponses les plus longues ou simplifiez votre signature.',
    unwritable: 'Ce texte ne peut pas figurer sur la page. Utilisez des lettres ou des chiffres.',
    other_document: 'Ce n’est pas le document envoyé. Demandez un nouvel envoi.',
    signatures_invalid: 'Ces signatures ne correspondent pas au document envoyé.',
  },
  gone: 'Ce contenu n’est plus disponible.',
  tooLarge: 'C’est trop pour un seul envoi.',
  tooOften: (minutes) =>
    `Trop de tentatives. Réessayez ${minutes ? `dans ${counted(minutes, 'minute')}` : 'un peu plus tard'}.`,
  serverTrouble: 'Le serveur rencontre un problème. Réessayez dans un instant.',
  refused: 'Ce n’est pas possible pour le moment. Actualisez la page ou contactez l’expéditeur.',
  empty: 'Merci de remplir ce champ.',
  tooLong: (most) => `${formatCount(most)} caractères au maximum.`,
  notEmail: 'Saisissez une adresse du type nom@example.com.',
  invalid: 'Merci de vérifier votre saisie.',
});
