// Every list pages the same way: a reply's `next` is the `after` of the call that follows.
import * as z from 'zod/mini';

export const after = z.optional(
  z.string().check(z.regex(/^\d{1,14}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)),
);

export const pageQuery = z.object({ after });

/** Null on the last page. */
export const next = z.nullable(z.string());

/** Follows a list to its end, and gives the rows that each page holds under `name`. */
export async function allPages<
  Name extends string,
  Page extends Record<Name, unknown[]> & { next: string | null },
>(
  name: Name,
  fetchPage: (query: { after?: string }) => Promise<Page>,
): Promise<Page[Name][number][]> {
  const rows: Page[Name][number][] = [];
  let from: string | undefined;
  do {
    const page = await fetchPage({ after: from });
    rows.push(...page[name]);
    from = page.next ?? undefined;
  } while (from);
  return rows;
}
