import { pictureSize, PREVIEW } from '@glassine/core/previews/sizes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { batch, signal, type ReadonlySignal } from '@preact/signals';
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
  files: SharedFile[];
  index: number;
  /** Whether zooming can go on past the preview, into the original. */
  hasFullSize(file: SharedFile): boolean;
  renderSlide(file: SharedFile, swiper: Swiper): JSX.Element;
  onDismiss(): void;
  onGone(): void;
}

export interface Swiper {
  files: ReadonlySignal<SharedFile[]>;
  index: ReadonlySignal<number>;
  /** The way that it last moved: 1 or -1. */
  direction: ReadonlySignal<number>;
  isZoomed: ReadonlySignal<boolean>;
  /** Takes another list, and stays on the same photo. A list that lacks the photo is ignored. */
  setFiles(files: SharedFile[]): void;
  goTo(index: number): void;
  step(by: number): void;
  toggleZoom(): void;
  /** How many times its fitted size the picture is. */
  zoom(): number;
  /** Pans a zoomed picture until this place on it, in shares of its size, is clear of the edges. */
  reveal(across: number, down: number): void;
  close(): void;
}

export const tileOf = (photoId: string | undefined): HTMLElement | null =>
  document.querySelector(`dialog[open] [data-photo-id="${photoId}"]`) ??
  document.querySelector(`[data-photo-id="${photoId}"]`);

const lookOf = (file: SharedFile | undefined): string => JSON.stringify([file?.id, file?.pictures]);

function slideData(file: SharedFile | undefined, options: SwiperOptions): SlideData {
  if (!file || !isPhoto(file)) return { type: 'file' };
  return {
    type: 'photo',
    ...(options.hasFullSize(file) ? sizeOf(file) : pictureSize(sizeOf(file), PREVIEW)),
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

/**
 * Slides are decrypted as they are needed, so Preact draws them where PhotoSwipe would load one.
 * Gives the function that redraws those whose files differ from an earlier list's.
 */
function supplySlides(
  pswp: PhotoSwipe,
  options: SwiperOptions,
  swiper: Swiper,
): (before: SharedFile[]) => void {
  const fileAt = (index: number): SharedFile | undefined => swiper.files.peek()[index];
  pswp.addFilter('numItems', () => swiper.files.peek().length);
  pswp.addFilter('itemData', (_, index) => slideData(fileAt(index), options));
  pswp.addFilter('isContentZoomable', (_, { type }) => type === 'photo');
  pswp.addFilter('useContentPlaceholder', (_, { type }) => type === 'photo');
  pswp.addFilter(
    'thumbEl',
    (_, __, index) => tileOf(fileAt(index)?.photoId)?.querySelector('.picture') as HTMLElement,
  );

  const drawn = new Map<HTMLElement, number>();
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
    drawn.set(content.element, content.index);
    render(options.renderSlide(file, swiper), content.element);
  });
  pswp.on('contentDestroy', ({ content }) => erase(content.element));
  pswp.on('destroy', () => [...drawn.keys()].forEach(erase));

  return (before) => {
    const differs = (index: number): boolean => lookOf(before[index]) !== lookOf(fileAt(index));
    const neighbours = [pswp.currIndex - 1, pswp.currIndex + 1];
    const stale = new Set([...drawn.values(), ...neighbours].filter(differs));
    drawn.forEach((index, element) => stale.has(index) && erase(element));
    stale.forEach((index) => pswp.refreshSlideContent(index));
  };
}

function reveal(
  { currSlide: slide, viewportSize }: PhotoSwipe,
  across: number,
  down: number,
): void {
  if (!slide) return;
  const { pan, width, height, currZoomLevel } = slide;
  const panFor = (now: number, place: number, room: number): number =>
    Math.min(Math.max(now, BAR_HEIGHT - place), room - BAR_HEIGHT - place);
  slide.panTo(
    panFor(pan.x, across * width * currZoomLevel, viewportSize.x),
    panFor(pan.y, down * height * currZoomLevel, viewportSize.y),
  );
}

/** While a pin is being placed, one finger draws, and two still zoom. */
function sharePointers(pswp: PhotoSwipe): void {
  let isDrawing = false;
  pswp.on('pointerDown', (event) => {
    const target = event.originalEvent.target as Element;
    isDrawing = event.originalEvent.isPrimary && target.closest('.mark-surface') !== null;
    if (target.closest(INTERACTIVE)) event.preventDefault();
  });
  for (const name of ['pointerMove', 'pointerUp'] as const)
    pswp.on(name, (event) => isDrawing && event.preventDefault());
}

/** The gestures and the motion of the lightbox: swiping, zooming, and growing out of a tile. */
export function openSwiper(options: SwiperOptions): Swiper {
  const pswp = createPhotoSwipe(options);
  const files = signal(options.files);
  const index = signal(options.index);
  const direction = signal(1);
  const isZoomed = signal(false);

  // PhotoSwipe ignores what it is told while it is still growing.
  const grown = new Promise((resolve) => pswp.on('bindEvents', resolve));
  const whenGrown = (action: () => void): void =>
    void grown.then(() => pswp.isDestroying || action());
  const swiper: Swiper = {
    files,
    index,
    direction,
    isZoomed,
    setFiles: (next) => whenGrown(() => batch(() => setFiles(next))),
    goTo: (next) => whenGrown(() => pswp.goTo(next)),
    step: (by) => whenGrown(() => pswp.goTo(pswp.potentialIndex + by)),
    toggleZoom: () => whenGrown(() => pswp.toggleZoom()),
    zoom: () =>
      pswp.currSlide ? pswp.currSlide.currZoomLevel / pswp.currSlide.zoomLevels.initial : 1,
    reveal: (across, down) => reveal(pswp, across, down),
    close: () => whenGrown(() => (options.stage.isConnected ? pswp.close() : pswp.destroy())),
  };
  const redraw = supplySlides(pswp, options, swiper);

  function setFiles(next: SharedFile[]): void {
    const before = files.peek();
    const at = next.findIndex(({ photoId }) => photoId === before[pswp.currIndex]?.photoId);
    if (at < 0) return;
    files.value = next;
    if (at !== pswp.currIndex) pswp.goTo(at);
    redraw(before);
  }

  function follow(): void {
    direction.value = Math.sign(pswp.currIndex - index.peek()) || direction.peek();
    index.value = pswp.currIndex;
    isZoomed.value = swiper.zoom() > 1.05;
  }
  pswp.on('change', follow);
  pswp.on('zoomPanUpdate', follow);
  sharePointers(pswp);
  pswp.on('keydown', (event) => {
    const { key, target } = event.originalEvent;
    const pans = isZoomed.value && /^Arrow(Up|Down)$/.test(key);
    if (!pans || (target as Element).closest('textarea')) event.preventDefault();
  });

  const resizes = new ResizeObserver(() => whenGrown(() => pswp.updateSize()));
  resizes.observe(options.stage);
  pswp.on('close', options.onDismiss);
  pswp.on('destroy', () => {
    resizes.disconnect();
    options.onGone();
  });

  pswp.init();
  pswp.element?.removeAttribute('role');
  return swiper;
}
