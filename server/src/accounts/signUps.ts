import { ApiError } from '@glassine/core/api/errors';
import { and, eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { teammates } from '../db/schema/team';

const ADDRESS_OR_DOMAIN = /^[^@*<>]*@[^@*<>.]+(\.[^@*<>.]+)+$/;
const NEEDED = 'set it to addresses and domains, such as mara@example.com, @studio.example';

/** Addresses, and domains in the form `@studio.example`, however they were written. */
export const signUpList = z
  .string()
  .transform((text): string[] => text.toLowerCase().match(/[^\s,;]+/g) ?? [])
  .transform((entries) => entries.map((entry) => entry.replace(/^(\*@|(?=[^@]*$))/, '@')))
  .refine(
    (entries) => entries.length > 0 && entries.every((one) => ADDRESS_OR_DOMAIN.test(one)),
    NEEDED,
  );

const isOn = (list: string[], email: string): boolean =>
  list.includes(email) || list.includes(email.slice(email.lastIndexOf('@')));

/**
 * Whoever has an account keeps it, and those on the list can invite their own team. Ask only once
 * the address is proved, so that the answer tells a stranger nothing about anyone else.
 */
export async function requireMaySignIn(
  { db, settings, clock }: Context,
  email: string,
): Promise<void> {
  const list = settings.allowedSignUps;
  if (!list || isOn(list, email) || (await db.$count(users, eq(users.email, email)))) return;
  const inviters = await db
    .select({ email: users.email })
    .from(teammates)
    .innerJoin(users, eq(users.id, teammates.ownerId))
    .where(and(eq(teammates.email, email), gt(teammates.expiresAt, clock.now())));
  if (inviters.some((inviter) => isOn(list, inviter.email))) return;
  const message = 'This Glassine is private. Ask the studio to invite this address to its team.';
  throw new ApiError(403, 'sign_up_closed', message);
}
