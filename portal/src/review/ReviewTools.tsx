import { reviewersOf } from '@glassine/core/review/approval';
import { may } from '@glassine/core/rules/linkRights';
import { checkmarkCircle, checkmarkCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { previewing } from '../activity/preview';
import { chooseFilter, filter } from '../activity/shownIds';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Icon } from '../kit/Icon';
import { ProgressBar } from '../kit/ProgressBar';
import { useLink } from '../link/useLink';
import { comments } from '#words/activityDialogs';
import { approval as text, versions } from '#words/review';
import { joinFacts } from '@glassine/core/joinFacts';
import { formatDateTime } from '#words/format';
import { followReview, noteSeen, standing, verdicts } from './followReview';
import { ReviewActions } from './ReviewActions';
import './ReviewTools.css';
import { reviewActions, unseenSwaps } from './unseen';

function Reviewers(): JSX.Element {
  const reviewers = reviewersOf(verdicts.value);
  if (reviewers.length === 0) return <p class="muted">{text.none}</p>;
  return (
    <ul class="reviewers">
      {reviewers.map(({ visitorId, author, approval, changeRequest, lastAt }) => (
        <li key={visitorId}>
          <bdi class="wrapping">{comments.author(author)}</bdi>
          <span class="detail">{formatDateTime(lastAt)}</span>
          <p class="muted">{joinFacts(...text.theirs(approval, changeRequest))}</p>
        </li>
      ))}
    </ul>
  );
}

function ApprovalBar(): JSX.Element | null {
  const [isOpen, setOpen] = useState(false);
  const { total } = useCollection().listing.value;
  const approved = [...standing.value.values()].filter((one) => one === 'approval').length;
  const progress = text.progress(approved, total);
  if (total === 0) return null;
  return (
    <>
      <section class="approval-bar glass" aria-label={text.label}>
        <Icon icon={approved < total ? checkmarkCircleOutline : checkmarkCircle} />
        <p aria-live="polite">{progress}</p>
        <Button variant="secondary" onClick={() => setOpen(true)}>
          {text.details}
        </Button>
      </section>
      {isOpen && (
        <Dialog title={progress} onClose={() => setOpen(false)}>
          <ProgressBar label={text.label} value={approved / total} />
          <Reviewers />
        </Dialog>
      )}
    </>
  );
}

function markAllSeen(): void {
  noteSeen(unseenSwaps.value);
  chooseFilter('all');
}

/** Keeps a client's page up with new versions and approvals. It goes above the photos. */
export function ReviewTools(): JSX.Element {
  const { rights } = useLink();
  const isPreviewing = previewing.value;
  // Starting afresh drops what the studio only tried out.
  useEffect(followReview, [isPreviewing]);
  useEffect(() => {
    reviewActions.value = ReviewActions;
    return () => void (reviewActions.value = null);
  }, []);

  return (
    <>
      {filter.value === 'updated' && (
        <div class="updated-news">
          <p class="muted">{versions.news}</p>
          <Button variant="plain" onClick={markAllSeen}>
            {versions.markAll}
          </Button>
        </div>
      )}
      {may(rights, 'approval') && <ApprovalBar />}
    </>
  );
}
