import type { en } from './en';

export const es: typeof en = {
  locale: 'es',
  stop: 'Dejar de recibir estos correos',
  linkIsFrom: (name) => `Este enlace te lo envía ${name}.`,
  code: {
    subject: 'Tu código para abrir el enlace',
    heading: 'Confirma que eres tú',
    paragraphs: [
      'Escribe este código en la página que te lo pide. Sirve una sola vez, durante 10 minutos.',
    ],
    footnote: 'Si no has pedido ningún código, puedes ignorar este correo.',
  },
  gallery: {
    unnamedStudio: 'Tu estudio de fotografía',
    news: 'Hay novedades en tu galería',
    replied: (count) => `te ha dejado ${count === 1 ? 'una respuesta' : `${count} respuestas`}`,
    updated: (count) =>
      `ha actualizado ${count === 1 ? 'una foto' : `${count.toLocaleString('es')} fotos`}`,
    did: (studio, deeds) => `${studio} ${deeds.join(' y ')}`,
    due: 'Se acerca la fecha para elegir tus fotos',
    dueOn: (day) => `Recordatorio: tienes hasta el ${day} para elegir tus fotos`,
    waiting: (studio, lists, day) =>
      `${studio} espera ${lists === 1 ? 'tu lista' : `tus ${lists} listas`} de fotos para el ${day}.`,
    findLink: (day) =>
      `Abre el enlace de su mensaje, enviado el ${day} o después. Si no lo encuentras, pide que te lo vuelva a enviar.`,
    noLink:
      'Solo el enlace abre tus fotos. Nunca lo vemos, así que no podemos incluirlo en este correo.',
  },
  noDocumentLink:
    'Solo el enlace abre el documento. Nunca lo vemos, así que no podemos incluirlo en este correo.',
  signer: ({ name, address, sentOn, lastDay }) => ({
    reminder: {
      subject: 'Recordatorio: hay un documento esperando tu firma',
      heading: 'Hay un documento esperando tu firma',
      paragraphs: [
        `${name} te ha pedido que firmes un documento. Para leerlo, abre el enlace de su mensaje del ${sentOn}. La solicitud caduca el ${lastDay}.`,
        `¿No encuentras el mensaje? Pide a ${address} que te lo vuelva a enviar.`,
      ],
    },
    completed: {
      subject: 'Tu copia firmada está lista',
      heading: 'Ya han firmado todos',
      paragraphs: [
        `Para descargar tu copia firmada, abre el enlace que ${name} te envió el ${sentOn}.`,
      ],
    },
    yourTurn: {
      subject: 'Te toca firmar',
      heading: 'Te toca firmar',
      paragraphs: [
        `Ya han firmado quienes iban antes que tú. Para leer sus respuestas y firmar, abre el enlace que ${name} te envió el ${sentOn}. La solicitud caduca el ${lastDay}.`,
      ],
    },
    declined: {
      subject: 'Se ha rechazado un documento que firmaste',
      heading: 'Otra persona ha rechazado firmar',
      paragraphs: [
        `El documento que ${name} te envió el ${sentOn} no se puede completar, así que no habrá copia firmada. Pregunta a ${address} cuál es el siguiente paso.`,
      ],
    },
    cancelled: {
      subject: 'Se ha cancelado una solicitud de firma',
      heading: 'No tienes nada que firmar',
      paragraphs: [`${name} ha cancelado la solicitud que te envió el ${sentOn}.`],
    },
  }),
};
