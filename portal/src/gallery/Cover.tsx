import { LONG_TITLE, themeAt } from '@glassine/core/rules/galleryThemes';
import type { SharedGallery } from '@glassine/core/visitors/openLink';
import type { JSX } from 'preact';
import { wordsToCount } from '../items/fileFacts';
import { useCollection } from '../items/useCollection';
import { BrandMark } from '../kit/BrandMark';
import { classes } from '../kit/classes';
import { formatDateline } from '#words/format';
import { joinFacts } from '@glassine/core/joinFacts';
import { CoverPicture } from './CoverPicture';
import './Cover.css';

export function Cover({ gallery }: { gallery: SharedGallery }): JSX.Element {
  const { title, cover, dateline, theme } = gallery;
  const { listing, files } = useCollection();
  const count = wordsToCount(files.value)(listing.value.total);
  const picture = cover?.pictures.thumbnail
    ? cover
    : files.value.find((file) => file.pictures.thumbnail);

  return (
    <header class={classes('cover', picture && `cover-${themeAt(theme).cover}`)}>
      {picture && <CoverPicture gallery={gallery} file={picture} />}
      <div class="cover-words">
        <BrandMark />
        <h1 class={classes('title', title.length > LONG_TITLE && 'cover-long')} dir="auto">
          {title}
        </h1>
        <p class="eyebrow">{joinFacts(formatDateline(dateline), count)}</p>
      </div>
    </header>
  );
}
