import type { JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { watchForOpen } from './watchForOpen';

const PreviewBar = lazyPart(async () => (await import('./PreviewBar')).PreviewBar);

export function VisitWatcher(): JSX.Element | null {
  // One open lasts through the sender's edits, each of which is a new link.
  const [link] = useState(useLink());
  useLayoutEffect(() => watchForOpen(link), [link]);
  return link.isOwner ? <PreviewBar /> : null;
}
