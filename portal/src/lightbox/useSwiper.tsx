import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { useSignal, type ReadonlySignal } from '@preact/signals';
import type { JSX, RefObject } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { LinkProvider, useLink } from '../link/useLink';
import { FileView } from '../viewer/FileView';
import { isPhoto } from '../viewer/isPhoto';
import { canShowOriginal, PhotoView } from '../viewer/PhotoView';
import type { LightboxProps } from './Lightbox';
import { closeLightbox } from './opening';
import { openSwiper, tileOf, type Swiper } from './swiper';

interface SlideProps {
  file: SharedFile;
  files: ReadonlySignal<SharedFile[]>;
  swiper: Swiper;
}

function Slide({ file, files, swiper }: SlideProps): JSX.Element {
  const active = files.value[swiper.index.value]?.id === file.id;
  if (!isPhoto(file)) return <FileView file={file} active={active} />;
  return <PhotoView file={file} active={active} zoomed={active && swiper.isZoomed.value} />;
}

export function useSwiper(
  stage: RefObject<HTMLElement>,
  props: LightboxProps,
): { swiper: Swiper | undefined; files: SharedFile[] } {
  // An edit to the gallery makes a new link, and must not open the lightbox afresh.
  const [link] = useState(useLink());
  const latest = useRef(props);
  latest.current = props;
  const [swiper, setSwiper] = useState<Swiper>();
  const files = useSignal(props.files);

  // It takes later pages, but no other change: taking back a heart must not pull a slide away.
  useEffect(() => {
    const isLonger = props.files.length > files.value.length;
    if (isLonger && files.value.every(({ id }, index) => props.files[index]?.id === id)) {
      files.value = props.files;
    }
  }, [files, props.files]);

  useLayoutEffect(() => {
    if (!stage.current) return;
    const { photoId, onPresence } = latest.current;
    const opened = openSwiper({
      stage: stage.current,
      files,
      index: files.value.findIndex((file) => file.photoId === photoId),
      hasFullSize: (file) => canShowOriginal(link, file),
      renderSlide: (file, own) => (
        <LinkProvider value={link}>
          <Slide file={file} files={files} swiper={own} />
        </LinkProvider>
      ),
      onDismiss: closeLightbox,
      onGone() {
        stage.current?.closest('dialog')?.close();
        const tile = tileOf(files.value[opened.index.value]?.photoId);
        // The page has followed the lightbox, but a dialog's grid has not.
        tile?.focus({ preventScroll: !tile.closest('dialog') });
        onPresence(false);
      },
    });
    setSwiper(opened);
    onPresence(true);
    return opened.close;
  }, [stage, files, link]);

  useLayoutEffect(() => {
    if (!props.photoId) swiper?.close();
  }, [swiper, props.photoId]);

  // The page follows behind, so that there is a tile to shrink back into.
  const shownId = swiper && files.value[swiper.index.value]?.photoId;
  const hasMoved = useRef(false);
  useEffect(() => {
    hasMoved.current ||= Boolean(shownId) && shownId !== latest.current.photoId;
    if (shownId && hasMoved.current) latest.current.onShow?.(shownId);
  }, [shownId]);

  return { swiper, files: files.value };
}
