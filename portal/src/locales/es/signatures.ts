import { capitalised } from '../capitalised';
import type * as en from '../en/signatures';
import { counted, formatDate, formatZonedTime } from './format';

export const signatures: typeof en.signatures = {
  from: (sender, expiresAt) => `De ${sender} · puedes firmar hasta el ${formatDate(expiresAt)}`,
  signingAs: (role) => `Firmas como ${role}`,
  downloadOriginal: 'Descargar el original',
  downloadSigned: 'Descargar copia firmada',
  inFileName: 'firmado',
  saved: (name) => `Se ha guardado ${name}`,
  failed: 'No se ha podido abrir el documento',
  kinds: {
    signature: 'Firma',
    initials: 'Iniciales',
    name: 'Nombre',
    date: 'Fecha',
    text: 'Texto',
    checkbox: 'Casilla',
  },
  field: {
    signHere: 'Firma aquí',
    optional: (name) => `${name} (opcional)`,
  },
  bar: {
    label: 'Firma',
    read: 'Lee el documento y luego fírmalo.',
    left: (count) => `${counted(count, 'campo')} por completar`,
    ready: 'Todo listo para firmar',
    awaitsTurn: 'Primero firma otra persona. Te escribiremos cuando sea tu turno.',
    start: 'Empezar',
    next: 'Siguiente campo',
    fill: { signature: 'Añadir firma', initials: 'Añadir iniciales', checkbox: 'Marcar casilla' },
    fillIn: 'Completar',
    sign: 'Firmar',
    decline: 'Rechazar',
  },
  hand: {
    title: 'Tu firma',
    name: 'Nombre y apellidos',
    initials: 'Tus iniciales',
    method: 'Cómo firmar',
    draw: 'Dibujar',
    type: 'Escribir',
    pad: 'Dibuja aquí tu firma',
    clear: 'Borrar',
    nothingDrawn: 'Dibuja tu firma o elige «Escribir».',
    use: 'Usar esta firma',
  },
  answers: {
    title: 'Tus respuestas',
    from: (name = 'el remitente') => `Completado por ${name}`,
    unlabelled: (kind, number, page) => `${kind} ${number} en la página ${page}`,
    states: { ticked: 'Marcada', unticked: 'Sin marcar', signed: 'Firmado', empty: 'En blanco' },
  },
  finish: {
    title: 'Firma este documento',
    change: 'Cambiar',
    consent: 'Acepto firmar electrónicamente',
    consentDetail:
      'Equivale a mi firma manuscrita, solo para este documento. También puedo pedírselo en papel al remitente, o rechazarlo.',
    consentNeeded: 'Marca la casilla para aceptar la firma electrónica.',
    recorded:
      'Tu correo, tu dirección IP, tu navegador y la hora constan en el certificado que reciben todos los firmantes.',
    recordedInPerson:
      'En el certificado constan la hora y, si las has dado, tu dirección y tu foto.',
    submit: 'Firmar documento',
  },
  decline: {
    title: '¿Rechazar la firma?',
    body: (sender) =>
      `La solicitud terminará para todos y avisaremos a ${sender}. No se puede deshacer.`,
    inPerson: 'Se descartará todo lo que has completado.',
    reason: 'Motivo (opcional)',
    reasonHint: 'Va cifrado, como el documento.',
    submit: 'Rechazar la firma',
  },
  preview: {
    title: 'Esto es una vista previa',
    body: 'Este navegador consta como el del remitente, así que aquí no se registra nada. Si lo está usando quien debe firmar, puede continuar.',
    carryOn: 'Continuar como firmante',
  },
  overtaken: {
    title: 'Otra persona acaba de firmar',
    body: 'Sus respuestas ya están en la página. Las tuyas se conservan y aún no has firmado.',
    carryOn: 'Leer sus respuestas',
  },
  outcome: {
    signed: {
      title: 'Firmado',
      body: (title) => `El documento «${title}» está completo. Guarda una copia.`,
    },
    waiting: {
      title: 'Ya has firmado',
      body: (others) =>
        `${others === 1 ? 'Falta una persona' : `Faltan ${others} personas`} por firmar. Te escribiremos cuando tu copia firmada esté lista en este enlace.`,
    },
    declined: {
      title: 'Has rechazado firmar',
      body: (sender) => `Ya hemos avisado a ${sender}.`,
    },
    alreadySigned: {
      title: 'Ya estaba firmado',
      notice:
        'Ya habías firmado, quizá en otro navegador. Valen aquellas respuestas y no se ha usado nada de esta página.',
    },
    alreadyDeclined: {
      title: 'Ya estaba rechazado',
      notice:
        'Ya lo habías rechazado, quizá en otro navegador. No se ha usado nada de esta página.',
    },
    declinedByAnother: {
      title: 'Esta solicitud ha terminado',
      body: 'Otra persona ha rechazado firmar, así que no se puede completar.',
    },
    expired: {
      title: 'Esta solicitud ha caducado',
      body: (sender) => `Pide a ${sender} que te la vuelva a enviar.`,
    },
    timeAsked: 'Esta solicitud ha caducado. Si te la vuelven a enviar, recibirás un enlace nuevo.',
    cancelled: {
      title: 'Esta solicitud se ha cancelado',
      body: (sender) => `${capitalised(sender)} ya no necesita tu firma en este documento.`,
    },
    invalid: {
      title: 'Esta solicitud ha terminado',
      body: (sender) =>
        `Una firma no ha superado la comprobación del remitente. Pide a ${sender} una nueva solicitud.`,
    },
    verify: 'Comprobar un PDF firmado',
  },
  verify: {
    title: 'Comprueba un PDF firmado',
    body: 'Suelta aquí un PDF firmado con Glassine para ver quién lo firmó y si ha cambiado desde entonces.',
    privacy: 'Se comprueba en este dispositivo y nunca se sube.',
    choose: 'Elegir un PDF',
    another: 'Comprobar otro PDF',
    downloadAsSigned: 'Descargar tal como se firmó',
    downloadAsReceived: 'Descargar tal como se recibió',
    genuine: {
      title: 'Este es el documento firmado',
      body: 'No ha cambiado nada desde que se firmó.',
    },
    genuineInPerson: {
      title: 'Este es el documento que se recibió',
      body: 'Según el remitente, se firmó en persona en su dispositivo. Este servidor solo da fe de qué recibió y cuándo. No presenció la firma ni comprobó quién firmó.',
    },
    provisional: {
      title: 'Esta copia es provisional',
      body: 'No tiene justificante, así que no se puede dar fe de su contenido. Pide la copia definitiva al remitente.',
    },
    altered: {
      title: 'Este PDF se ha modificado',
      body: 'Las firmas que contiene son auténticas, pero no es el archivo que se firmó. No te fíes de sus páginas.',
    },
    alteredInPerson: {
      title: 'Este PDF se ha modificado',
      body: 'No es el documento que este servidor recibió del remitente. No te fíes de sus páginas.',
    },
    unproven: {
      title: 'Estas firmas no son válidas',
      body: 'No corresponden al documento que contiene este PDF, o se han alterado.',
    },
    unchecked: {
      title: 'Este PDF aún no se puede comprobar',
      unknownKey:
        'Este servidor no conoce la clave que avala sus firmas. Antes de fiarte, compruébalo donde se firmó o consulta al remitente.',
      newerVersion:
        'Se creó con una versión más reciente de Glassine. Antes de fiarte, recarga esta página o compruébalo donde se firmó.',
      unfinished:
        'La comprobación no ha terminado, así que no hay resultado. Vuelve a intentarlo, o usa otro dispositivo u otra copia del archivo.',
    },
    again: 'Volver a comprobar',
    unsigned: {
      title: 'No se han encontrado firmas',
      body: 'Este archivo no se firmó con Glassine, o perdió sus firmas al imprimirlo o volver a exportarlo.',
    },
    signers: 'Firmantes',
    sentBy: (email) => `Enviado por ${email}`,
    signedAt: (time) => `Firmado el ${formatZonedTime(time)}`,
    inPerson: {
      sender: (email) => `Subido por ${email} como firmado en persona`,
      guardian: (minor) => `Madre, padre o tutor de ${minor}`,
      address: (email) => (email ? `${email} (sin verificar)` : 'No dio ninguna dirección'),
      signedAt: (time) => `Firmado el ${formatZonedTime(time)}, según el dispositivo`,
      receivedAt: (time) => `Recibido por este servidor el ${formatZonedTime(time)}`,
    },
    signatureOf: (name) => `Firma de ${name}`,
  },
};
