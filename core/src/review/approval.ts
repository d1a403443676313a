import type { Verdict } from '../api/contracts/clientActions';
import type { VerdictRow } from '../api/contracts/reviewVisits';
import { groupBy } from '../lists';

/** Each photo's standing. One request for changes outweighs any number of approvals. */
export function verdictsByPhoto(verdicts: readonly VerdictRow[]): Map<string, Verdict> {
  const standing = new Map<string, Verdict>();
  for (const { photoId, verdict } of verdicts) {
    if (standing.get(photoId) !== 'changeRequest') standing.set(photoId, verdict);
  }
  return standing;
}

export type Reviewer = Pick<VerdictRow, 'visitorId' | 'author'> &
  Record<Verdict, number> & { lastAt: number };

/** What each person has said in all, the latest to speak first. */
export function reviewersOf(verdicts: readonly VerdictRow[]): Reviewer[] {
  return Array.from(
    groupBy(verdicts, (row) => row.visitorId),
    ([visitorId, theirs]) => {
      const approval = theirs.filter(({ verdict }) => verdict === 'approval').length;
      return {
        visitorId,
        author: theirs[0]?.author ?? null,
        approval,
        changeRequest: theirs.length - approval,
        lastAt: theirs.reduce((latest, { createdAt }) => Math.max(latest, createdAt), 0),
      };
    },
  ).sort((a, b) => b.lastAt - a.lastAt);
}
