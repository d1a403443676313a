import { pictureOf } from '../../clients/belongings';
import type { Gallery } from '../../galleries/gallery';
import { joinFacts } from '../../joinFacts';
import type { Tree } from '../../library/library';
import { groupBy } from '../../lists';
import { picturePlace } from '../places';
import type { Comment, GalleryRecord, Photo } from '../records/gallery';
import { listsIn, type PersonsList } from '../records/lists';
import type { Ledger } from '../saving/ledger';
import { counted } from '../scope';
import { html, type Markup, type Part } from './html';
import * as parts from './parts';

type PhotoTile = (photo: Photo, more?: Part) => Markup;

function hero(to: parts.Addresses, gallery: Gallery): Part {
  const address = to.file(picturePlace(pictureOf(gallery) ?? '', 'preview').id);
  const { x, y } = gallery.focalPoint;
  const style = `object-position: ${x * 100}% ${y * 100}%`;
  return address && html`<img class="hero" src="${address}" alt="" style="${style}" />`;
}

const list = (tileOf: PhotoTile, { name, state, by, note, picks }: PersonsList): Markup =>
  html`<details ${state === 'Sent' && 'open'}>
    <summary class="row">
      ${parts.titled(joinFacts(by, name), counted(picks.length, 'photo'), parts.day(picks.at(-1)?.at ?? null))}
      ${state && html`<span class="pill ${state === 'Sent' && 'success'}">${state}</span>`}
    </summary>
    ${note && html`<p class="words" dir="auto">${note}</p>`}
    <div class="tiles small">${picks.map(({ photo }) => tileOf(photo))}</div>
  </details>`;

const remark = ({ by, at, text, pin, resolvedAt }: Comment): Markup =>
  html`<div>
    <p class="words"><bdi>${text ?? 'This comment could not be read.'}</bdi></p>
    <small
      >${joinFacts(pin !== undefined && `Pin ${pin}`, by, parts.day(at), resolvedAt && 'Resolved')}</small
    >
  </div>`;

function thread(to: parts.Addresses, comments: Comment[]): Part {
  return comments.slice(0, 1).map(
    ({ photo: { fileId, name } }) =>
      html`<div class="row top">
        <a ${parts.href(to.file(fileId))} title="${name}">${parts.filePicture(to, fileId, name)}</a>
        <div>
          <b><bdi>${name}</bdi></b
          >${comments.map(remark)}
        </div>
      </div>`,
  );
}

export function galleryPage(
  ledger: Ledger,
  tree: Tree,
  gallery: Gallery,
  record: GalleryRecord,
): string {
  const { title, dateline, note, sections, picks, comments } = record;
  const to = parts.addressesFrom(ledger, '../');
  const tileOf: PhotoTile = ({ fileId, name }, more) =>
    parts.tile(to, tree.get(fileId) ?? { id: fileId, name }, more);
  const hearts = groupBy(
    picks.filter(({ kind }) => kind === 'heart'),
    ({ photo }) => photo.id,
  );
  const heartsOn = ({ id }: Photo): Part =>
    hearts.has(id) && html`<span class="heart">♥ ${hearts.get(id)?.length}</span>`;
  const lists = listsIn(record);
  const threads = [...groupBy(comments, ({ photo }) => photo.fileId).values()];
  const photoCount = sections.reduce((sum, { photos }) => sum + photos.length, 0);

  return parts.wholePage(
    to,
    title,
    html`<nav class="links"><a href="${to.home}">Home</a></nav>
      ${hero(to, gallery)}
      <header>
        <h1><bdi>${title}</bdi></h1>
        <p>${joinFacts(dateline, counted(photoCount, 'photo'))}</p>
        ${note && html`<p class="words"><bdi>${note}</bdi></p>`}
      </header>
      <div class="links buttons">
        ${lists.length > 0 && parts.button('Selections and hearts', '#lists')}
        ${threads.length > 0 && parts.button(counted(comments.length, 'comment'), '#comments')}
      </div>
      ${sections.map(({ name, photos }) =>
        parts.group(
          html`<h2><bdi>${name || 'Photos'}</bdi></h2>`,
          'tiles',
          photos.map((photo) => tileOf(photo, [heartsOn(photo), photo.isHidden && ' · Hidden'])),
        ),
      )}
      ${parts.group(
        html`<h2 id="lists">Selections and hearts</h2>`,
        'rows',
        lists.map((one) => list(tileOf, one)),
      )}
      ${parts.group(
        html`<h2 id="comments">Comments</h2>`,
        'rows',
        threads.map((one) => thread(to, one)),
      )}
      <h3>For spreadsheets and other apps</h3>
      ${parts.fileButtons(to, gallery, ['order.csv', 'lists.csv', 'comments.csv', 'gallery.json'])}`,
  );
}
