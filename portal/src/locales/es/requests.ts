import { capitalised } from '../capitalised';
import type * as en from '../en/requests';
import { counted, formatCount, formatDate, formatPercent } from './format';

const CHOOSE_AGAIN = 'Vuelve a elegirlo para continuar';

export const requests: typeof en.requests = {
  asking: (sender) => `${capitalised(sender)} te pide archivos`,
  closes: (time) => `Abierta hasta el ${formatDate(time)}`,
  closed: 'Esta solicitud está cerrada.',
  moreTime:
    '¿Aún tienes archivos que enviar? Pide más tiempo y avisaremos enseguida a quien te los pidió.',
  didNotOpen: 'No se ha podido abrir la solicitud',
  closedBody: (sender) => `Si aún tienes archivos que enviar, pide un enlace nuevo a ${sender}.`,
  drop: 'Suelta aquí archivos o carpetas',
  add: 'Añade tus archivos',
  privacy: (sender) =>
    `Se cifran en este dispositivo, con toda su calidad. Solo ${sender} puede abrirlos.`,
  chooseFiles: 'Elegir archivos',
  chooseFolder: 'Elegir una carpeta',
  nothing: 'Ahí no hay archivos que enviar.',
  repeated: (count) => `Ya has añadido ${count === 1 ? 'ese archivo' : 'esos archivos'}.`,
  interrupted: (count) =>
    `La página se recargó con ${counted(count, 'archivo')} por enviar. Vuelve a elegir los mismos archivos o la misma carpeta y solo se enviará lo que falta.`,
  namesakes: {
    title: (count) => (count === 1 ? '¿Es el mismo archivo?' : '¿Son los mismos archivos?'),
    body: (name, count) =>
      count === 1
        ? `${name} se llama igual que un archivo cuyo envío se interrumpió, pero no coincide con él.`
        : `${name} y ${formatCount(count - 1)} más se llaman igual que archivos cuyo envío se interrumpió, pero no coinciden con ellos.`,
    add: (count) => (count === 1 ? 'Enviar como nuevo' : 'Enviar como nuevos'),
    replace: () => 'Enviar en su lugar',
  },
  previewing: 'Esto es una vista previa. Activa «Ver como cliente» para enviar archivos.',
  noRoom: (sender) =>
    `Lo sentimos, ${sender} no tiene espacio para más archivos ahora mismo. Ya le hemos avisado. Deja esta página abierta y el envío seguirá en cuanto lo haya.`,
  name: {
    title: '¿De parte de quién?',
    body: (sender) => `${capitalised(sender)} verá este nombre junto a tus archivos.`,
    label: 'Tu nombre',
    submit: (count) => `Enviar ${counted(count, 'archivo')}`,
  },
  batch: 'Tus archivos',
  headline(phase, { done, files, cancelled }) {
    if (phase === 'uploading') return `Enviando ${formatCount(done + 1)} de ${formatCount(files)}`;
    if (phase === 'done') return counted(done, 'archivo enviado', 'archivos enviados');
    if (phase === 'stopped')
      return `Envío detenido. ${counted(done, 'enviado')}, ${counted(cancelled, 'cancelado')}.`;
    if (phase === 'appTooOld') return 'Recarga la página para continuar';
    if (phase === 'offline') return 'No tienes conexión';
    return `${counted(done, 'enviado')} de ${formatCount(files)}`;
  },
  thanks: (sender) => `Ya hemos avisado a ${sender}. ¡Gracias!`,
  share: ({ part, whole }) => `${part} de ${whole}`,
  speed: (bytes) => `${bytes}/s`,
  left: (time) => `${time} más`,
  standstill: 'No avanza, seguimos intentándolo',
  finishing: 'Terminando…',
  progress: 'Progreso del envío',
  stop: 'Detener',
  stopTitle: '¿Detener el envío?',
  stopBody: (count) =>
    `Se ${count === 1 ? 'cancelará' : 'cancelarán'} ${counted(count, 'archivo')}. Lo que ya se envió se conserva.`,
  keepSending: 'Seguir enviando',
  retry: 'Reintentar',
  retryFile: (name) => `Reintentar ${name}`,
  retryAll: 'Reintentar todo',
  cancelFile: (name) => `Cancelar ${name}`,
  andMore: (count) => `y ${formatCount(count)} más`,
  status: { waiting: 'En espera', done: 'Enviado', cancelled: 'Cancelado' },
  sending: (percent, size) => `${formatPercent(percent)} de ${size}`,
  stalled: (percent) => (percent > 0 ? `Parado en el ${formatPercent(percent)}` : 'Parado'),
  causes: {
    no_answer: 'el servidor no responde',
    connection: 'se perdió la conexión',
    intercepted: 'esta red wifi pide iniciar sesión',
    blocked: 'bloqueado de camino al servidor',
    unavailable: 'el servidor no está disponible',
    bad_reply: 'no se pudo leer la respuesta del servidor',
    proxy_limit: 'El servidor no está preparado para envíos tan grandes',
    server: 'un problema nuestro',
    server_full: 'un problema nuestro',
    original_awaited: 'no se pudo leer el archivo',
    offline: 'sin conexión',
    unreadable: 'no se pudo leer el archivo',
    missing: `Se movió o se eliminó. ${CHOOSE_AGAIN}`,
    changed: `Ha cambiado desde que lo elegiste. ${CHOOSE_AGAIN}`,
    lost: CHOOSE_AGAIN,
    not_allowed: CHOOSE_AGAIN,
    storage_full: 'Ahora mismo no hay espacio',
    file_too_large: 'Demasiado grande para enviarlo aquí',
    request_full: 'Esta solicitud no admite más',
    request_closed: 'No enviado',
    folder_gone: 'No enviado',
    no_access: 'Este enlace ya no funciona',
    refused: 'No se ha aceptado este archivo',
  },
};
