import { justifyRows } from '@glassine/core/galleries/justifiedRows';
import { sum } from '@glassine/core/sum';
import type { PhotoSize } from '../../../state/library/viewSlice';
import { aspectOf, type GridRow, type Track } from '../../library/grid/gridRows';
import type { ShownSection } from './usePhotos';

/** A row of photos or, with no items, a section's heading. */
export interface PhotoLine extends GridRow {
  section: ShownSection;
}

const ROW_HEIGHTS = {
  narrow: { small: 84, medium: 124, large: 220 },
  wide: { small: 108, medium: 164, large: 280 },
};

export const isHeading = ({ items }: PhotoLine): boolean => items.length === 0;

interface Room extends Track {
  width: number;
  isWide: boolean;
  photoSize: PhotoSize;
}

export function photoLines(sections: readonly ShownSection[], room: Room): PhotoLine[] {
  const { gap, side, isWide, photoSize } = room;
  const width = room.width - 2 * side;
  const aim = ROW_HEIGHTS[isWide ? 'wide' : 'narrow'][photoSize];

  return sections.flatMap((section) => {
    const { name, files } = section;
    const rows = justifyRows(files.map(aspectOf), { width, gap, aim, mostStretch: 1.5 });
    const line = { section, shape: 'tile', count: rows.length } as const;
    let placed = 0;
    const lines = rows.map(({ aspects, height }, index) => ({
      ...line,
      key: `${aim} ${index} ${name}`,
      index,
      items: files.slice(placed, (placed += aspects.length)),
      aspects,
      spare: Math.round(width - gap * (aspects.length - 1) - sum(aspects) * height) / height,
    }));
    return name
      ? [{ ...line, key: `${aim} heading ${name}`, index: 0, items: [] }, ...lines]
      : lines;
  });
}
