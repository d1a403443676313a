import { capitalised } from '../capitalised';
import type * as en from '../en/activityDialogs';
import { counted, formatCount } from './format';

export const tools: typeof en.tools = { more: 'Más' };

export const identity: typeof en.identity = {
  open: 'Tu nombre y tu correo',
  title: '¿Quién elige?',
  body: 'El estudio ve este nombre junto a tus favoritas y tus comentarios. Los demás visitantes no ven nada de eso.',
  shared: {
    title: '¿Quién revisa?',
    body: 'El estudio y quienes tienen este enlace ven este nombre junto a tus comentarios.',
  },
  together:
    'El estudio ve este nombre en todo lo que haces, y quienes eligen contigo lo ven en las fotos que marcas.',
  name: 'Tu nombre',
  nameHint: '¿No eres tú? Escribe aquí tu nombre.',
  same: {
    title: (name) => `¿Eres ${name}?`,
    body: (name) =>
      `Cada persona tiene sus propias favoritas y comentarios, y los de ${name} se conservan.`,
    yes: 'Sí, cambiar mi nombre',
    no: 'No, soy otra persona',
    unsent: (name) =>
      `Aún quedan cambios de ${name} por enviar. Vuelve a intentarlo en un momento.`,
  },
  email: 'Correo (opcional)',
  emailHint: 'Confírmalo con un código y tendrás tu selección en cualquier dispositivo.',
  confirmed: (email) => `Con ${email} tienes tu selección en cualquier dispositivo.`,
  submit: 'Continuar',
  codeTitle: 'Mira tu correo',
};

export const emptyFilter: typeof en.emptyFilter = {
  favourites: {
    title: 'Aún no hay favoritas',
    body: 'Toca el corazón en las fotos que más te gusten.',
  },
  comments: { title: 'Aún no hay comentarios', body: 'Abre una foto para comentarla.' },
  hidden: { title: 'No hay nada oculto', body: 'Abre una foto para ocultarla a los invitados.' },
  showAll: 'Ver todas las fotos',
};

export const comments: typeof en.comments = {
  thread: 'Comentarios de esta foto',
  none: 'Pide un cambio o cuenta qué te gusta.',
  readers: {
    private: 'Solo el estudio puede leerlo.',
    shared: 'Cualquiera con este enlace puede leerlo.',
  },
  author: (name) => (name === null ? 'Tú' : name || 'Alguien'),
  private: 'Privado',
  unread: 'Nuevo',
  edited: 'editado',
  waiting: 'Pendiente de envío',
  unreadable: 'Este comentario no se puede leer.',
  write: 'Añade un comentario',
  send: 'Enviar',
  edit: 'Editar',
  editing: 'Edita tu comentario',
  save: 'Guardar',
  cancel: 'Cancelar',
  delete: 'Eliminar',
  deleted: 'Comentario eliminado',
  undo: 'Deshacer',
  replied: (studio) => `${capitalised(studio)} ha respondido a tu comentario.`,
  commented: (name) => `${capitalised(name)} ha comentado una foto.`,
  view: 'Ver',
  left: (count) =>
    count >= 0
      ? counted(count, 'carácter restante', 'caracteres restantes')
      : `${counted(-count, 'carácter', 'caracteres')} de más`,
};

export const selection: typeof en.selection = {
  reviewTitle: 'Revisa tu selección',
  reviewBody: 'Estas son tus favoritas. Desmarca las que quieras dejar fuera.',
  addMore: (count) => `Elige ${counted(count, 'foto')} más para enviar tu selección.`,
  takeOut: (count, most) =>
    `Puedes enviar hasta ${formatCount(most)}. Quita ${counted(count, 'foto')}.`,
  changes: (added, removed) =>
    `Desde tu última selección: ${counted(added, 'añadida')}, ${counted(removed, 'quitada')}.`,
  note: 'Nota (opcional)',
  confirm: (count) => `Enviar ${counted(count, 'foto')}`,
  reopened: 'Tu selección se ha reabierto. Puedes cambiarla y volver a enviarla.',
  enlarge: (name) => `Ver ${name}`,
  keepChoosing: 'Seguir eligiendo',
  final: 'Una vez enviada, solo el estudio puede reabrirla.',
  sentBody: (count, date) =>
    `${counted(count, 'foto enviada', 'fotos enviadas')} el ${date}. Para hacer cambios, pide al estudio que reabra tu selección.`,
  gone: (count) =>
    `${counted(count, 'foto')} que elegiste ya no ${count === 1 ? 'está' : 'están'} en la galería.`,
  waitingBody:
    'Está guardada en este dispositivo y se enviará en cuanto haya conexión con el servidor.',
};

export const preview: typeof en.preview = {
  label: 'Vista previa',
  silent: 'Aquí no se registra nada.',
  asClientLabel: 'Vista de cliente',
  recorded: 'Lo que hagas cuenta y se notifica.',
  asClient: 'Ver como cliente',
};
