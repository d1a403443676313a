import { ignoreFailure } from '@glassine/core/pacing';
import { may } from '@glassine/core/rules/linkRights';
import { openGuestLink } from '@glassine/core/visitors/guestLink';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { JSX } from 'preact';
import { useEffect, useLayoutEffect } from 'preact/hooks';
import { useGallery } from '../activity/useGallery';
import { useCollection } from '../items/useCollection';
import { useLink } from '../link/useLink';
import { linkEvents, visitState } from '../link/visit';
import './GuestTools.css';
import { hiddenPhotoIds, hideButtons } from './hiddenPhotos';
import * as buttons from './HideButtons';
import { guestLink, hiddenItems, readHidden } from './hiding';

/** What fails is read again when the link next catches up. */
function read(link: OpenedLink | undefined): void {
  if (!link) return;
  if (may(link.rights, 'hiding')) readHidden(link).catch(ignoreFailure);
  openGuestLink(link).then((opened) => (guestLink.value = opened), ignoreFailure);
}

function Hiding(): null {
  const { sections } = useGallery();
  const files = useCollection().files.value;
  const hidden = hiddenItems.value;

  useLayoutEffect(() => {
    const isSectionHidden = sections.flatMap(({ id, count }) =>
      Array<boolean>(count).fill(hidden.has(id)),
    );
    const photoIds = files.map(({ photoId }) => photoId);
    hiddenPhotoIds.value = new Set(
      photoIds.filter((id, index) => hidden.has(id) || isSectionHidden[index]),
    );
  }, [sections, files, hidden]);

  useLayoutEffect(() => {
    hideButtons.value = buttons;
    return () => {
      hideButtons.value = null;
      hiddenPhotoIds.value = new Set();
    };
  }, []);
  return null;
}

/** Keeps up with what a client has hidden from guests, and with the link that they can pass on. */
export function GuestTools(): JSX.Element | null {
  const { rights } = useLink();

  useEffect(() => {
    read(visitState.peek().link);
    return linkEvents.add(({ kind }) => kind === 'caughtUp' && read(visitState.peek().link));
  }, []);

  return may(rights, 'hiding') ? <Hiding /> : null;
}
