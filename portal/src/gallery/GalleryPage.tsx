import { themeAt } from '@glassine/core/rules/galleryThemes';
import { isForGuests, may } from '@glassine/core/rules/linkRights';
import type { SharedGallery } from '@glassine/core/visitors/openLink';
import { imageOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useLayoutEffect, useMemo } from 'preact/hooks';
import { ActivityProvider } from '../activity/ActivityProvider';
import { FilterTabs } from '../activity/FilterTabs';
import { shownIds } from '../activity/shownIds';
import { hideButtons } from '../audiences/hiddenPhotos';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { createCollection } from '../items/collection';
import { FileBrowser } from '../items/FileBrowser';
import { CollectionProvider, pagesOf } from '../items/useCollection';
import { lazyPart } from '../kit/lazy';
import { Message } from '../kit/MessagePage';
import { PageFooter } from '../kit/PageFooter';
import { useDocumentTitle } from '../kit/useDocumentTitle';
import { EndDate, isNear } from '../link/EndDate';
import { useLink } from '../link/useLink';
import { items as text } from '#words/items';
import { whenPainted } from '../pictures/whenPainted';
import { Cover } from './Cover';
import './GalleryPage.css';
import { PhotoActions } from './PhotoActions';
import { wearTheme } from './wearTheme';

const SelectionBar = lazyPart(async () => {
  await whenPainted();
  return (await import('../activity/SelectionBar')).SelectionBar;
});

const EmptyFilter = lazyPart(async () => (await import('../activity/EmptyFilter')).EmptyFilter);

const MoreTools = lazyPart(async () => {
  await whenPainted();
  return (await import('./MoreTools')).MoreTools;
});

const ReviewTools = lazyPart(async () => {
  await whenPainted();
  return (await import('../review/ReviewTools')).ReviewTools;
});

/** Comes first on the page, so that the theme is on before the grid is measured. */
function Dress({ gallery: { theme, title } }: { gallery: SharedGallery }): null {
  useLayoutEffect(() => wearTheme(themeAt(theme)), [theme]);
  useDocumentTitle(title);
  return null;
}

function Photos({ gallery }: { gallery: SharedGallery }): JSX.Element {
  const only = shownIds.value;
  const { rights } = useLink();
  return (
    <FileBrowser
      layout={gallery.layout}
      sections={gallery.sections}
      only={only}
      Actions={PhotoActions}
      SectionAction={hideButtons.value?.ForSection}
      start={<FilterTabs />}
      end={
        <>
          <DownloadAllButton name={gallery.title} />
          <MoreTools />
        </>
      }
      empty={
        only ? (
          <EmptyFilter />
        ) : (
          <Message
            icon={imageOutline}
            {...(gallery.isEnded ? text.endedGallery : text.emptyGallery)}
          />
        )
      }
    >
      {!isForGuests(rights) && <ReviewTools />}
    </FileBrowser>
  );
}

export function GalleryPage(): JSX.Element | null {
  const link = useLink();
  const collection = useMemo(() => createCollection(pagesOf(link), link.listing), [link]);
  const { gallery, expiresAt } = link;
  if (!gallery) return null;

  return (
    <CollectionProvider value={collection}>
      <Dress gallery={gallery} />
      <ActivityProvider>
        <div class={`gallery layout-${gallery.layout}`}>
          <Cover gallery={gallery} />
          <main>
            {gallery.note && (
              <p class="gallery-note" dir="auto">
                {gallery.note}
              </p>
            )}
            <EndDate />
            <Photos gallery={gallery} />
            {expiresAt && !isNear(expiresAt) && (
              <p class="gallery-expiry detail">{text.availableUntil(expiresAt)}</p>
            )}
            {may(link.rights, 'selections') && <SelectionBar />}
          </main>
          <PageFooter />
        </div>
      </ActivityProvider>
    </CollectionProvider>
  );
}
