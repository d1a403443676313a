import type { Belongings } from '@glassine/core/clients/belongings';
import type { Client } from '@glassine/core/clients/client';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';

export type ClientSheetName = 'details' | 'belongings' | 'suggested' | 'merge' | 'delete';

/** What each part of a client's page is given. */
export interface ShownClient {
  open: OpenWorkspace;
  client: Client;
  theirs: Belongings;
  show(sheet: ClientSheetName): void;
}

export type ClientSheetProps = ShownClient & { onClosed(): void };
