import { signal } from '@preact/signals';
import type { Transfer } from './transfer';

/** The ZIPs that the visitor asked for. They carry on while the dialog is closed. */
export const archiveJob = signal<Transfer[] | null>(null);
