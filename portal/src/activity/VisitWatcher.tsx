import type { JSX } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { isOwner, recogniseOwner } from './preview';
import { watchForOpen } from './watchForOpen';

const PreviewBar = lazyPart(async () => (await import('./PreviewBar')).PreviewBar);

export function VisitWatcher(): JSX.Element | null {
  const link = useLink();
  useLayoutEffect(() => {
    void recogniseOwner(link);
    return watchForOpen(link);
  }, [link]);
  return isOwner.value ? <PreviewBar /> : null;
}
