import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { ComponentType, JSX } from 'preact';
import { VisitWatcher } from '../activity/VisitWatcher';
import { GalleryPage } from '../gallery/GalleryPage';
import { lazyPage } from '../kit/lazy';
import { LoadingPage } from '../kit/MessagePage';
import { LinkProvider } from './useLink';
import type { Visit } from './visit';

const RefusedPage = lazyPage(async () => (await import('./RefusedPage')).RefusedPage);

// Most links are galleries, so that page comes with the first script and saves a round trip.
const PAGES: Record<OpenedLink['targetType'], ComponentType> = {
  gallery: GalleryPage,
  file: GalleryPage,
  folder: GalleryPage,
  list: GalleryPage,
  request: lazyPage(async () => (await import('../requests/DropPage')).DropPage),
  signature: lazyPage(async () => (await import('../signatures/SignPage')).SignPage),
};

export function LinkPage({ visit }: { visit: Visit }): JSX.Element {
  const { link, refusal } = visit.state.value;
  if (refusal) return <RefusedPage visit={visit} refusal={refusal} />;
  if (!link) return <LoadingPage />;
  const Target = PAGES[link.targetType];
  return (
    <LinkProvider value={link}>
      <VisitWatcher />
      <Target />
    </LinkProvider>
  );
}
