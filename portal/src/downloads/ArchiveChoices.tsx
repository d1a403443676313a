import { common } from '#words/common';
import { downloads as text } from '#words/downloads';
import { formatBytes } from '#words/format';
import { items } from '#words/items';
import type { ArchiveFile } from '@glassine/core/downloads/archives';
import { joinFacts } from '@glassine/core/joinFacts';
import { mayDownload } from '@glassine/core/rules/linkRights';
import type { JSX } from 'preact';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { useLink } from '../link/useLink';
import type { Roll } from './CameraRoll';
import './downloads.css';
import { photoOffer, type PhotoOffer } from './photoOffer';
import type { Choices } from './savedToPhotos';
import { ScopeChoices } from './ScopeChoices';
import { EVERYTHING, scopesOf } from './scopes';
import { archiveFiles } from './sharedFiles';
import { startArchive } from './startArchive';
import { hasOriginal, useAllFiles } from './useAllFiles';

const QUALITIES = ['original', 'web'] as const;

const sizeOf = (files: ArchiveFile[]): string | false =>
  files.length > 0 && formatBytes(files.reduce((total, { file }) => total + file.size, 0));

interface Props {
  /** Names the ZIP. */
  name: string;
  choices: Choices;
  onChoose: (change: Partial<Choices>) => void;
  onPick: () => void;
  onRoll: (roll: Roll) => void;
  onClose: () => void;
}

const isPartlySaved = ({ unsaved, total }: PhotoOffer): boolean => unsaved > 0 && unsaved < total;

function PhotoNotices({
  offer,
  onRoll,
}: { offer: PhotoOffer } & Pick<Props, 'onRoll'>): JSX.Element {
  const { total, unsaved, leftOut } = offer;
  return (
    <>
      {unsaved < total && (
        <div class="roll-before">
          <p>{text.roll.savedBefore(total - unsaved, total)}</p>
          {unsaved > 0 && (
            <Button variant="plain" onClick={() => onRoll(offer.begin(true))}>
              {text.roll.afresh}
            </Button>
          )}
        </div>
      )}
      {leftOut > 0 && <Notice>{text.roll.leftOut(leftOut)}</Notice>}
    </>
  );
}

export function ArchiveChoices(props: Props): JSX.Element {
  const { choices, onChoose, onRoll } = props;
  const link = useLink();
  const hasTiles = useCollection().files.value.length > 1;
  const { files: all, coming, error, retry } = useAllFiles();
  const qualities = QUALITIES.filter((option) => mayDownload(link.rights, option));
  const quality = qualities.includes(choices.quality) ? choices.quality : 'web';
  const scopes = scopesOf(link.gallery, choices.pickedIds);
  const scope = scopes.find(({ id }) => id === choices.scopeId) ?? EVERYTHING;

  const chosen = all?.filter(scope.holds) ?? [];
  const offered = {
    original: archiveFiles(link, chosen.filter(hasOriginal), 'original'),
    web: archiveFiles(link, chosen, 'web'),
  };
  const { photos = 0, others = 0 } = (scope === EVERYTHING && coming) || {};
  const awaited =
    photos + (quality === 'web' ? 0 : others + chosen.length - offered.original.length);
  const name = [props.name, scope.inFileName, quality === 'web' && text.inFileName.web]
    .filter(Boolean)
    .join(' - ');
  const offer = photoOffer(link, chosen, { ...choices, quality });
  // Whoever asks for everything is not steered to a way that leaves some of it out.
  const leadsToPhotos = offer !== null && (scope !== EVERYTHING || offer.leftOut === 0);

  const toZip = (
    <Button
      key="zip"
      wide={!leadsToPhotos}
      variant={leadsToPhotos ? 'plain' : 'primary'}
      busy={!all}
      disabled={all && offered[quality].length === 0}
      onClick={() => startArchive(link, name, quality, offered[quality], awaited)}
    >
      {awaited > 0 && offered[quality].length > 0
        ? text.startPart(offered[quality].length)
        : text.start}
    </Button>
  );
  const toPhotos = offer && (
    <Button
      key="photos"
      wide={leadsToPhotos}
      variant={leadsToPhotos ? 'primary' : 'plain'}
      onClick={() => onRoll(offer.begin())}
    >
      {isPartlySaved(offer) ? text.roll.saveRest(offer.unsaved) : text.roll.saveAll(offer.total)}
    </Button>
  );
  const ways = leadsToPhotos ? [toPhotos, toZip] : [toZip, toPhotos];
  const again = (
    <Button wide onClick={retry}>
      {common.tryAgain}
    </Button>
  );

  return (
    <Dialog title={items.download} onClose={props.onClose} footer={error ? again : ways}>
      {(scopes.length > 1 || hasTiles) && (
        <ScopeChoices
          scopes={scopes}
          chosen={scope}
          files={all}
          onChoose={(scopeId) => onChoose({ scopeId })}
          onPick={hasTiles ? props.onPick : undefined}
        />
      )}
      <div class="download-choices" role="radiogroup" aria-label={text.quality}>
        {qualities.map((option) => (
          <Choice
            key={option}
            name="quality"
            checked={quality === option}
            disabled={all && option === 'web' && offered.web.length === 0}
            onChange={() => onChoose({ quality: option })}
            detail={joinFacts(
              sizeOf(offered[option]),
              option === 'web' && offered.web.length < chosen.length
                ? text.photosOnly
                : text[option].use,
            )}
          >
            {text[option].label}
          </Choice>
        ))}
      </div>
      {offer && <PhotoNotices offer={offer} onRoll={onRoll} />}
      {awaited > 0 && (
        <Notice tone="warning">
          {text.awaited(awaited, quality === 'web')} {text.comeBack[quality]}
        </Notice>
      )}
      {Boolean(error) && <Notice tone="danger">{describeError(error)}</Notice>}
    </Dialog>
  );
}
