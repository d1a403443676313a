import type { Bytes } from '@glassine/core/bytes';
import type { Spot } from '@glassine/core/signatures/formats/fields';
import type { FrameView, SigningView } from '@glassine/core/signatures/frameMessages';
import type { JSX } from 'preact';
import { PdfPages } from '../PdfPages';
import { Cover } from './Cover';
import { FixedField } from './FixedField';
import { tellHost } from './host';
import { PlacedFields } from './PlacedFields';

const tellSpot = (spot: Spot): void => tellHost({ type: 'looking', spot });

export function Frame({
  bytes,
  view,
}: {
  bytes: Bytes | undefined;
  view: Exclude<FrameView, SigningView>;
}): JSX.Element {
  if (view.mode === 'cover') return <Cover bytes={bytes} />;
  const { label, insets = { top: 0, bottom: 0 }, marks, editable, selectedId } = view;
  return (
    <div
      style={{ '--pdf-top': `${insets.top}px`, '--pdf-bottom': `${insets.bottom}px` }}
      onClick={() => selectedId && tellHost({ type: 'selected', id: null })}
    >
      <PdfPages
        bytes={bytes}
        label={label}
        answers={view.answers}
        replacing={view.replacing}
        onLook={editable ? tellSpot : undefined}
        overlay={(page, pageSize) =>
          editable && marks ? (
            <PlacedFields marks={marks} page={page} pageSize={pageSize} selectedId={selectedId} />
          ) : (
            marks
              ?.filter(({ field }) => field.page === page)
              .map((mark) => <FixedField key={mark.field.id} mark={mark} />)
          )
        }
      />
    </div>
  );
}
