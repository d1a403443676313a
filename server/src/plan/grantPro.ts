import type { Plan } from '@glassine/core/rules/plans';
import { eq } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { settlePlan } from './settlePlan';

/** Gives the plan that results, which a subscription may keep at Pro, or null if there is no such account. */
export function setGrantedPro(
  db: Database,
  email: string,
  hasGrantedPro: boolean,
  now: number,
): Promise<Plan | null> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ hasGrantedPro })
      .where(eq(users.email, email))
      .returning({ id: users.id });
    if (!user) return null;
    await settlePlan(tx, user.id, now);
    return (await loadUser(tx, user.id)).plan;
  });
}
