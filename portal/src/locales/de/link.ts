import type * as en from '../en/link';

export const link: typeof en.link = {
  passcode: {
    title: 'Zugangscode eingeben',
    body: 'Dieser Link ist privat. Den Zugangscode bekommen Sie vom Absender.',
    label: 'Zugangscode',
    submit: 'Öffnen',
  },
  recipient: {
    title: 'E-Mail bestätigen',
    body: 'Diesen Link kann nur öffnen, an wen er gesendet wurde.',
  },
  signer: {
    title: 'E-Mail bestätigen',
    body: 'Ein Dokument wartet auf Ihre Unterschrift. Bestätigen Sie kurz, dass Sie es sind.',
  },
  email: {
    label: 'E-Mail-Adresse',
    submit: 'Code senden',
  },
  code: {
    label: '6-stelliger Code',
    sentTo: (email) => `Gesendet an ${email}`,
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
    changeAddress: 'Adresse ändern',
  },
  incomplete: {
    title: 'Dieser Link ist unvollständig',
    body: 'Das Ende fehlt, und ohne es lässt er sich nicht öffnen. Kopieren Sie den ganzen Link aus der Nachricht und fügen Sie ihn hier ein.',
    label: 'Ganzer Link',
    submit: 'Link öffnen',
    stillIncomplete:
      'Auch bei diesem Link fehlt ein Stück. Bitten Sie darum, ihn noch einmal zu senden.',
  },
  insecure: {
    title: 'Diese Seite braucht eine sichere Verbindung',
    body: 'Die Dateien werden auf Ihrem Gerät entschlüsselt. Das erlauben Browser nur, wenn die Adresse mit https beginnt.',
  },
  expired: {
    title: 'Dieser Link ist abgelaufen',
    body: 'Bitten Sie den Absender, ihn zu verlängern oder einen neuen zu schicken.',
  },
  moreTime: {
    offer: 'Brauchen Sie ihn noch? Bitten Sie um mehr Zeit, der Absender erfährt es sofort.',
    ask: 'Um mehr Zeit bitten',
    asked: {
      title: 'Der Absender weiß Bescheid',
      body: 'Heben Sie diesen Link auf. Er ist abgelaufen, öffnet sich aber wieder, sobald er verlängert wird.',
    },
    notYet: 'Der Link wurde noch nicht verlängert.',
  },
  revoked: {
    title: 'Dieser Link wurde deaktiviert',
    body: 'Bitten Sie den Absender um einen neuen.',
  },
  paused: {
    title: 'Dieser Link ist pausiert',
    body: 'Er funktioniert wieder, sobald der Absender ihn freigibt.',
  },
  unpublished: {
    title: 'Diese Galerie ist gerade nicht zu sehen',
    body: 'Sobald sie veröffentlicht ist, funktioniert derselbe Link wieder.',
  },
  unknown: {
    title: 'Dieser Link funktioniert nicht',
    body: 'Prüfen Sie, ob er vollständig kopiert wurde, oder bitten Sie den Absender um einen neuen.',
  },
  empty: {
    title: 'Hier ist nichts mehr',
    body: 'Der Inhalt dieses Links wurde entfernt. Fragen Sie gern beim Absender nach.',
  },
  closed: {
    title: 'Diese Anfrage ist geschlossen.',
    body: 'Wenn Sie noch Dateien senden möchten, bitten Sie um einen neuen Link.',
  },
  askSender: 'Wenn Sie das überrascht, fragen Sie beim Absender des Links nach.',
  failed: 'Der Link ließ sich nicht öffnen',
};
