import { isForGuests, may } from '@glassine/core/rules/linkRights';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { eyeOffOutline, peopleOutline, personCircleOutline, searchOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { askForName, sendName } from '../activity/identity';
import { previewing } from '../activity/preview';
import { GuestTools } from '../audiences/GuestTools';
import { guestLink } from '../audiences/hiding';
import { describeError } from '../kit/describeError';
import { IconButton } from '../kit/IconButton';
import { lazyPart } from '../kit/lazy';
import { Menu, type MenuItem } from '../kit/Menu';
import { toast } from '../kit/toast';
import { useLink } from '../link/useLink';
import { identity, tools } from '#words/activityDialogs';
import { guestLink as sharing, hiding } from '#words/audiences';
import { finding } from '#words/choosing';

const FindDialog = lazyPart(async () => (await import('../choosing/FindDialog')).FindDialog);
const ShareDialog = lazyPart(async () => (await import('../audiences/ShareDialog')).ShareDialog);
const HidingBar = lazyPart(async () => (await import('../audiences/HidingBar')).HidingBar);

async function changeName(link: OpenedLink): Promise<void> {
  await askForName(link);
  await sendName(link).catch((error: unknown) => toast(describeError(error)));
}

function ButtonOrMenu({ items }: { items: MenuItem[] }): JSX.Element | null {
  const [first, second] = items;
  if (!first) return null;
  if (second) return <Menu label={tools.more} items={items} />;
  return (
    <IconButton class="more-button" icon={first.icon} label={first.label} onClick={first.run} />
  );
}

/** What a client needs only now and then, behind one button at the end of the toolbar. */
export function MoreTools(): JSX.Element {
  const link = useLink();
  const [open, setOpen] = useState<'find' | 'share' | 'hide' | null>(null);
  const close = (): void => setOpen(null);
  const isClient = !isForGuests(link.rights);
  const mayHide = may(link.rights, 'hiding');
  const attached = isClient && guestLink.value;

  const items: MenuItem[] = [];
  if (attached)
    items.push({ icon: peopleOutline, label: sharing.share, run: () => setOpen('share') });
  if (mayHide) items.push({ icon: eyeOffOutline, label: hiding.start, run: () => setOpen('hide') });
  if (isClient && link.listing.total > 1)
    items.push({ icon: searchOutline, label: finding.title, run: () => setOpen('find') });
  if (!previewing.value)
    items.push({
      icon: personCircleOutline,
      label: identity.open,
      run: () => void changeName(link),
    });

  return (
    <>
      {isClient && <GuestTools />}
      <ButtonOrMenu items={items} />
      {open === 'find' && <FindDialog onClose={close} />}
      {open === 'share' && attached && <ShareDialog {...attached} onClose={close} />}
      {open === 'hide' && mayHide && <HidingBar onDone={close} />}
    </>
  );
}
