import { byCode } from '../errorsByCode';
import type * as en from '../en/errors';
import { counted, formatCount } from './format';

export const errors: typeof en.errors = byCode({
  refusals: {
    offline: 'Sie sind offline',
    unreachable:
      'Der Server antwortet nicht. Vielleicht ist er ausgefallen oder Ihre Verbindung ist schwach.',
    intercepted: 'In diesem WLAN müssen Sie sich erst anmelden.',
    blocked: 'Die Verbindung zum Server wurde blockiert. Versuchen Sie es in einem anderen Netz.',
    cut_short: 'Die Datei kam nur zum Teil an.',
    damaged: 'Die Datei liegt unvollständig auf dem Server.',
    wrong_passcode: 'Dieser Zugangscode stimmt nicht.',
    guessed_on_network:
      'Aus diesem Netz kamen viele falsche Zugangscodes. Nutzen Sie mobile Daten oder ein anderes WLAN, oder warten Sie 10 Minuten.',
    not_recipient: 'Der Link wurde nicht an diese Adresse gesendet.',
    wrong_code: 'Dieser Code stimmt nicht. Sehen Sie in der neuesten E-Mail nach.',
    code_expired: 'Dieser Code ist abgelaufen. Fordern Sie einen neuen an.',
    mail_failed: 'Der Code wurde nicht gesendet. Bitte prüfen Sie die Adresse.',
    key_mismatch: 'Dieser Link ist unvollständig. Bitten Sie um den ganzen Link.',
    downloads_off: 'Für diesen Link sind Downloads ausgeschaltet.',
    original_awaited: 'Das Original dieses Fotos ist noch unterwegs.',
    too_many_hidden: 'In dieser Galerie lässt sich nichts mehr ausblenden.',
    already_signed: 'Sie haben dieses Dokument bereits unterschrieben.',
    already_declined: 'Sie haben dieses Dokument bereits abgelehnt.',
    not_your_turn: 'Vor Ihnen muss noch jemand anderes unterschreiben.',
    answers_too_large:
      'Das ist zu viel zum Senden. Kürzen Sie die längsten Angaben oder unterschreiben Sie schlichter.',
    unwritable: 'Dieser Text lässt sich nicht einfügen. Verwenden Sie Buchstaben oder Ziffern.',
    other_document: 'Das ist nicht das gesendete Dokument. Bitten Sie um eine neue Anfrage.',
    signatures_invalid: 'Die Unterschriften passen nicht zum gesendeten Dokument.',
  },
  gone: 'Das ist nicht mehr verfügbar.',
  tooLarge: 'Das ist zu viel auf einmal.',
  tooOften: (minutes) =>
    `Zu viele Versuche. Bitte versuchen Sie es ${minutes ? `in ${counted(minutes, 'Minute', 'Minuten')}` : 'später'} wieder.`,
  serverTrouble: 'Der Server hat gerade ein Problem. Bitte versuchen Sie es gleich noch einmal.',
  refused:
    'Das ist gerade nicht möglich. Laden Sie die Seite neu oder fragen Sie beim Absender nach.',
  empty: 'Bitte füllen Sie dieses Feld aus.',
  tooLong: (most) => `Bitte höchstens ${formatCount(most)} Zeichen.`,
  notEmail: 'Geben Sie eine Adresse wie name@example.com ein.',
  invalid: 'Bitte prüfen Sie Ihre Eingabe.',
});
