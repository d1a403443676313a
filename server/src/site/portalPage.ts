import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { remembered } from '@glassine/core/lists';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest, RouteHandlerMethod } from 'fastify';
import type { Context } from '../context';
import { preparedQuery } from '../db/prepared';
import { shareLinks, shares } from '../db/schema/sharing';
import { browserLanguage } from '../http/language';
import { allowInlineScripts } from '../http/securityHeaders';
import { networkOf } from '../limits/network';
import type { LinkRow } from '../sharing/access';
import { chatCardTags } from './chatCard';

const LINK_ID = /^\/s\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;
const CARD_PLACE = '<!-- chat card -->';

const ENCODINGS = [
  { name: 'br', compress: promisify(brotliCompress) },
  { name: 'gzip', compress: promisify(gzip) },
];

/** All that a link's id tells without its secret. */
const linkWithId = preparedQuery((db) =>
  db
    .select({ targetType: shares.targetType, language: shareLinks.language })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .where(eq(shareLinks.id, sql.placeholder('id'))),
);

async function findLink(
  ctx: Context,
  { url, ip }: FastifyRequest,
): Promise<Pick<LinkRow, 'targetType' | 'language'> | undefined> {
  const [, id] = LINK_ID.exec(url) ?? [];
  if (!id) return undefined;
  // With the database down, the page still loads and says so.
  const [link] = await linkWithId(ctx.dbFor(networkOf(ip)), { id }).catch(() => []);
  return link;
}

/** Answers with the built page in the link's language or the browser's, with its chat card. */
export function portalPage(ctx: Context, root: string): RouteHandlerMethod {
  // Read each time, so that the page and its hashes follow a new build.
  const read = (name: string): Promise<string> => readFile(path.join(root, name), 'utf8');
  // There is only a page for each language and card, so each is compressed once.
  const compressed = new Map<string, Promise<Buffer>>();

  return async (request, reply) => {
    const link = await findLink(ctx, request);
    const language = link?.language ?? browserLanguage(request);
    const [built, hashes] = await Promise.all([
      read(`index.${language}.html`),
      read('inline.sha256'),
    ]);
    const card = link ? chatCardTags(ctx.settings.publicUrl, link.targetType, language) : '';
    const page = built.replace(CARD_PLACE, () => card);
    allowInlineScripts(reply, hashes.split('\n'));
    void reply
      .type('text/html; charset=utf-8')
      .headers({ 'x-robots-tag': 'noindex', vary: 'accept-encoding, accept-language' });

    const encoding = ENCODINGS.find(({ name }) =>
      request.headers['accept-encoding']?.includes(name),
    );
    if (!encoding) return page;
    void reply.header('content-encoding', encoding.name);
    return remembered(compressed, encoding.name + page, () => encoding.compress(page));
  };
}
