import { clamp } from '@glassine/core/clamp';
import { justifyRows } from '@glassine/core/galleries/justifiedRows';
import type { Layout } from '@glassine/core/rules/galleryThemes';
import { sum } from '@glassine/core/sum';
import { aspectOf } from '../pictures/measures';

/** Under a card's picture: its name and buttons. */
export const CAPTION_HEIGHT = 48;
const NARROW_WIDTH = 600;
const HEADING_SIDES = 72;
const CARD_WIDTH = 330;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Section {
  id?: string;
  /** Empty for a run without a heading. */
  name: string;
  count: number;
}

export interface Arrangement {
  /** One for each item, in order. No box starts above the one before it. */
  boxes: Box[];
  /** One for each section, of no height where it has no name. */
  headings: Box[];
  height: number;
}

/** Lays out one section from the top of the page. An aspect is a width over a height. */
type Placer = (aspects: number[], width: number) => Box[];

export const bottomOf = ({ top, height }: Box): number => top + height;

const justifiedRows: Placer = (aspects, width) => {
  const gap = width < NARROW_WIDTH ? 3 : 6;
  const aim = clamp(width * 0.19, 160, 300);
  const rows = justifyRows(aspects, { width, gap, aim, mostStretch: 3 });

  let nextTop = 0;
  return rows.flatMap(({ aspects: row, height: exactHeight }) => {
    const [top, height] = [nextTop, Math.round(exactHeight)];
    nextTop += height + gap;
    let edge = 0;
    return row.map((aspect) => {
      const left = Math.round(edge);
      edge += aspect * exactHeight + gap;
      return { left, top, width: Math.round(edge) - gap - left, height };
    });
  });
};

/** Equal columns, with each card going to the shortest. */
const cardColumns: Placer = (aspects, width) => {
  const gap = 24;
  const count = clamp(Math.floor((width + gap) / CARD_WIDTH), 1, 4);
  const cardWidth = Math.floor((width - gap * (count - 1)) / count);
  const tops = new Array<number>(count).fill(0);
  return aspects.map((aspect) => {
    const top = Math.min(...tops);
    const column = tops.indexOf(top);
    const height = Math.round(cardWidth / clamp(aspect, 0.56, 4)) + CAPTION_HEIGHT;
    tops[column] = top + height + 8;
    return { left: column * (cardWidth + gap), top, width: cardWidth, height };
  });
};

const listRows: Placer = (aspects, width) => {
  const height = width < NARROW_WIDTH ? 80 : 96;
  return aspects.map((_, index) => ({ left: 0, top: index * height, width, height }));
};

const PLACERS: Record<Layout, Placer> = { grid: justifiedRows, cards: cardColumns, list: listRows };

/** More than any row holds. */
const SAMPLE_LENGTH = 24;

/** Places for records still to come. They are all one shape, so a single row is worked out and repeated. */
function awaitedRows(place: Placer, width: number): (count: number, top: number) => Box[] {
  const sample = place(new Array<number>(SAMPLE_LENGTH).fill(aspectOf()), width);
  const across = sample.findIndex((box) => box.top > 0);
  const pitch = sample[across]?.top ?? 0;
  const gap = pitch - (sample[0]?.height ?? 0);
  return (count, top) =>
    Array.from({ length: count }, (_, index) => ({
      ...(sample[index % across] as Box),
      top: top + gap + Math.floor(index / across) * pitch,
    }));
}

/** An estimate, since headings far down are not drawn. A heading's margins can take one line more. */
function furtherLinesHeight(name: string, width: number): number {
  const fontSize = width < NARROW_WIDTH ? 24 : 32;
  const ems = sum([...name].map((letter) => (/[\p{Ll}\p{N}\p{P} ]/u.test(letter) ? 0.55 : 1)));
  const lines = Math.ceil((ems * fontSize) / Math.max(width - HEADING_SIDES, fontSize));
  return (lines - 1) * 1.5 * fontSize;
}

/** The last section takes whatever the others leave. Items beyond `aspects` are still to come. */
export function arrange(
  layout: Layout,
  width: number,
  aspects: number[],
  sections: Section[],
  count = aspects.length,
): Arrangement {
  const arrangement: Arrangement = { boxes: [], headings: [], height: 0 };
  const { boxes, headings } = arrangement;
  const runs = sections.length > 0 ? sections : [{ name: '', count }];
  const headingHeight = width < NARROW_WIDTH ? 104 : 136;
  const placeAwaited = awaitedRows(PLACERS[layout], width);

  function add(box: Box): void {
    boxes.push(box);
    arrangement.height = Math.max(arrangement.height, bottomOf(box));
  }

  for (const run of runs) {
    const unnamedHeight = run === runs[0] ? 0 : headingHeight / 2;
    const height = run.name ? headingHeight + furtherLinesHeight(run.name, width) : unnamedHeight;
    const heading = { left: 0, top: arrangement.height, width, height };
    headings.push(heading);
    arrangement.height = bottomOf(heading);
    const end = run === runs.at(-1) ? count : Math.min(count, boxes.length + run.count);
    for (const box of PLACERS[layout](aspects.slice(boxes.length, end), width)) {
      box.top += bottomOf(heading);
      add(box);
    }
    placeAwaited(end - boxes.length, arrangement.height).forEach(add);
  }
  return arrangement;
}

/** The indexes of the boxes that reach into a band of the page. */
export function indexesBetween(boxes: Box[], top: number, bottom: number): number[] {
  const indexes = [];
  for (const [index, box] of boxes.entries()) {
    if (box.top >= bottom) break;
    if (bottomOf(box) > top) indexes.push(index);
  }
  return indexes;
}
