import type { LibraryServices } from '../../types/library';
import { onDrag } from './dragging';
import { focusItem, onKey } from './keyboard';

export const libraryServices = (): LibraryServices => ({ desktop: { onKey, onDrag, focusItem } });
