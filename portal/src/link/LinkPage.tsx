import { isApiError } from '@glassine/core/api/errors';
import { isForGuests } from '@glassine/core/rules/linkRights';
import { asksForTableCards } from '@glassine/core/sharing/tableCards';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { ComponentType, JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { VisitWatcher } from '../activity/VisitWatcher';
import { GalleryPage } from '../gallery/GalleryPage';
import { lazyPage } from '../kit/lazy';
import { LoadingPage } from '../kit/MessagePage';
import { whenPainted } from '../pictures/whenPainted';
import { LinkProvider, useLink } from './useLink';
import type { Visit } from './visit';

const RefusedPage = lazyPage(async () => (await import('./RefusedPage')).RefusedPage);
const FolderPage = lazyPage(async () => (await import('../files/FolderPage')).FolderPage);
const TableCards = lazyPage(async () => (await import('../audiences/TableCards')).TableCards);
const SignPage = lazyPage(async () => (await import('../signatures/SignPage')).SignPage);

// Most links are galleries, so that page comes with the first script and saves a round trip.
const PAGES: Record<OpenedLink['targetType'], ComponentType> = {
  gallery: GalleryPage,
  file: lazyPage(async () => (await import('../files/FilePage')).FilePage),
  folder: FolderPage,
  list: FolderPage,
  request: lazyPage(async () => (await import('../requests/DropPage')).DropPage),
  signature: SignPage,
};

function Follower(): null {
  const [link] = useState(useLink());
  useEffect(() => {
    const mounted = new AbortController();
    whenPainted()
      .then(() => import('./followLink'))
      .then(
        ({ followLink }) => followLink(link, mounted.signal),
        // The page still works, and shows the sender's changes after a reload.
        () => undefined,
      );
    return () => mounted.abort();
  }, [link]);
  return null;
}

export function LinkPage({ visit }: { visit: Visit }): JSX.Element {
  const { link, refusal } = visit.state.value;
  // The signing page is heavy, and there is time to fetch it while the signer finds their code.
  if (isApiError(refusal, 'signer_needed')) SignPage.preload();
  if (refusal) return <RefusedPage visit={visit} refusal={refusal} />;
  if (!link) return <LoadingPage />;
  const showsCards = link.gallery && isForGuests(link.rights) && asksForTableCards(location.href);
  const Target = showsCards ? TableCards : PAGES[link.targetType];
  return (
    <LinkProvider value={link}>
      <VisitWatcher />
      <Follower />
      <Target />
    </LinkProvider>
  );
}
