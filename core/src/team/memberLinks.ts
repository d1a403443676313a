import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import { listMemberLinks, type LinkDecision, type MemberLink } from '../api/contracts/team';
import { groupBy } from '../lists';
import type { Joined } from './team';

const loadLinks = ({ api }: Account, memberId?: string): Promise<MemberLink[]> =>
  allPages('links', (page) => api.call(listMemberLinks, { query: { ...page, memberId } }));

/** Stopped when someone left, or made too late for the owner to see before a removal. */
export const linksToReview = async (account: Account): Promise<MemberLink[]> =>
  (await loadLinks(account)).filter((link) => !link.isReplacementApproved);

export const linksToReplace = async (account: Account): Promise<MemberLink[]> =>
  (await loadLinks(account)).filter((link) => link.isReplacementApproved);

/** What a member is about to lose: one workspace or all, and whether they stay on as a viewer. */
export interface Loss {
  workspaceId?: string;
  staysViewer?: boolean;
}

/** The working links that the loss would stop. Whoever goes comes off recipient lists unasked. */
export async function linksHeldBy(
  account: Account,
  { email, person }: Joined,
  { workspaceId, staysViewer }: Loss = {},
): Promise<MemberLink[]> {
  const leaving = staysViewer ? [] : [email, person.email];
  return (await loadLinks(account, person.userId)).flatMap((link) => {
    if (workspaceId && link.workspaceId !== workspaceId) return [];
    if (link.targetType === 'signature' || link.recipients.length === 0) return link;
    const recipients = link.recipients.filter((address) => !leaving.includes(address));
    return recipients.length > 0 ? { ...link, recipients } : [];
  });
}

/** What the owner has changed from the default. */
export type LinkChoice = Partial<Pick<LinkDecision, 'keep' | 'dropped'>>;

/** A link is replaced unless it is kept. */
export function decisionOn(
  { id, recipients }: MemberLink,
  { keep = false, dropped = [] }: LinkChoice = {},
): LinkDecision {
  return { id, keep, shown: recipients, dropped };
}

/** The links of one signature request, one for each signer, are decided together. */
export const choiceIdOf = ({ id, targetType, firstTargetId }: MemberLink): string =>
  targetType === 'signature' ? firstTargetId : id;

export function onePerChoice(links: readonly MemberLink[]): MemberLink[] {
  return [...groupBy(links, choiceIdOf).values()].map((group) =>
    group.reduce((all, link) => ({
      ...all,
      recipients: [...all.recipients, ...link.recipients],
      addedByThem: [...all.addedByThem, ...link.addedByThem],
    })),
  );
}
