import type * as en from '../en/link';

export const link: typeof en.link = {
  passcode: {
    title: 'Escribe la clave',
    body: 'Este enlace es privado. Quien te lo envió puede darte la clave.',
    label: 'Clave de acceso',
    submit: 'Abrir',
  },
  recipient: {
    title: 'Confirma tu correo',
    body: 'Solo pueden abrir este enlace las personas a las que se envió.',
  },
  signer: {
    title: 'Confirma tu correo',
    body: 'Hay un documento esperando tu firma. Antes, confirma que eres tú.',
  },
  email: {
    label: 'Correo electrónico',
    submit: 'Enviar código',
  },
  code: {
    label: 'Código de 6 dígitos',
    sentTo: (email) => `Enviado a ${email}`,
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino.',
    changeAddress: 'Cambiar de correo',
  },
  incomplete: {
    title: 'Este enlace está incompleto',
    body: 'Le falta el final, y sin él no se abre. Copia el enlace entero del mensaje y pégalo aquí.',
    label: 'Enlace entero',
    submit: 'Abrir enlace',
    stillIncomplete: 'A ese enlace también le falta una parte. Pide que te lo vuelvan a enviar.',
  },
  insecure: {
    title: 'Esta página necesita una conexión segura',
    body: 'Los archivos se descifran en tu dispositivo, y los navegadores solo lo permiten si la dirección empieza por https.',
  },
  expired: {
    title: 'Este enlace ha caducado',
    body: 'Pide a quien te lo envió que amplíe el plazo o que te mande otro.',
  },
  moreTime: {
    offer: '¿Aún lo necesitas? Pide más tiempo y avisaremos enseguida a quien te lo envió.',
    ask: 'Pedir más tiempo',
    asked: {
      title: 'Ya hemos avisado',
      body: 'Guarda este enlace. Ha caducado, pero volverá a abrirse en cuanto amplíen el plazo.',
    },
    notYet: 'Todavía no se ha ampliado el plazo.',
  },
  revoked: {
    title: 'Este enlace se ha desactivado',
    body: 'Pide uno nuevo a quien te lo envió.',
  },
  paused: {
    title: 'Este enlace está en pausa',
    body: 'Volverá a funcionar cuando quien lo envió lo reactive.',
  },
  unpublished: {
    title: 'Esta galería no está publicada',
    body: 'El mismo enlace volverá a funcionar en cuanto se publique.',
  },
  unknown: {
    title: 'Este enlace no funciona',
    body: 'Comprueba que se copió entero o pide uno nuevo a quien te lo envió.',
  },
  empty: {
    title: 'Aquí ya no hay nada',
    body: 'El contenido de este enlace se ha retirado. Consulta a quien te lo envió.',
  },
  closed: {
    title: 'Esta solicitud está cerrada.',
    body: 'Si aún tienes archivos que enviar, pide un enlace nuevo.',
  },
  askSender: 'Si no te lo esperabas, consulta a quien te envió el enlace.',
  failed: 'No se ha podido abrir el enlace',
};
