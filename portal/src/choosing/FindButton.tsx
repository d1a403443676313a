import { searchOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { ToolButton } from '../items/ToolButton';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { finding as copy } from '#words/choosing';

const FindDialog = lazyPart(async () => (await import('./FindDialog')).FindDialog);

export function FindButton(): JSX.Element | null {
  const [isOpen, setOpen] = useState(false);
  if (useLink().listing.total < 2) return null;
  return (
    <>
      <ToolButton icon={searchOutline} label={copy.find} onClick={() => setOpen(true)} />
      {isOpen && <FindDialog onClose={() => setOpen(false)} />}
    </>
  );
}
