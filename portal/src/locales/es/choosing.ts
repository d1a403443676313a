import type * as en from '../en/choosing';
import { counted, formatCount, formatDay, formatList, formatShortDay } from './format';

const person = (name: string): string => name || 'otra persona';

export const lists: typeof en.lists = {
  name: (name) => name || 'Selección',
  title: 'Tus listas',
  body: 'Elige una lista y marca las fotos que van en ella.',
  change: 'Cambiar de lista',
  together: 'En común',
  shared: 'Quienes la comparten ven tu nombre y lo que eliges.',
  due: (day) => `Para el ${formatDay(day)}`,
  dueInShort: (day) => `para el ${formatShortDay(day)}`,
  limits({ selectionMin: least, selectionMax: most }) {
    if (!most) return least ? `Al menos ${formatCount(least)}` : '';
    if (!least) return `Hasta ${formatCount(most)}`;
    return least === most
      ? `Exactamente ${formatCount(most)}`
      : `De ${formatCount(least)} a ${formatCount(most)}`;
  },
  chosen: (count) => counted(count, 'elegida'),
  sent: 'Enviada',
  pick: (list) => `Elegir para ${list}`,
  pickedBy: (names) =>
    `Elegida ${formatList(names.map((name) => `por ${name === null ? 'ti' : person(name)}`))}`,
  tookOut: (name) => `Has quitado una foto que eligió ${person(name)}.`,
  undo: 'Deshacer',
  reviewTitle: (list) => `Revisa «${list}»`,
  sentTitle: (list) => `Lista «${list}» enviada`,
  reviewBody: 'Se enviarán las fotos marcadas.',
  reviewTogether:
    'Esto es lo que ha elegido todo el grupo. Las fotos marcadas se enviarán en nombre de todos.',
  empty: 'Marca las fotos que van en esta lista.',
  sharedNote: 'Quienes comparten esta lista pueden leerla.',
  addFavourites: (count) => `Añadir ${counted(count, 'favorita')}`,
};

export const finding: typeof en.finding = {
  title: 'Buscar y comparar',
  body: 'Marca de dos a cuatro fotos para compararlas.',
  name: 'Nombre del archivo',
  found: (count) => (count > 0 ? counted(count, 'foto') : 'Ninguna foto se llama así.'),
  first: (shown, count) =>
    `Las primeras ${formatCount(shown)} de ${formatCount(count)}. Escribe un nombre para encontrar otra.`,
  full: 'Puedes comparar hasta cuatro fotos.',
  compare: (count) => (count > 1 ? `Comparar ${count} fotos` : 'Comparar'),
  startAgain: 'Empezar de nuevo',
  comparing: 'Lado a lado',
};

export const mails: typeof en.mails = {
  stopped: {
    title: 'Ya no recibirás estos correos',
    body: 'Las respuestas, las nuevas versiones y los plazos de este estudio siguen apareciendo en tu galería.',
    action: 'Volver a activarlos',
  },
  resumed: {
    title: 'Vuelves a recibir estos correos',
    body: 'Te avisaremos de respuestas, nuevas versiones y listas por entregar.',
    action: 'Desactivarlos',
  },
  failed: 'Tus correos siguen como estaban',
};
