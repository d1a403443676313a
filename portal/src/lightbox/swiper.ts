import { fitWithin, PREVIEW } from '@glassine/core/previews/sizes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { signal, type ReadonlySignal } from '@preact/signals';
import PhotoSwipe, { type SlideData } from 'photoswipe';
import 'photoswipe/style.css';
import { render, type JSX } from 'preact';
import { sizeOf } from '../pictures/measures';
import { pictureKey, pictures } from '../pictures/pictures';
import { isPhoto } from '../viewer/isPhoto';

/** These take their own drags and wheel turns. */
const INTERACTIVE = 'video, input, button, .viewer-pdf';
const BAR_HEIGHT = 64;

interface SwiperOptions {
  stage: HTMLElement;
  files: ReadonlySignal<SharedFile[]>;
  index: number;
  /** Whether zooming can go on past the preview, into the original. */
  hasFullSize(file: SharedFile): boolean;
  renderSlide(file: SharedFile, swiper: Swiper): JSX.Element;
  onDismiss(): void;
  onGone(): void;
}

export interface Swiper {
  index: ReadonlySignal<number>;
  isZoomed: ReadonlySignal<boolean>;
  goTo(index: number): void;
  step(by: number): void;
  toggleZoom(): void;
  close(): void;
}

export const tileOf = (photoId: string | undefined): HTMLElement | null =>
  document.querySelector(`dialog[open] [data-photo-id="${photoId}"]`) ??
  document.querySelector(`[data-photo-id="${photoId}"]`);

function slideData(file: SharedFile | undefined, options: SwiperOptions): SlideData {
  if (!file || !isPhoto(file)) return { type: 'file' };
  return {
    type: 'photo',
    ...(options.hasFullSize(file) ? sizeOf(file) : fitWithin(sizeOf(file), PREVIEW.edge)),
    msrc: pictures.peek(pictureKey(file, 'thumbnail')).url,
    thumbCropped: true,
  };
}

function createPhotoSwipe({ stage, index }: SwiperOptions): PhotoSwipe {
  return new PhotoSwipe({
    index,
    appendToEl: stage,
    getViewportSizeFn: () => ({ x: stage.clientWidth, y: stage.clientHeight }),
    paddingFn({ x, y }) {
      const isRoomy = x >= 640 && y >= 520;
      const [across, down] = isRoomy ? [72, BAR_HEIGHT] : [0, 0];
      return { top: down, bottom: down, left: across, right: across };
    },
    bgOpacity: 1,
    loop: false,
    imageClickAction: 'zoom',
    clickToCloseNonZoomable: false,
    // The dialog around it has the controls, and looks after the focus and the keys.
    ...{ arrowPrev: false, arrowNext: false, close: false, zoom: false, counter: false },
    ...{ trapFocus: false, returnFocus: false, escKey: false },
  });
}

/** Slides are decrypted as they are needed, so Preact draws them where PhotoSwipe would load one. */
function supplySlides(pswp: PhotoSwipe, options: SwiperOptions, swiper: Swiper): void {
  const fileAt = (index: number): SharedFile | undefined => options.files.peek()[index];
  pswp.addFilter('numItems', () => options.files.peek().length);
  pswp.addFilter('itemData', (_, index) => slideData(fileAt(index), options));
  pswp.addFilter('isContentZoomable', (_, { type }) => type === 'photo');
  pswp.addFilter('useContentPlaceholder', (_, { type }) => type === 'photo');
  pswp.addFilter(
    'thumbEl',
    (_, __, index) => tileOf(fileAt(index)?.photoId)?.querySelector('.picture') as HTMLElement,
  );

  const drawn = new Set<HTMLElement>();
  function erase(element: HTMLElement | undefined): void {
    if (element && drawn.delete(element)) render(null, element);
  }
  pswp.on('contentLoad', (event) => {
    const { content } = event;
    const file = fileAt(content.index);
    if (!file) return;
    event.preventDefault();
    content.element = document.createElement('div');
    content.element.className = content.type === 'photo' ? 'pswp__img' : 'viewer';
    // PhotoSwipe cancels every wheel turn that reaches it, which would stop a PDF scrolling.
    if (content.type === 'file') content.element.onwheel = (turn) => turn.stopPropagation();
    drawn.add(content.element);
    render(options.renderSlide(file, swiper), content.element);
  });
  pswp.on('contentDestroy', ({ content }) => erase(content.element));
  pswp.on('destroy', () => drawn.forEach(erase));
}

/** The gestures and the motion of the lightbox: swiping, zooming, and growing out of a tile. */
export function openSwiper(options: SwiperOptions): Swiper {
  const pswp = createPhotoSwipe(options);
  const index = signal(options.index);
  const isZoomed = signal(false);

  // PhotoSwipe ignores what it is told while it is still growing.
  const grown = new Promise((resolve) => pswp.on('bindEvents', resolve));
  const whenGrown = (action: () => void): void =>
    void grown.then(() => pswp.isDestroying || action());
  const swiper: Swiper = {
    index,
    isZoomed,
    goTo: (next) => whenGrown(() => pswp.goTo(next)),
    step: (by) => whenGrown(() => pswp.goTo(pswp.potentialIndex + by)),
    toggleZoom: () => whenGrown(() => pswp.toggleZoom()),
    close: () => whenGrown(() => (options.stage.isConnected ? pswp.close() : pswp.destroy())),
  };
  supplySlides(pswp, options, swiper);

  function follow(): void {
    const slide = pswp.currSlide;
    index.value = pswp.currIndex;
    isZoomed.value = Boolean(slide && slide.currZoomLevel > slide.zoomLevels.initial * 1.05);
  }
  pswp.on('change', follow);
  pswp.on('zoomPanUpdate', follow);
  pswp.on('pointerDown', (event) => {
    if ((event.originalEvent.target as Element).closest(INTERACTIVE)) event.preventDefault();
  });
  pswp.on('keydown', (event) => {
    const { key, target } = event.originalEvent;
    const pans = isZoomed.value && /^Arrow(Up|Down)$/.test(key);
    if (!pans || (target as Element).closest('textarea')) event.preventDefault();
  });

  const resizes = new ResizeObserver(() => whenGrown(() => pswp.updateSize()));
  resizes.observe(options.stage);
  let known = options.files.peek().length;
  const stopWatchingFiles = options.files.subscribe(({ length }) => {
    const firstNew = known;
    if (length > known) whenGrown(() => pswp.refreshSlideContent(firstNew));
    known = length;
  });
  pswp.on('close', options.onDismiss);
  pswp.on('destroy', () => {
    resizes.disconnect();
    stopWatchingFiles();
    options.onGone();
  });

  pswp.init();
  pswp.element?.removeAttribute('role');
  return swiper;
}
