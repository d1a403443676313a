import { signal } from '@preact/signals';
import type { FileActions } from './Tile';

/** Takes the place of each tile's buttons while tiles are being picked for a download. */
export const tilePicker = signal<FileActions | null>(null);
