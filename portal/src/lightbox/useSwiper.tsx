import { may } from '@glassine/core/rules/linkRights';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { useSignal, type ReadonlySignal } from '@preact/signals';
import type { JSX, RefObject } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { LinkProvider, useLink } from '../link/useLink';
import { FileView } from '../viewer/FileView';
import { isPhoto } from '../viewer/isPhoto';
import { canShowOriginal, PhotoView } from '../viewer/PhotoView';
import type { LightboxProps } from './Lightbox';
import { closeLightbox, commentsShown, leaveRemovedPhoto } from './opening';
import { openSwiper, tileOf, type Swiper } from './swiper';

const PinLayer = lazyPart(async () => (await import('../review/Pins')).PinLayer);

interface SlideProps {
  link: ReadonlySignal<OpenedLink>;
  file: SharedFile;
  swiper: Swiper;
}

const shownBy = (swiper: Swiper | undefined): SharedFile | undefined =>
  swiper?.files.value[swiper.index.value];

function Slide({ link, file, swiper }: SlideProps): JSX.Element {
  const active = shownBy(swiper)?.id === file.id;
  const isNext = swiper.files.value[swiper.index.value + swiper.direction.value]?.id === file.id;
  const showsPins =
    active && isPhoto(file) && commentsShown.value && may(link.value.rights, 'comments');
  return (
    <LinkProvider value={link.value}>
      {isPhoto(file) ? (
        <PhotoView
          file={file}
          active={active}
          isNext={isNext}
          zoomed={active && swiper.isZoomed.value}
        />
      ) : (
        <FileView file={file} active={active} />
      )}
      {showsPins && <PinLayer file={file} swiper={swiper} />}
    </LinkProvider>
  );
}

/** Gives the swiper later pages and the sender's changes. */
function useLatestFiles(swiper: Swiper | undefined, { files, photoId }: LightboxProps): void {
  const [index, isZoomed] = [swiper?.index.value, swiper?.isZoomed.value];
  useEffect(() => {
    const shown = shownBy(swiper);
    if (!swiper || !shown || !photoId || files === swiper.files.value) return;
    const next = files.findIndex((file) => file.photoId === shown.photoId);
    // A slide that changes place is drawn afresh, which would end its zoom or its playing.
    const mustWait =
      (isZoomed || !isPhoto(shown)) && next !== index && files[next]?.id === shown.id;
    if (next < 0) leaveRemovedPhoto();
    else if (!mustWait) swiper.setFiles(files);
  }, [swiper, files, photoId, index, isZoomed]);
}

export function useSwiper(
  stage: RefObject<HTMLElement>,
  props: LightboxProps,
): { swiper: Swiper | undefined; files: SharedFile[] } {
  // Slides are drawn outside the page's tree, so they follow the link through a signal.
  const pageLink = useLink();
  const link = useSignal(pageLink);
  useEffect(() => void (link.value = pageLink), [link, pageLink]);
  const latest = useRef(props);
  latest.current = props;
  const [swiper, setSwiper] = useState<Swiper>();
  useLatestFiles(swiper, props);

  useLayoutEffect(() => {
    if (!stage.current) return;
    const { files, photoId, onPresence } = latest.current;
    const opened = openSwiper({
      stage: stage.current,
      files,
      index: files.findIndex((file) => file.photoId === photoId),
      hasFullSize: (file) => canShowOriginal(link.peek(), file),
      renderSlide: (file, own) => <Slide link={link} file={file} swiper={own} />,
      onDismiss: closeLightbox,
      onGone() {
        stage.current?.closest('dialog')?.close();
        const tile = tileOf(shownBy(opened)?.photoId);
        // The page has followed the lightbox, but a dialog's grid has not.
        tile?.focus({ preventScroll: !tile.closest('dialog') });
        onPresence(false);
      },
    });
    setSwiper(opened);
    onPresence(true);
    return opened.close;
  }, [stage, link]);

  useLayoutEffect(() => {
    if (!props.photoId) swiper?.close();
  }, [swiper, props.photoId]);

  // The page follows behind, so that there is a tile to shrink back into.
  const shownId = shownBy(swiper)?.photoId;
  const hasMoved = useRef(false);
  useEffect(() => {
    hasMoved.current ||= Boolean(shownId) && shownId !== latest.current.photoId;
    if (shownId && hasMoved.current) latest.current.onShow?.(shownId);
  }, [shownId]);

  return { swiper, files: swiper?.files.value ?? props.files };
}
