import type * as en from '../en/common';

export const common: typeof en.common = {
  product: 'Glassine',
  unnamedSender: 'tu estudio de fotografía',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  back: 'Atrás',
  continue: 'Continuar',
  tryAgain: 'Reintentar',
  loading: 'Cargando',
  encrypted: 'Cifrado de extremo a extremo',
  deliveredWith: 'Enviado con Glassine',
  offlineTitle: 'No tienes conexión',
  offlineBody: 'Comprueba tu conexión y vuelve a intentarlo.',
  notLoadedTitle: 'Parte de la página no se ha cargado',
  reload: 'Recargar',
  outOfDate: 'Esta página está desactualizada. Recárgala para continuar.',
  damaged: 'No se ha podido descifrar. Puede que esté dañado: consulta a quien te lo envió.',
  unexpected: 'Algo ha salido mal. Vuelve a intentarlo.',
};
