import type { Bytes } from '@glassine/core/bytes';
import type { JSX } from 'preact';
import { useRef } from 'preact/hooks';
import { PagePicture } from '../PagePicture';
import { usePdf } from '../usePdf';
import { useSize } from '../useSize';

const A4 = { width: 595, height: 842 };

/** The first page, whole, as a sheet of paper. */
export function Cover({ bytes }: { bytes: Bytes | undefined }): JSX.Element {
  const stage = useRef<HTMLDivElement>(null);
  const room = useSize(stage);
  const [page] = usePdf(bytes).pages;
  const size = page?.getViewport({ scale: 1 }) ?? A4;
  const scale = Math.min(room.width / size.width, room.height / size.height);
  const width = size.width * scale;

  return (
    <div class="cover" ref={stage}>
      <div class="pdf-page" style={{ width: `${width}px`, height: `${size.height * scale}px` }}>
        {/* Drawn at twice its size, since print this small turns to grit otherwise. */}
        {page && width > 0 && <PagePicture page={page} width={2 * width} />}
      </div>
    </div>
  );
}
