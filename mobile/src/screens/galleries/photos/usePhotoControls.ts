import { useLayoutEffect, useMemo, useRef } from 'react';
import { useViewer } from '../../../state/viewer/useViewer';
import { threadsPanel } from '../../activity/useOpenPhoto';
import type { CellControls } from '../../library/grid/cellControls';
import { extendedTo, toggled } from '../../library/selection';
import { usePhotoActions } from './usePhotoActions';
import type { Photos } from './usePhotos';

/** What presses on the tiles do. It keeps its identity, so that selecting one tile redraws no other. */
export function usePhotoControls(photos: Photos, onShow: (fileId: string) => void): CellControls {
  const { canEdit } = photos.editor;
  const current = { ...photos, ...usePhotoActions(photos), viewer: useViewer(), onShow };
  const latest = useRef(current);
  useLayoutEffect(() => {
    latest.current = current;
  });

  return useMemo(() => {
    const onCheck: CellControls['onPress'] = ({ id }, { shift }) => {
      const { selection, review } = latest.current;
      selection.set((old) => (shift ? extendedTo(old, id, review.files) : toggled(old, id)));
    };

    const onPress: CellControls['onPress'] = (item, held) => {
      const { selection, openStep, gallery, review, viewer, putAt, menuFor, onShow } =
        latest.current;
      if (openStep?.kind === 'place') putAt(selection.items, item.id);
      else if (canEdit && (selection.isActive || held.shift || held.command)) onCheck(item, held);
      else
        viewer.open({
          files: review.files,
          fileId: item.id,
          onShow,
          panel: threadsPanel(gallery, review.photoIdOf),
          actions: (file) => (canEdit ? menuFor([file]) : []),
        });
    };

    const viewing = { onPress, opensViewer: true };
    return canEdit
      ? { ...viewing, onCheck, menuFor: (item) => latest.current.menuFor([item]) }
      : viewing;
  }, [canEdit]);
}
