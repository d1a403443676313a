import { nameVisitor, type VisitorProfile } from '@glassine/core/api/contracts/visitors';
import { isForGuests } from '@glassine/core/rules/linkRights';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { signal } from '@preact/signals';
import { addressAwaitingCode } from '../link/awaitedCode';
import { storage } from '../platform/storage';

export const visitor = signal<VisitorProfile>({ id: '', label: null, email: null });

/** Set while the name dialog is open. It takes the name, or an empty one if they would rather not. */
export const nameQuestion = signal<((label: string) => void) | null>(null);

/** Kept here too, because a name given offline has to wait with the actions. */
const typedName = signal<string | null>(null);

const nameKey = (link: OpenedLink): string => `glassine.name.${link.targetId}`;

export function restoreIdentity(link: OpenedLink): void {
  visitor.value = link.visitor;
  typedName.value = storage.get(nameKey(link));
  // The page was reloaded with the dialog on its second step.
  if (!link.visitor.email && addressAwaitingCode()) void askForName(link);
}

export const knownName = (): string => typedName.value || visitor.value.label || '';

export function askForName(link: OpenedLink): Promise<void> {
  const askedAlready = nameQuestion.value;
  return new Promise((resolve) => {
    nameQuestion.value = (label): void => {
      typedName.value = label || typedName.value || '';
      storage.set(nameKey(link), typedName.value);
      askedAlready?.(label);
      resolve();
    };
  });
}

export async function sendName(link: OpenedLink): Promise<void> {
  if (!typedName.value) return;
  visitor.value = await link.api.call(nameVisitor, { body: { label: typedName.value } });
  typedName.value = null;
  storage.remove(nameKey(link));
}

/** Asks for a name once, at the first action. Guests are only counted, and so are not asked. */
export async function introduce(link: OpenedLink): Promise<void> {
  if (!visitor.value.label && typedName.value === null && !isForGuests(link.rights))
    await askForName(link);
  await sendName(link);
}
