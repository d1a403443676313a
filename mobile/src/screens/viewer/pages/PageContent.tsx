import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { presentationOf } from '../presentation';
import { AudioPage } from './AudioPage';
import { PhotographPage } from './PhotographPage';
import { SaveInstead } from './SaveInstead';
import { SvgPage } from './SvgPage';
import { VideoPoster } from './VideoPoster';

export function PageContent({
  file,
  isCurrent,
}: {
  file: FileItem;
  isCurrent: boolean;
}): ReactNode {
  const presentation = presentationOf(file);
  switch (presentation) {
    case 'photo':
      return <PhotographPage file={file} isCurrent={isCurrent} />;
    case 'video':
      return <VideoPoster file={file} />;
    case 'audio':
      return <AudioPage file={file} />;
    case 'svg':
      return <SvgPage file={file} />;
    case 'pdf':
      // It scrolls by itself, so it lies over the pager.
      return null;
    default:
      return <SaveInstead file={file} reason={presentation} />;
  }
}
