import type { Verdict } from '@glassine/core/api/contracts/clientActions';
import { may } from '@glassine/core/rules/linkRights';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { brushOutline, checkmarkOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import type { FileActions } from '../items/Tile';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { commentsShown } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { comments } from '#words/activityDialogs';
import { approval as text, versions } from '#words/review';
import { formatDateTime } from '#words/format';
import { CompareButton } from './Compare';
import { giveVerdict, noteSeen, standing, verdictsOnVersions } from './followReview';
import './ReviewActions.css';
import { unseenSwaps, updatedIds } from './unseen';

const ICONS: Record<Verdict, string> = { approval: checkmarkOutline, changeRequest: brushOutline };
const CHOICES: Verdict[] = ['changeRequest', 'approval'];

interface Props {
  file: SharedFile;
}

function VerdictBadge({ verdict }: { verdict: Verdict }): JSX.Element {
  const label = text.verdicts[verdict];
  return (
    <span class={`verdict-badge verdict-${verdict}`} role="img" aria-label={label} title={label}>
      <Icon icon={ICONS[verdict]} size={14} />
    </span>
  );
}

/** Who has approved this version or asked for changes, and when. */
export function Verdicts({ file }: Props): JSX.Element | null {
  const rows = verdictsOnVersions.value.get(file.id);
  if (!rows) return null;
  return (
    <ul class="verdicts detail" aria-label={text.label}>
      {rows.map(({ id, verdict, author, createdAt }) => (
        <li key={id}>
          <VerdictBadge verdict={verdict} />
          <span class="wrapping">
            <bdi>{comments.author(author)}</bdi> {text.did[verdict]} · {formatDateTime(createdAt)}
          </span>
        </li>
      ))}
    </ul>
  );
}

function VerdictButtons({ file }: Props): JSX.Element {
  const own = verdictsOnVersions.value.get(file.id)?.find(({ author }) => author === null)?.verdict;

  function choose(verdict: Verdict): void {
    giveVerdict(file, verdict === own ? null : verdict);
    if (verdict !== own && verdict === 'changeRequest') commentsShown.value = true;
  }

  return (
    <div class="verdict-buttons" role="group" aria-label={text.label}>
      {CHOICES.map((verdict) => (
        <Button
          key={verdict}
          variant="secondary"
          class={`verdict-${verdict}`}
          icon={ICONS[verdict]}
          busy={false}
          aria-pressed={verdict === own}
          onClick={() => choose(verdict)}
        >
          <span class="verdict-label">
            {text[verdict === own ? 'verdicts' : 'choices'][verdict]}
          </span>
        </Button>
      ))}
    </div>
  );
}

function InLightbox({ file }: Props): JSX.Element {
  const { rights } = useLink();
  const { photoId } = file;
  const swaps = unseenSwaps.value;
  // Looking at it ends the news, but the badge stays until the next photo.
  const wasUpdated = useRef(false);
  wasUpdated.current ||= updatedIds.value.has(photoId);
  useEffect(() => noteSeen(swaps.filter((swap) => swap.photoId === photoId)), [swaps, photoId]);

  return (
    <>
      {wasUpdated.current && <span class="updated-badge">{versions.updated}</span>}
      {may(rights, 'earlierVersions') && <CompareButton file={file} />}
      {may(rights, 'approval') && <VerdictButtons file={file} />}
    </>
  );
}

function Badges({ file: { photoId } }: Props): JSX.Element | null {
  const verdict = standing.value.get(photoId);
  const isUpdated = updatedIds.value.has(photoId);
  if (!verdict && !isUpdated) return null;
  return (
    <span class="review-badges">
      {isUpdated && <span class="updated-badge">{versions.updated}</span>}
      {verdict && <VerdictBadge verdict={verdict} />}
    </span>
  );
}

export const ReviewActions: FileActions = ({ file, variant }) =>
  variant === 'lightbox' ? <InLightbox key={file.photoId} file={file} /> : <Badges file={file} />;
