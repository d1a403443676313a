// Every list pages the same way: a reply's `next` is the `after` of the call that follows.
import * as z from 'zod/mini';

export const PAGE_ROWS = 200;
export const PAGE_BYTES = 2_000_000;

/** A list that the server ends before its JSON passes `mostBytes`, with `readPage` or `firstThatFit`. */
/* @__NO_SIDE_EFFECTS__ */
export function pageOf<Row extends z.core.SomeType>(
  row: Row,
  mostRows = PAGE_ROWS,
  mostBytes = PAGE_BYTES,
): z.ZodMiniArray<Row> {
  return z.array(row).check(z.maxLength(mostRows), z.meta({ 'x-maxBytes': mostBytes }));
}

const place = z.string().check(z.regex(/^\d{1,14}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/));

export const after = z.optional(place);

export const pageQuery = z.object({ after });

/** The `after` that starts a list, newest first, with the rows of this time. */
export const startingAt = (time: number): string =>
  `${time + 1}.00000000-0000-0000-0000-000000000000`;

/** Null on the last page. */
export const next = z.nullable(place);

type Paged<Name extends string> = Record<Name, unknown[]> & { next: string | null };
type FetchPage<Page> = (query: { after?: string }) => Promise<Page>;

/** The first reply, with the list under `name` followed to its end. */
export async function wholeReply<Name extends string, Page extends Paged<Name>>(
  name: Name,
  fetchPage: FetchPage<Page>,
): Promise<Page> {
  const first = await fetchPage({});
  if (!first.next) return first;
  const rows = [...first[name]];
  for (let page = first; page.next; rows.push(...page[name])) {
    page = await fetchPage({ after: page.next });
  }
  return { ...first, [name]: rows, next: null };
}

export const allPages = async <Name extends string, Page extends Paged<Name>>(
  name: Name,
  fetchPage: FetchPage<Page>,
): Promise<Page[Name]> => (await wholeReply(name, fetchPage))[name];
