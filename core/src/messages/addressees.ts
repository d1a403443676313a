import { indexClients, type ClientIndex, type Studio } from '../clients/belongings';
import { addressesOf, type Client, type Person } from '../clients/client';
import type { Addressees } from './drafts';
import { hidesContents, type Sending } from './message';

const MOST_GREETED = 3;
const TITLE_OR_INITIAL = /\.$|^(mr|mrs|ms|miss|mx|dr|prof|herr|frau|mme|mlle|sr|sra|the|\p{L})$/iu;

/** "Anna Rossi" and "Rossi, Anna" are Anna, and "Dr Weber" stays whole. */
function firstNameOf({ name }: Person): string {
  const [first = ''] = (name.split(', ')[1] ?? name).split(' ');
  return TITLE_OR_INITIAL.test(first) || /&| (and|und|et|y) /.test(name) ? name : first;
}

function together(people: readonly (Person | undefined)[]): string {
  const names = [...new Set(people.map((person) => person && firstNameOf(person)))];
  if (names.length > MOST_GREETED || !names.every(Boolean)) return '';
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' & ');
}

function clientOf(index: ClientIndex, { id, kind, gallery, item }: Sending): Client | undefined {
  if (kind === 'guests') return undefined;
  const ofTarget = gallery
    ? index.clientOf(gallery.id)
    : item && index.clientOfItem(item.workspaceId, item.id);
  return index.clientOf(id) ?? ofTarget;
}

/** Whom a message greets. It is empty when the studio's records leave that in doubt. */
export function nameToGreet(studio: Studio, sending: Sending): string {
  if (sending.recipients.length > 0) {
    const people = studio.clients.flatMap((client) => client.people).filter(({ name }) => name);
    return together(
      sending.recipients.map((address) => people.find(({ email }) => email === address)),
    );
  }
  const client = clientOf(indexClients(studio), sending);
  const named = client?.people.filter(({ name }) => name) ?? [];
  // A client is often named from the title, which a gate hides.
  return named.length > 0 || hidesContents(sending) ? together(named) : (client?.name ?? '');
}

/**
 * The only people who can open the link, or else the client whose it is. They must not learn each
 * other's addresses, unless they are a few of that one client's people, as a couple are.
 */
export function addresseesOf(index: ClientIndex, sending: Sending): Addressees {
  const theirs = addressesOf(clientOf(index, sending) ?? { people: [] });
  const all = sending.recipients.length > 0 ? [...sending.recipients] : theirs;
  const areTogether = all.length <= MOST_GREETED && all.every((one) => theirs.includes(one));
  return all.length > 1 && !areTogether ? { to: [], bcc: all } : { to: all };
}
