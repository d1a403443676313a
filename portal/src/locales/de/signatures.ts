import type * as en from '../en/signatures';
import { counted, formatDate, formatZonedTime } from './format';

export const signatures: typeof en.signatures = {
  from: (sender, expiresAt) =>
    `Absender: ${sender} · bitte bis ${formatDate(expiresAt)} unterschreiben`,
  signingAs: (role) => `Sie unterschreiben als ${role}`,
  downloadOriginal: 'Original laden',
  downloadSigned: 'Ihr Exemplar laden',
  inFileName: 'unterschrieben',
  saved: (name) => `${name} gespeichert`,
  failed: 'Das Dokument ließ sich nicht öffnen',
  kinds: {
    signature: 'Unterschrift',
    initials: 'Initialen',
    name: 'Name',
    date: 'Datum',
    text: 'Text',
    checkbox: 'Kästchen',
  },
  field: {
    signHere: 'Unterschrift',
    optional: (name) => `${name} (optional)`,
  },
  bar: {
    label: 'Unterschreiben',
    read: 'Erst in Ruhe lesen, dann unterschreiben.',
    left: (count) => `Noch ${counted(count, 'Feld', 'Felder')} offen`,
    ready: 'Bereit zum Unterschreiben',
    awaitsTurn:
      'Zuerst unterschreibt jemand anderes. Wir schreiben Ihnen, sobald Sie an der Reihe sind.',
    start: 'Beginnen',
    next: 'Nächstes Feld',
    fill: { signature: 'Unterschrift', initials: 'Initialen', checkbox: 'Ankreuzen' },
    fillIn: 'Ausfüllen',
    sign: 'Unterschreiben',
    decline: 'Ablehnen',
  },
  hand: {
    title: 'Ihre Unterschrift',
    name: 'Vor- und Nachname',
    initials: 'Ihre Initialen',
    method: 'Art der Unterschrift',
    draw: 'Zeichnen',
    type: 'Tippen',
    pad: 'Hier unterschreiben',
    clear: 'Löschen',
    nothingDrawn: 'Zeichnen Sie Ihre Unterschrift oder wählen Sie „Tippen“.',
    use: 'Unterschrift verwenden',
  },
  answers: {
    title: 'Ihre Angaben',
    from: (name) => (name ? `Ausgefüllt von ${name}` : 'Vom Absender ausgefüllt'),
    unlabelled: (kind, number, page) => `${kind} ${number} auf Seite ${page}`,
    states: {
      ticked: 'Angekreuzt',
      unticked: 'Nicht angekreuzt',
      signed: 'Unterschrieben',
      empty: 'Leer gelassen',
    },
  },
  finish: {
    title: 'Dokument unterschreiben',
    change: 'Ändern',
    consent: 'Ich bin einverstanden, elektronisch zu unterschreiben',
    consentDetail:
      'Das gilt wie meine handschriftliche Unterschrift, und nur für dieses Dokument. Ich kann den Absender stattdessen um eine Papierfassung bitten oder ablehnen.',
    consentNeeded: 'Setzen Sie den Haken, um der elektronischen Unterschrift zuzustimmen.',
    recorded:
      'Ihre E-Mail-Adresse, IP-Adresse, Ihr Browser und die Uhrzeit stehen auf dem Zertifikat, das alle Unterzeichnenden erhalten.',
    recordedInPerson:
      'Die Uhrzeit und, falls angegeben, Ihre Adresse und Ihr Foto stehen auf dem Zertifikat.',
    submit: 'Jetzt unterschreiben',
  },
  decline: {
    title: 'Unterschrift ablehnen?',
    body: (sender) =>
      `Damit endet die Anfrage für alle, und ${sender} wird benachrichtigt. Das lässt sich nicht rückgängig machen.`,
    inPerson: 'Alle Ihre Angaben werden verworfen.',
    reason: 'Grund (optional)',
    reasonHint: 'Verschlüsselt, wie das Dokument.',
    submit: 'Unterschrift ablehnen',
  },
  preview: {
    title: 'Das ist die Vorschau',
    body: 'Dieser Browser ist als der des Absenders bekannt, daher wird hier nichts gespeichert. Wer unterschreiben soll, kann trotzdem hier fortfahren.',
    carryOn: 'Weiter zum Unterschreiben',
  },
  overtaken: {
    title: 'Gerade hat jemand anderes unterschrieben',
    body: 'Die Angaben dieser Person stehen jetzt im Dokument. Ihre bleiben erhalten, und Sie haben noch nicht unterschrieben.',
    carryOn: 'Angaben lesen',
  },
  outcome: {
    signed: {
      title: 'Unterschrieben',
      body: (title) =>
        `„${title}“ ist vollständig. Heben Sie ein unterschriebenes Exemplar für Ihre Unterlagen auf.`,
    },
    waiting: {
      title: 'Sie haben unterschrieben',
      body: (others) =>
        `${others === 1 ? 'Eine Person muss' : `${others} Personen müssen`} noch unterschreiben. Wir schreiben Ihnen, sobald Ihr Exemplar unter diesem Link bereitliegt.`,
    },
    declined: {
      title: 'Sie haben abgelehnt',
      body: (sender) => `${sender} wurde benachrichtigt.`,
    },
    alreadySigned: {
      title: 'Bereits unterschrieben',
      notice:
        'Sie hatten schon unterschrieben, vielleicht in einem anderen Browser. Jene Angaben gelten, von dieser Seite wurde nichts übernommen.',
    },
    alreadyDeclined: {
      title: 'Bereits abgelehnt',
      notice:
        'Sie hatten schon abgelehnt, vielleicht in einem anderen Browser. Von dieser Seite wurde nichts übernommen.',
    },
    declinedByAnother: {
      title: 'Diese Anfrage ist beendet',
      body: 'Eine andere Person hat abgelehnt, daher lässt sie sich nicht abschließen.',
    },
    expired: {
      title: 'Diese Anfrage ist abgelaufen',
      body: (sender) => `Bitten Sie ${sender}, sie noch einmal zu senden.`,
    },
    timeAsked:
      'Diese Anfrage ist abgelaufen. Wird sie erneut gesendet, erhalten Sie einen neuen Link.',
    cancelled: {
      title: 'Diese Anfrage wurde zurückgezogen',
      body: (sender) => `${sender} braucht Ihre Unterschrift hier nicht mehr.`,
    },
    invalid: {
      title: 'Diese Anfrage ist beendet',
      body: (sender) =>
        `Eine Unterschrift hat die Prüfung des Absenders nicht bestanden. Bitten Sie ${sender} um eine neue Anfrage.`,
    },
    verify: 'Unterschriebenes PDF prüfen',
  },
  verify: {
    title: 'Unterschriebenes PDF prüfen',
    body: 'Legen Sie ein mit Glassine unterschriebenes PDF hier ab. Sie sehen dann, wer es unterschrieben hat und ob es seither verändert wurde.',
    privacy: 'Es wird auf diesem Gerät geprüft und nie hochgeladen.',
    choose: 'PDF wählen',
    another: 'Weiteres PDF prüfen',
    downloadAsSigned: 'Echte Fassung laden',
    downloadAsReceived: 'Empfangene Fassung laden',
    genuine: {
      title: 'Das ist das unterschriebene Dokument',
      body: 'Seit der Unterschrift wurde nichts daran verändert.',
    },
    genuineInPerson: {
      title: 'Das ist das empfangene Dokument',
      body: 'Laut Absender wurde es persönlich auf dessen Gerät unterschrieben. Dieser Server bestätigt nur, was er wann empfangen hat. Er hat weder das Unterschreiben gesehen noch geprüft, wer unterschrieben hat.',
    },
    provisional: {
      title: 'Das ist eine vorläufige Fassung',
      body: 'Sie hat keine Empfangsbestätigung, daher lässt sich nichts darin belegen. Bitten Sie den Absender um die endgültige Fassung.',
    },
    altered: {
      title: 'Dieses PDF wurde verändert',
      body: 'Die Unterschriften darin sind echt, aber es ist nicht die Datei, die unterschrieben wurde. Verlassen Sie sich nicht auf den Inhalt.',
    },
    alteredInPerson: {
      title: 'Dieses PDF wurde verändert',
      body: 'Es ist nicht das Dokument, das dieser Server vom Absender erhalten hat. Verlassen Sie sich nicht auf den Inhalt.',
    },
    unproven: {
      title: 'Diese Unterschriften sind nicht gültig',
      body: 'Sie passen nicht zum Dokument in diesem PDF oder wurden verändert.',
    },
    unchecked: {
      title: 'Dieses PDF lässt sich noch nicht prüfen',
      unknownKey:
        'Dieser Server kennt den Schlüssel nicht, der die Unterschriften bestätigt. Prüfen Sie es dort, wo es unterschrieben wurde, oder fragen Sie den Absender, bevor Sie sich darauf verlassen.',
      newerVersion:
        'Es stammt aus einer neueren Version von Glassine. Laden Sie diese Seite neu oder prüfen Sie es dort, wo es unterschrieben wurde, bevor Sie sich darauf verlassen.',
      unfinished:
        'Die Prüfung wurde nicht fertig, das Ergebnis ist also offen. Versuchen Sie es erneut, mit einem anderen Gerät oder einer anderen Kopie der Datei.',
    },
    again: 'Erneut prüfen',
    unsigned: {
      title: 'Keine Unterschriften gefunden',
      body: 'Diese Datei wurde nicht mit Glassine unterschrieben oder hat ihre Unterschriften beim Drucken oder erneuten Exportieren verloren.',
    },
    signers: 'Unterzeichnende',
    sentBy: (email) => `Gesendet von ${email}`,
    signedAt: (time) => `Unterschrieben am ${formatZonedTime(time)}`,
    inPerson: {
      sender: (email) => `Von ${email} als persönlich unterschrieben hochgeladen`,
      guardian: (minor) => `Sorgeberechtigt für ${minor}`,
      address: (email) => (email ? `${email} (nicht bestätigt)` : 'Keine Adresse angegeben'),
      signedAt: (time) => `Laut Gerät unterschrieben am ${formatZonedTime(time)}`,
      receivedAt: (time) => `Von diesem Server empfangen am ${formatZonedTime(time)}`,
    },
    signatureOf: (name) => `Unterschrift von ${name}`,
  },
};
