import type * as en from '../en/audiences';

export const hiding: typeof en.hiding = {
  start: 'Ocultar fotos a los invitados',
  hint: 'Toca el ojo para ocultar',
  photo: 'Ocultar a los invitados',
  section: (name) => `Ocultar ${name} a los invitados`,
  badge: 'Oculta a los invitados',
  hidden: 'Oculta a los invitados. Tú la sigues viendo.',
  notHidden: (cause) => `Puede que los invitados aún la vean. ${cause}`,
  shown: 'Has dejado de ocultarla.',
  notYours: 'Solo el estudio, o quien la ocultó, puede volver a mostrarla.',
  withSection: 'Toda su sección está oculta. Muestra primero la sección.',
};

export const guestLink: typeof en.guestLink = {
  share: 'Compartir con invitados',
  about:
    'Tus invitados tienen su propia página, sin las fotos que ocultes. Envíales este enlace en lugar del tuyo.',
  code: 'Código QR del enlace para invitados',
  passcode: 'A los invitados se les pedirá una clave. El estudio puede dártela.',
  copy: 'Copiar enlace',
  copied: 'Enlace copiado',
  notCopied: 'No se ha podido copiar el enlace. Selecciónalo y cópialo tú.',
  send: 'Compartir',
};

export const tableCards: typeof en.tableCards = {
  title: 'Tarjetas de mesa',
  about: 'Salen cuatro por página. Corta por las líneas.',
  print: 'Imprimir',
  invitation: 'Escanea para ver las fotos',
};
