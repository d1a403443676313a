import { indexClients, pictureOf, type Belongings } from '../../clients/belongings';
import type { Client } from '../../clients/client';
import type { Gallery } from '../../galleries/gallery';
import { joinFacts } from '../../joinFacts';
import { isFile, isFolder } from '../../library/item';
import { compareNames } from '../../library/sortItems';
import type { SignatureRequest } from '../../signatures/requests';
import { isUnderWay, signedCount } from '../../signatures/timeline';
import type { Template } from '../../signatures/templates';
import { deletedPlace, pagePlace, PROBLEMS, workspacePlace } from '../places';
import { documentId, exportedStatus, signedPdfId } from '../records/paperwork';
import type { Problem, Run } from '../run';
import { counted, type Scope } from '../scope';
import { folderCard } from './folderPages';
import { html, type Markup, type Part } from './html';
import {
  addressesFrom,
  button,
  day,
  fileButtons,
  group,
  href,
  picture,
  titled,
  wholePage,
  type Addresses,
} from './parts';

/** The rest are in the CSV. */
const PROBLEMS_SHOWN = 20;

const pdfOf = (to: Addresses, { id }: { id: string }): string | undefined =>
  to.file(signedPdfId(id)) ?? to.file(documentId(id));

const galleryCard = (to: Addresses, gallery: Gallery): Markup =>
  html`<a ${href(to.file(pagePlace(gallery.id).id))}>
    ${picture(to, pictureOf(gallery), 'Gallery')}
    ${titled(gallery.title, counted(gallery.itemCount, 'photo'), gallery.dateline || day(gallery.createdAt))}
  </a>`;

function clientRow(to: Addresses, client: Client, theirs: Belongings): Markup {
  const links = [
    ...theirs.galleries.map(({ id, title }) => button(title, to.file(pagePlace(id).id))),
    ...theirs.folders.map(({ id, name }) => button(`${name} (folder)`, to.page(id))),
    ...theirs.signatures.map((request) => button(request.title, pdfOf(to, request))),
  ];
  return html`<div class="row top">
    <div>
      ${titled(client.name, day(client.shootDate), client.archivedAt !== null && 'Archived')}
      ${client.people.map(({ name, email, phone }) => html`<p>${joinFacts(name, email, phone)}</p>`)}
      ${client.notes && html`<p class="words"><bdi>${client.notes}</bdi></p>`}
      ${links.length > 0 && html`<div class="links">${links}</div>`}
    </div>
  </div>`;
}

function signatureRow(to: Addresses, request: SignatureRequest): Markup {
  const { title, emails, inPerson, signedAt, createdAt } = request;
  const stored = exportedStatus(request);
  const isCounted = stored === 'viewed' && isUnderWay(request);
  const status = isCounted ? `${signedCount(request)} of ${request.signers.length} signed` : stored;
  const signers = inPerson?.map(({ name }) => name) ?? emails;
  return html`<a class="row" ${href(pdfOf(to, request))}>
    ${titled(title, signers.join(', '), day(signedAt ?? createdAt))}
    <span class="pill ${status === 'signed' && 'success'}">${status}</span>
  </a>`;
}

const templateRow = (to: Addresses, template: Template): Markup =>
  html`<a class="row" ${href(pdfOf(to, template))}>
    ${titled(template.name, counted(template.document.pageCount, 'page'))}
  </a>`;

function deletedGroup(to: Addresses, scope: Scope): Part {
  const { id, name } = deletedPlace(scope);
  const { files } = scope.deleted.tree.summary(null);
  const row = html`<a class="row" ${href(to.file(id))}
    >${titled(counted(files, 'file'), 'In a folder of their own')}</a
  >`;
  return group(html`<h3>${name}</h3>`, 'rows', files > 0 ? [row] : []);
}

function workspaceSection(to: Addresses, scope: Scope): Part {
  const { tree, open } = scope;
  const top = tree.children(null);
  const { belongingsOf } = indexClients({ ...scope, libraryOf: () => tree });
  const clients = [...scope.clients].sort((a, b) => compareNames(a.name, b.name));
  const folders = [...top.filter(isFolder), ...(top.some(isFile) ? [undefined] : [])];
  const groups = [
    group(
      html`<h3>Galleries</h3>`,
      'cards',
      scope.galleries.map((one) => galleryCard(to, one)),
    ),
    group(
      html`<h3>Library</h3>`,
      'cards small',
      folders.map((one) => folderCard(to, scope, one)),
    ),
    group(
      html`<h3>Clients</h3>`,
      'cards wide',
      clients.map((one) => clientRow(to, one, belongingsOf(one.id))),
    ),
    group(
      html`<h3>Signatures</h3>`,
      'rows',
      scope.signatures.map((one) => signatureRow(to, one)),
    ),
    group(
      html`<h3>Templates</h3>`,
      'rows',
      scope.templates.map((one) => templateRow(to, one)),
    ),
    deletedGroup(to, scope),
  ];
  return (
    groups.some(Boolean) &&
    html`<h2><bdi>${open.workspace.name}</bdi></h2>
      ${groups}
      <h3>For spreadsheets</h3>
      ${fileButtons(to, workspacePlace(scope), ['files.csv', 'clients.csv', 'links.csv', 'requests.csv'])}`
  );
}

function problemsSection(to: Addresses, problems: Problem[]): Part {
  const rows = problems
    .slice(0, PROBLEMS_SHOWN)
    .map(({ name, where, reason }) => html`<div class="row">${titled(name, where, reason)}</div>`);
  if (problems.length > PROBLEMS_SHOWN)
    rows.push(html`<a class="row" ${href(to.file(PROBLEMS.id))}>See all ${problems.length}</a>`);
  return group(html`<h2 class="warning">Not exported</h2>`, 'rows', rows);
}

export function frontPage(run: Run, scopes: Scope[], title: string, totals: string): string {
  const to = addressesFrom(run.ledger, './');
  return wholePage(
    to,
    title,
    html`<header>
        <small>Exported on ${day(run.clock.now())}</small>
        <h1><bdi>${title}</bdi></h1>
        <p>${totals}</p>
      </header>
      ${problemsSection(to, run.problems)} ${scopes.map((scope) => workspaceSection(to, scope))}`,
  );
}
