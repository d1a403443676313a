import type * as en from '../en/requests';
import { counted, formatCount, formatDate, formatPercent } from './format';

const CHOOSE_AGAIN = 'Zum Fortsetzen erneut auswählen';

const files = (count: number): string => counted(count, 'Datei', 'Dateien');

export const requests: typeof en.requests = {
  asking: (sender) => `${sender} bittet um Dateien`,
  closes: (time) => `Offen bis ${formatDate(time)}`,
  closed: 'Diese Anfrage ist geschlossen.',
  moreTime:
    'Möchten Sie noch Dateien senden? Bitten Sie um mehr Zeit, der Absender erfährt es sofort.',
  didNotOpen: 'Die Anfrage ließ sich nicht öffnen',
  closedBody: (sender) =>
    `Wenn Sie noch Dateien senden möchten, bitten Sie ${sender} um einen neuen Link.`,
  drop: 'Dateien oder Ordner hierher ziehen',
  add: 'Dateien hinzufügen',
  privacy: (sender) =>
    `Alles wird in voller Qualität auf diesem Gerät verschlüsselt. Nur ${sender} kann es öffnen.`,
  chooseFiles: 'Dateien wählen',
  chooseFolder: 'Ordner wählen',
  nothing: 'Dort gibt es keine Dateien zum Senden.',
  repeated: (count) => `Diese ${count === 1 ? 'Datei' : 'Dateien'} haben Sie schon hinzugefügt.`,
  interrupted: (count) =>
    `Beim Neuladen der Seite ${count === 1 ? 'war' : 'waren'} ${files(count)} noch nicht gesendet. Wählen Sie dieselben Dateien oder denselben Ordner erneut, dann wird nur das Fehlende gesendet.`,
  namesakes: {
    title: (count) => (count === 1 ? 'Ist das dieselbe Datei?' : 'Sind das dieselben Dateien?'),
    body: (name, count) =>
      count === 1
        ? `${name} heißt wie eine Datei, deren Upload unterbrochen wurde, stimmt aber nicht mit ihr überein.`
        : `${name} und ${formatCount(count - 1)} weitere heißen wie Dateien, deren Upload unterbrochen wurde, stimmen aber nicht mit ihnen überein.`,
    add: (count) => (count === 1 ? 'Als neue Datei senden' : 'Als neue Dateien senden'),
    replace: () => 'Stattdessen senden',
  },
  previewing: 'Das ist die Vorschau. Schalten Sie die „Kundenansicht“ ein, um Dateien zu senden.',
  noRoom: (sender) =>
    `Leider hat ${sender} gerade keinen Platz für weitere Dateien. Wir haben Bescheid gegeben. Lassen Sie diese Seite offen, dann geht es weiter, sobald Platz ist.`,
  name: {
    title: 'Von wem sind die Dateien?',
    body: (sender) => `${sender} sieht diesen Namen neben Ihren Dateien.`,
    label: 'Ihr Name',
    submit: (count) => `${files(count)} senden`,
  },
  batch: 'Ihre Dateien',
  headline(phase, { done, files: total, cancelled }) {
    if (phase === 'uploading')
      return `${formatCount(done + 1)} von ${formatCount(total)} wird gesendet`;
    if (phase === 'done') return `${files(done)} gesendet`;
    if (phase === 'stopped')
      return `Gestoppt. ${formatCount(done)} hochgeladen, ${formatCount(cancelled)} abgebrochen.`;
    if (phase === 'appTooOld') return 'Zum Fortsetzen die Seite neu laden';
    if (phase === 'offline') return 'Sie sind offline';
    return `${formatCount(done)} von ${formatCount(total)} gesendet`;
  },
  thanks: (sender) => `${sender} weiß Bescheid. Vielen Dank!`,
  share: ({ part, whole }) => `${part} von ${whole}`,
  speed: (bytes) => `${bytes}/s`,
  left: (time) => `noch ${time}`,
  standstill: 'Es stockt, wir versuchen es weiter',
  finishing: 'Gleich fertig …',
  progress: 'Fortschritt des Uploads',
  stop: 'Stoppen',
  stopTitle: 'Senden stoppen?',
  stopBody: (count) =>
    `${files(count)} ${count === 1 ? 'wird' : 'werden'} nicht mehr gesendet. Was schon angekommen ist, bleibt.`,
  keepSending: 'Weiter senden',
  retry: 'Erneut',
  retryFile: (name) => `${name} erneut senden`,
  retryAll: 'Alle erneut senden',
  cancelFile: (name) => `${name} abbrechen`,
  andMore: (count) => `und ${formatCount(count)} weitere`,
  status: { waiting: 'Wartet', done: 'Gesendet', cancelled: 'Abgebrochen' },
  sending: (percent, size) => `${formatPercent(percent)} von ${size}`,
  stalled: (percent) => (percent > 0 ? `Stockt bei ${formatPercent(percent)}` : 'Stockt'),
  causes: {
    no_answer: 'keine Antwort vom Server',
    connection: 'Verbindung unterbrochen',
    intercepted: 'dieses WLAN verlangt eine Anmeldung',
    blocked: 'auf dem Weg zum Server blockiert',
    unavailable: 'Server nicht erreichbar',
    bad_reply: 'Antwort des Servers nicht lesbar',
    proxy_limit: 'Der Server ist für so große Uploads nicht eingerichtet',
    server: 'ein Problem bei uns',
    server_full: 'ein Problem bei uns',
    original_awaited: 'Datei nicht lesbar',
    offline: 'keine Verbindung',
    unreadable: 'Datei nicht lesbar',
    missing: `Verschoben oder gelöscht. ${CHOOSE_AGAIN}`,
    changed: `Inzwischen verändert. ${CHOOSE_AGAIN}`,
    lost: CHOOSE_AGAIN,
    not_allowed: CHOOSE_AGAIN,
    storage_full: 'Gerade kein Platz dafür',
    file_too_large: 'Zu groß für diese Anfrage',
    request_full: 'Diese Anfrage ist voll',
    request_closed: 'Nicht gesendet',
    folder_gone: 'Nicht gesendet',
    no_access: 'Dieser Link funktioniert nicht mehr',
    refused: 'Diese Datei wurde nicht angenommen',
  },
};
