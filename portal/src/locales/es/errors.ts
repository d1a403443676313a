import { byCode } from '../errorsByCode';
import type * as en from '../en/errors';
import { counted, formatCount } from './format';

export const errors: typeof en.errors = byCode({
  refusals: {
    offline: 'No tienes conexión',
    unreachable: 'El servidor no responde. Puede que esté caído o que tu conexión sea débil.',
    intercepted: 'Esta red wifi te pide iniciar sesión primero.',
    blocked: 'Algo ha bloqueado el acceso al servidor. Prueba con otra red.',
    cut_short: 'Solo ha llegado parte del archivo.',
    damaged: 'Este archivo está incompleto en el servidor.',
    wrong_passcode: 'Esa clave no es correcta.',
    guessed_on_network:
      'Han llegado muchas claves incorrectas desde esta red. Usa datos móviles u otra wifi, o vuelve a intentarlo en 10 minutos.',
    not_recipient: 'Este enlace no se envió a esa dirección.',
    wrong_code: 'Ese código no es correcto. Mira el último correo.',
    code_expired: 'Ese código ha caducado. Pide uno nuevo.',
    mail_failed: 'No se ha enviado el código. Revisa la dirección y vuelve a intentarlo.',
    key_mismatch: 'Este enlace está incompleto. Pide el enlace entero.',
    downloads_off: 'Las descargas están desactivadas en este enlace.',
    original_awaited: 'El original de esta foto aún está en camino.',
    too_many_hidden: 'No se puede ocultar nada más en esta galería.',
    already_signed: 'Ya has firmado este documento.',
    already_declined: 'Ya has rechazado firmar este documento.',
    not_your_turn: 'Otra persona tiene que firmar antes que tú.',
    answers_too_large:
      'Es más de lo que se puede enviar. Acorta las respuestas más largas o haz una firma más sencilla.',
    unwritable: 'Ese texto no se puede poner en la página. Usa letras o números.',
    other_document: 'Este no es el documento que se envió. Pide una nueva solicitud.',
    signatures_invalid: 'Estas firmas no corresponden al documento que se envió.',
  },
  gone: 'Esto ya no está disponible.',
  tooLarge: 'Es demasiado para enviarlo de una vez.',
  tooOften: (minutes) =>
    `Demasiados intentos. Vuelve a probar ${minutes ? `dentro de ${counted(minutes, 'minuto')}` : 'más tarde'}.`,
  serverTrouble: 'El servidor tiene un problema. Vuelve a intentarlo en un momento.',
  refused: 'Ahora mismo no es posible. Recarga la página o consulta a quien te envió el enlace.',
  empty: 'Completa este campo.',
  tooLong: (most) => `Usa ${formatCount(most)} caracteres como máximo.`,
  notEmail: 'Escribe una dirección como nombre@example.com.',
  invalid: 'Revisa lo que has escrito.',
});
