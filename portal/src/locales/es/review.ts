import type * as en from '../en/review';
import { counted, formatCount } from './format';

export const marks: typeof en.marks = {
  add: 'Señalar',
  remove: 'Quitar la marca',
  cancel: 'Cancelar la marca',
  hint: 'Toca para señalar o arrastra para dibujar',
  keys: 'Las flechas mueven la marca y, con Mayús, dibujan. Intro para terminar.',
  surface: 'Poner una marca',
  pin: (number) => `Marca ${number}`,
};

export const approval: typeof en.approval = {
  label: 'Aprobación',
  choices: { changeRequest: 'Pedir cambios', approval: 'Aprobar' },
  verdicts: { changeRequest: 'Necesita cambios', approval: 'Aprobada' },
  did: { changeRequest: 'cambios pedidos', approval: 'aprobada' },
  progress: (approved, total) => `${counted(approved, 'aprobada')} de ${formatCount(total)}`,
  details: 'Detalles',
  none: 'Abre una foto para aprobarla o pedir cambios.',
  theirs: (approved, refused) => [
    approved > 0 && counted(approved, 'foto aprobada', 'fotos aprobadas'),
    refused > 0 && `Cambios pedidos en ${counted(refused, 'foto')}`,
  ],
};

export const versions: typeof en.versions = {
  updated: 'Actualizada',
  numbered: (number) => `Versión ${number}`,
  noteOn: (number) => (number ? `En la versión ${number}` : 'En otra versión'),
  compare: 'Comparar versiones',
  left: 'A la izquierda',
  right: 'A la derecha',
  slider: 'Divisor',
  news: 'Estas fotos tienen una versión nueva desde tu última visita.',
  markAll: 'Marcar todas como vistas',
};
