import type * as en from '../en/viewer';
import { formatCount } from './format';

export const viewer: typeof en.viewer = {
  title: 'Großansicht',
  position: (at, count) => `${formatCount(at)} von ${formatCount(count)}`,
  previous: 'Zurück',
  next: 'Weiter',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  play: 'Diashow starten',
  pause: 'Diashow anhalten',
  audio: { play: 'Abspielen', pause: 'Pause', position: 'Position' },
  comments: 'Kommentare',
  hideComments: 'Kommentare ausblenden',
  failed: 'Die Datei ließ sich nicht öffnen',
  noPreview: 'Keine Vorschau für diese Datei',
  cannotPlay: 'Dieser Browser kann die Datei nicht abspielen',
  tooLarge: 'Die Datei ist zu groß für die Vorschau',
  downloadInstead: 'Laden Sie sie herunter, um sie in einer anderen App zu öffnen.',
  askForCopy:
    'Für diesen Link sind Downloads ausgeschaltet. Bitten Sie den Absender um eine Kopie.',
};
