import type { Layout } from '@glassine/core/rules/galleryThemes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { ComponentType, JSX, Ref } from 'preact';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';
import { aspectOf } from '../pictures/measures';
import { whenPainted, whenSharp } from '../pictures/whenPainted';
import { arrange, bottomOf, indexesBetween, type Section } from './arrange';
import './FileGrid.css';
import { Tile, type FileActions } from './Tile';
import { useFrame } from './useFrame';
import { useKeptPlace } from './useKeptPlace';

/**
 * How far beyond the window tiles are drawn and thumbnails fetched, once those in it are sharp.
 * Someone who scrolls needs them sooner.
 */
async function reachOncePainted(signal: AbortSignal): Promise<[behind: number, ahead: number]> {
  const scrolled = new Promise((resolve) =>
    addEventListener('scroll', resolve, { once: true, signal }),
  );
  await Promise.race([whenSharp(), scrolled.then(whenPainted)]);
  return [600, 1200];
}

export interface GridHandle {
  showSection(index: number): void;
  /** Scrolls only if the file's tile is not wholly in view. */
  showFile(photoId: string): void;
}

interface Props {
  layout: Layout;
  files: SharedFile[];
  /** More than `files` holds while records are still arriving. */
  count: number;
  sections: Section[];
  Actions?: FileActions;
  SectionAction?: ComponentType<{ section: Section }>;
  handle: Ref<GridHandle>;
  /** The height of what sticks to the top of the window. */
  getInset: () => number;
  onSection: (index: number) => void;
}

/** So many awaited records are placed with the known ones, whose last rows would else be stretched. */
const AWAITED_NEIGHBOURS = 24;

/** Has the height of all its files, and draws only those near the window. */
export function FileGrid(props: Props): JSX.Element {
  const { layout, files, count, sections, Actions, SectionAction, handle, getInset, onSection } =
    props;
  const ref = useRef<HTMLDivElement>(null);
  const { width, top, bottom } = useFrame(ref);
  const { boxes, headings, height } = useMemo(() => {
    const all = width && count;
    const length = Math.min(all, files.length + AWAITED_NEIGHBOURS);
    const aspects = Array.from({ length }, (_, index) => aspectOf(files[index]));
    return arrange(layout, width, aspects, sections, all);
  }, [layout, width, files, count, sections]);
  useKeptPlace(ref, boxes);
  const [behind, ahead] = useAsync(reachOncePainted).value ?? [0, 0];

  useImperativeHandle(handle, () => {
    const offset = (): number => ref.current?.getBoundingClientRect().y ?? 0;
    return {
      showSection: (index) => scrollBy(0, offset() + (headings[index]?.top ?? 0) - getInset()),
      showFile(photoId) {
        const box = boxes[files.findIndex((file) => file.photoId === photoId)];
        if (!box) return;
        const y = offset() + box.top;
        const isHidden = y + box.height / 2 < getInset() || y + box.height / 2 > innerHeight;
        if (isHidden) scrollBy(0, y - (innerHeight - box.height) / 2);
      },
    };
  }, [boxes, headings, files, getInset]);

  const readingLine = top + (bottom - top) / 3;
  const section = Math.max(0, headings.filter((heading) => heading.top <= readingLine).length - 1);
  useEffect(() => onSection(section), [section, onSection]);

  const tiles = indexesBetween(boxes, top - behind, bottom + ahead).flatMap((index) => {
    const [file, box] = [files[index], boxes[index]];
    if (!box) return [];
    const onScreen = box.top < bottom && bottomOf(box) > top;
    const node = file ? (
      <Tile key={file.id} {...{ file, box, layout, onScreen, Actions }} />
    ) : (
      <div key={index} class="tile tile-awaited" style={{ ...box }} />
    );
    return { top: box.top, node };
  });
  const titles = indexesBetween(headings, top - behind, bottom + ahead).flatMap((index) => {
    const [named, box] = [sections[index], headings[index]];
    if (!named?.name || !box) return [];
    const node = (
      <h2
        key={`section ${index}`}
        class="grid-heading title"
        aria-label={named.name}
        style={{ ...box }}
      >
        <bdi class="wrapping">{named.name}</bdi>
        {SectionAction && <SectionAction section={named} />}
      </h2>
    );
    return { top: box.top, node };
  });

  return (
    <div ref={ref} class={`grid grid-${layout}`} style={{ height }}>
      {[...titles, ...tiles].sort((a, b) => a.top - b.top).map(({ node }) => node)}
    </div>
  );
}
