import { clamp } from '../../clamp';
import { dayInFull } from '../../days';
import { joinFacts } from '../../joinFacts';
import type { Item } from '../../library/item';
import { splitName } from '../../rules/splitName';
import { PAGES, pagePlace, picturePlace } from '../places';
import { named } from '../run';
import type { Ledger, Place } from '../saving/ledger';
import { html, type Markup, type Part } from './html';

export const STYLE_SHEET = named(PAGES, 'style.css');

/** The addresses that one page gives to the rest of the export. */
export interface Addresses {
  home: string;
  /** Undefined for what was not saved. */
  file(id: string): string | undefined;
  page(id: string): string;
}

export function addressesFrom(ledger: Ledger, root: './' | '../'): Addresses {
  return {
    home: `${root}index.html`,
    file(id) {
      const path = ledger.pathOf(id);
      return path && root + path.split('/').map(encodeURIComponent).join('/');
    },
    page: (id) => `${root}${PAGES.name}/${encodeURIComponent(pagePlace(id).name)}`,
  };
}

export const day = (moment: number | string | null): string =>
  moment === null ? '' : dayInFull(moment);

export const href = (address: string | undefined): Part => address && html`href="${address}"`;

export const button = (label: string, address: string | undefined): Part =>
  address && html`<a href="${address}">${label}</a>`;

/** A button for each of these files that was saved in the folder. */
export const fileButtons = (to: Addresses, folder: Pick<Place, 'id'>, names: string[]): Markup =>
  html`<div class="links buttons">
    ${names.map((name) => button(name, to.file(named(folder, name).id)))}
  </div>`;

/** A file's thumbnail, or else a word in its place. */
export function picture(to: Addresses, fileId: string | null | undefined, word: string): Markup {
  const address = fileId && to.file(picturePlace(fileId, 'thumbnail').id);
  return address
    ? html`<img class="picture" src="${address}" alt="" loading="lazy" />`
    : html`<span class="picture" aria-hidden="true">${word}</span>`;
}

export const filePicture = (to: Addresses, id: string, name: string): Markup =>
  picture(to, id, splitName(name)[1].slice(1).toUpperCase() || 'File');

/** It opens the original. */
export function tile(
  to: Addresses,
  file: Pick<Item, 'id' | 'name'> & Partial<Item>,
  more?: Part,
): Markup {
  const { width = 1, height = 1 } = file.record ?? {};
  const original = to.file(file.id);
  return html`<a ${href(original)} style="--ratio: ${clamp(width / height, 0.5, 3).toFixed(3)}">
    ${filePicture(to, file.id, file.name)}
    <small><bdi>${file.name}</bdi> ${more}</small>
    ${!original && html`<small class="warning">Not in this export</small>`}
  </a>`;
}

export const titled = (title: string, ...facts: Parameters<typeof joinFacts>): Markup =>
  html`<div>
    <b><bdi>${title}</bdi></b
    ><small>${joinFacts(...facts)}</small>
  </div>`;

/** Nothing at all if it has no members. */
export const group = (heading: Markup, kind: string, members: readonly Part[]): Part =>
  members.length > 0 &&
  html`${heading}
    <div class="${kind}">${members}</div>`;

/** It runs no script and reaches no network, whatever it holds. */
export function wholePage(to: Addresses, title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src 'self' file:; style-src 'self' file: 'unsafe-inline'"
        />
        <title>${title}</title>
        <link rel="stylesheet" href="${to.file(STYLE_SHEET.id)}" />
      </head>
      <body>
        <main>${body}</main>
        <footer>Exported from Glassine. Nothing here needs a connection or an account.</footer>
      </body>
    </html>`.text;
}
