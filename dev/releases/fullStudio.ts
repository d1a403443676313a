import type { Account } from '@glassine/core/accounts/account';
import { withText } from '@glassine/core/activity/comments';
import { readOwnPicks, type Picks } from '@glassine/core/api/contracts/clientActions';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import type { Bytes } from '@glassine/core/bytes';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { expect } from 'vitest';
import { devReceipts } from '../standIns/receipts';
import { arriveAs, type Guest } from '../testing/activity';
import { openWorkspace } from '../testing/library';
import { primitives } from '../testing/primitives';
import { rowsOf } from '../testing/rows';
import type { TestServer } from '../testing/server';
import { keyedBy, startFrom } from './playback';
import { readRecorded, signInWithPhrase, type RecordedStudio } from './recording';

export const PROOFS = 'Zoë & Sam';

interface Recorded extends RecordedStudio {
  items: { id: string; record: { name: string } }[];
}

export async function expectGenuine(pdf: Bytes): Promise<void> {
  expect(await verifySignedPdf(pdf, devReceipts.publicKeys)).toMatchObject({ outcome: 'genuine' });
}

/** Gives a suite its own copy of the studio that `fillStudio.ts` tells of, with the owner signed in. */
export class FullStudio {
  readonly recorded: Recorded;
  declare server: TestServer;
  declare owner: Account;
  declare open: OpenWorkspace;

  constructor(release: string) {
    this.recorded = readRecorded(release, 'studio.json');
    startFrom(release, async (server) => {
      this.server = server;
      this.owner = await this.signIn('mara@studio.example');
      this.open = await openWorkspace(this.owner, this.recorded.workspaceId);
    });
  }

  idOf = (name: string): string =>
    known(this.recorded.items.find(({ record }) => record.name === name)).id;

  nameOf = (id: string): string | undefined =>
    this.open.library.get(id)?.name ??
    this.recorded.items.find((item) => item.id === id)?.record.name;

  namesOf = (ids: string[]): unknown[] => ids.map(this.nameOf).sort();

  urlOf = (link: string): string => {
    const { url } = known(this.recorded.links[link]);
    return url.replace(new URL(url).origin, this.server.url);
  };

  signIn = (email: string): Promise<Account> =>
    signInWithPhrase(this.server, email, known(this.recorded.phrases[email]));

  galleries = async (): Promise<object> => keyedBy('title', await rowsOf(this.open, 'galleries'));

  /** In the browser that they used then, which has passed the link's gates. */
  comeBack = (link: string, name: string): Promise<Guest> =>
    arriveAs(this.server, this.urlOf(link), name, {
      browserToken: this.recorded.browserTokens[name],
    });

  inWords = async (
    { hearts, comments, selections }: Picks,
    { id, key }: { id: string; key: Bytes },
  ): Promise<object> => {
    const { photoIds: swapped = {} } = (await loadContents(this.open, id)).arrangement;
    const fileOf = (photoId: string): string =>
      Object.keys(swapped).find((file) => swapped[file] === photoId) ?? photoId;
    const said = await Promise.all(comments.map((row) => withText(primitives, key, row)));
    const sent = await Promise.all(selections.map((row) => withText(primitives, key, row)));
    return {
      hearts: this.namesOf(hearts.map(fileOf)),
      comments: said.map((one) => [
        this.nameOf(fileOf(known(one.photoId))),
        one.text,
        one.repliedBy,
      ]),
      selections: sent.map(({ photoIds, text, reopenedAt }) => ({
        photos: this.namesOf(photoIds.map(fileOf)),
        text,
        locked: !reopenedAt,
      })),
    };
  };

  ownPicks = async ({ api, gallery }: Guest): Promise<object> =>
    this.inWords(await api.call(readOwnPicks, { query: {} }), known(gallery));
}

function known<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('The recording has no such thing');
  return value;
}
