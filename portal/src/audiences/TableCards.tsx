import { LONG_TITLE, themeAt } from '@glassine/core/rules/galleryThemes';
import { formatLinkAddress } from '@glassine/core/sharing/linkAddress';
import { printOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useLayoutEffect } from 'preact/hooks';
import { useGallery } from '../activity/useGallery';
import { wearTheme } from '../gallery/wearTheme';
import { Button } from '../kit/Button';
import { classes } from '../kit/classes';
import { useDocumentTitle } from '../kit/useDocumentTitle';
import { useLink } from '../link/useLink';
import { formatDateline } from '#words/format';
import { tableCards as text } from '#words/audiences';
import { QrCode } from './QrCode';
import './TableCards.css';

const CARDS_PER_PAGE = 4;

/** The browser sets them, so they have the gallery's own typeface, in any script. */
export function TableCards(): JSX.Element {
  const { address, brand } = useLink();
  const { title, dateline, theme } = useGallery();
  useLayoutEffect(() => wearTheme(themeAt(theme)), [theme]);
  useDocumentTitle(title);

  return (
    <main class="table-cards">
      <header>
        <div>
          <h1 class="heading">{text.title}</h1>
          <p class="detail">{text.about}</p>
        </div>
        <Button icon={printOutline} onClick={() => print()}>
          {text.print}
        </Button>
      </header>
      {Array.from({ length: CARDS_PER_PAGE }, (_, index) => (
        <article key={index} class="table-card">
          {dateline && <p class="eyebrow">{formatDateline(dateline)}</p>}
          <h2 class={classes('title', title.length > LONG_TITLE && 'table-card-long')} dir="auto">
            {title}
          </h2>
          <QrCode url={formatLinkAddress(location.origin, address)} />
          <p>{text.invitation}</p>
          {brand?.name && <p class="eyebrow">{brand.name}</p>}
        </article>
      ))}
    </main>
  );
}
