// What a workspace holds beside its files. A new kind is a line here and one in the server's
// `rowSources`, whose writes then call `announce`.
import type * as z from 'zod';
import { activityEntry, subjectNews } from '../api/contracts/activity';
import { clientRow, dismissalRow } from '../api/contracts/clients';
import { galleryRow } from '../api/contracts/galleries';
import { requestRow } from '../api/contracts/requests';
import { linkRow } from '../api/contracts/sharing';
import { signatureRequestRow } from '../api/contracts/signatures';
import { templateRow } from '../api/contracts/templates';
import { openClientRow } from '../clients/client';
import type { Cipher } from '../crypto/primitives';
import type { Keyring } from '../crypto/workspaceKeys';
import { openGalleryRow } from '../galleries/gallery';
import { openRequestRow } from '../requests/fileRequest';
import type { Role } from '../rules/roles';
import { openLinkRow } from '../sharing/linkStatus';
import { openRequest } from '../signatures/requests';
import { openTemplate } from '../signatures/templates';

interface KindOfRow<Row, Opened> {
  row: z.ZodType<Row>;
  /** The least role that receives it. */
  role: Role;
  open(cipher: Cipher, keyring: Keyring, row: Row): Promise<Opened> | Opened;
  /** Devices hold only this many, the newest, and page through the rest as it is asked for. */
  keep?: number;
}

const kind = <Row extends { id: string }, Opened extends { id: string }>(
  declared: KindOfRow<Row, Opened>,
): KindOfRow<Row, Opened> => declared;

const asSent = <Row>(_cipher: Cipher, _keyring: Keyring, row: Row): Row => row;

export const ROW_KINDS = {
  galleries: kind({ row: galleryRow, role: 'viewer', open: openGalleryRow }),
  links: kind({ row: linkRow, role: 'viewer', open: openLinkRow }),
  requests: kind({ row: requestRow, role: 'editor', open: openRequestRow }),
  signatures: kind({ row: signatureRequestRow, role: 'editor', open: openRequest }),
  templates: kind({ row: templateRow, role: 'editor', open: openTemplate }),
  clients: kind({ row: clientRow, role: 'editor', open: openClientRow }),
  dismissals: kind({ row: dismissalRow, role: 'editor', open: asSent }),
  news: kind({ row: subjectNews, role: 'viewer', open: asSent }),
  // Guests write these, so nothing but this bounds what they take up on the studio's devices.
  entries: kind({ row: activityEntry, role: 'viewer', open: asSent, keep: 2000 }),
};

export type RowKind = keyof typeof ROW_KINDS;

/** As the server sends it. */
export type SealedRow<Kind extends RowKind> = z.infer<(typeof ROW_KINDS)[Kind]['row']>;

/** As a device shows it. */
export type OpenedRow<Kind extends RowKind> = Awaited<
  ReturnType<(typeof ROW_KINDS)[Kind]['open']>
> & { id: string; workspaceId: string };

export const isRowKind = (name: string): name is RowKind => Object.hasOwn(ROW_KINDS, name);

/** For code that treats every kind alike. */
export const declarationOf = (name: RowKind): KindOfRow<{ id: string }, { id: string }> =>
  ROW_KINDS[name];
