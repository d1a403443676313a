import { CENTRE } from '@glassine/core/galleries/cover';
import type { FocalPoint } from '@glassine/core/galleries/details';
import type { GalleryDesign } from '@glassine/core/galleries/gallery';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { toast } from '../../../components/feedback/toast';
import { useSubmit } from '../../../components/form/useSubmit';
import { List } from '../../../components/List';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { size, space, useIsWide } from '../../../theme';
import type { CellControls } from '../../library/grid/cellControls';
import { gridRows, measureGrid } from '../../library/grid/gridRows';
import { GridRowView } from '../../library/grid/GridRowView';
import { FocalPointPicker } from './FocalPointPicker';

interface Props {
  files: readonly FileItem[];
  cover: FileItem;
  focalPoint: FocalPoint;
  onSave(change: Partial<GalleryDesign>): Promise<unknown>;
  onClosed(): void;
}

export function CoverSheet({ files, onSave, onClosed, ...initial }: Props): ReactNode {
  const { t } = useTranslation('galleries');
  const isWide = useIsWide();
  const width = Math.min(useWindowDimensions().width, size.column);
  const closing = useClosing(onClosed);
  const [{ cover, focalPoint }, choose] = useState(initial);

  const grid = useMemo(() => measureGrid(width, space.lg, isWide), [width, isWide]);
  const rows = useMemo(
    () =>
      gridRows(
        files.filter(({ pictures }) => pictures.preview),
        'grid',
        grid,
      ),
    [files, grid],
  );
  const controls = useMemo<CellControls>(
    () => ({ onPress: (item) => isFile(item) && choose({ cover: item, focalPoint: CENTRE }) }),
    [],
  );

  const { x, y } = initial.focalPoint;
  const isChanged = cover.id !== initial.cover.id || focalPoint.x !== x || focalPoint.y !== y;

  const saving = useSubmit(() => onSave({ coverFileId: cover.id, focalPoint }), {
    onSuccess: closing.onClose,
    onError: toast.error,
  });

  return (
    <Sheet
      fill
      {...closing}
      title={t('design.cover')}
      dirty={isChanged}
      footer={
        <Button
          label={t('cover.save')}
          busy={saving.isPending}
          onPress={() => void saving.submit()}
        />
      }
    >
      <View style={styles.stage}>
        <FocalPointPicker
          file={cover}
          room={width - 2 * space.lg}
          value={focalPoint}
          onChange={(point) => choose({ cover, focalPoint: point })}
        />
      </View>
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item: row }) => (
          <GridRowView
            row={row}
            grid={grid}
            controls={controls}
            stateOf={({ id }) => ({ selected: id === cover.id, isNamed: true })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
