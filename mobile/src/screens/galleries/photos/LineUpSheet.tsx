import {
  SHIFT_UNITS,
  amountOf,
  asTyped,
  camerasAmong,
  fromTyped,
  lineUp,
  shiftToMatch,
  typeInto,
  type Camera,
  type TypedShift,
} from '@glassine/core/galleries/lineUp';
import { isFile, studioOf, type FileItem } from '@glassine/core/library/item';
import { shiftOf, takenAt } from '@glassine/core/library/timeline';
import { kindOf } from '@glassine/core/previews/kinds';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Segments } from '../../../components/controls/Segments';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { toast } from '../../../components/feedback/toast';
import { Field, FieldNote } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { ChoiceRow } from '../../../components/rows/ChoiceRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useClosing } from '../../../components/sheet/useClosing';
import { formatDateTime } from '../../../locales/format';
import { makeStyles, radius, size, space, useIsWide } from '../../../theme';
import { gridRows, measureGrid } from '../../library/grid/gridRows';
import { GridRowView } from '../../library/grid/GridRowView';
import { Thumbnail } from '../../previews/Thumbnail';
import type { Photos } from './usePhotos';

const SIDES = ['moving', 'fixed'] as const;
type Side = (typeof SIDES)[number];

interface Draft extends Partial<Record<Side, FileItem>> {
  cameraId?: string;
  typed?: TypedShift;
}

const useWords = (): TFunction<'galleries', 'lineUp'> =>
  useTranslation('galleries', { keyPrefix: 'lineUp' }).t;

/** Two bodies of one model are told apart by the ends of their serial numbers. */
function nameOf(t: ReturnType<typeof useWords>, { files: [file] }: Camera, all: Camera[]): string {
  const { model, serial } = studioOf(file).camera ?? {};
  const name = model ?? t(kindOf(file) === 'video' ? 'videos' : 'unnamed');
  const alike = all.filter(({ files }) => studioOf(files[0]).camera?.model === model);
  return serial && alike.length > 1 ? t('body', { name, ending: serial.slice(-4) }) : name;
}

function Slot({
  side,
  file,
  onPress,
}: {
  side: Side;
  file?: FileItem;
  onPress(): void;
}): ReactNode {
  const t = useWords();
  const styles = useStyles();
  const time = file && takenAt(file.record);
  return (
    <Touchable
      role="button"
      aria-label={t(`choose.${side}`)}
      onPress={onPress}
      style={styles.share}
    >
      <View style={styles.frame}>
        {file ? <Thumbnail file={file} /> : <Icon name="add" color="accent" />}
      </View>
      <Text variant="rowTitle">{t(`from.${side}`)}</Text>
      <Text variant="detail" color="muted">
        {time ? formatDateTime(time) : t('noPhoto')}
      </Text>
    </Touchable>
  );
}

function ShiftFields({
  typed,
  onChange,
}: {
  typed: TypedShift;
  onChange(typed: TypedShift): void;
}): ReactNode {
  const t = useWords();
  const styles = useStyles();
  return (
    <Stack>
      <Field label={t('typeIt')}>
        <Segments
          label={t('direction')}
          value={typed.isEarlier}
          options={[
            { value: true, label: t('earlier') },
            { value: false, label: t('later') },
          ]}
          onChange={(isEarlier) => onChange({ ...typed, isEarlier })}
        />
      </Field>
      <Stack row gap="sm">
        {SHIFT_UNITS.map((unit) => (
          <View key={unit} style={styles.share}>
            <TextField
              label={t(`units.${unit}`)}
              inputMode="decimal"
              placeholder="0"
              value={typed[unit]}
              invalid={Number.isNaN(amountOf(typed, unit))}
              onChangeText={(text) => onChange(typeInto(typed, unit, text))}
            />
          </View>
        ))}
      </Stack>
      {Number.isNaN(fromTyped(typed)) && <FieldNote error={t('notANumber')} />}
    </Stack>
  );
}

function PhotoChoices({
  files,
  onPick,
}: {
  files: FileItem[];
  onPick(file: FileItem): void;
}): ReactNode {
  const grid = measureGrid(
    Math.min(useWindowDimensions().width, size.column),
    space.lg,
    useIsWide(),
  );
  return (
    <List
      data={gridRows(files, 'grid', grid)}
      keyExtractor={({ key }) => key}
      renderItem={({ item: row }) => (
        <GridRowView
          row={row}
          grid={grid}
          controls={{ onPress: (item) => isFile(item) && onPick(item) }}
          stateOf={() => ({ isNamed: true })}
        />
      )}
    />
  );
}

/** Moves one camera's photos, by a moment that two cameras shot or by a typed offset. */
export function LineUpSheet({ photos }: { photos: Photos }): ReactNode {
  const t = useWords();
  const { files, query } = photos;
  const { clockShifts, order } = query.data ?? {};
  const [draft, setDraft] = useState<Draft>({});
  const [choosing, setChoosing] = useState<Side | null>(null);
  const cameras = useMemo(() => camerasAmong(files), [files]);
  const camera = cameras.find(({ id }) => id === draft.cameraId) ?? cameras[1];
  const sheet = useClosing(() => photos.setOpenStep(null));
  const saving = useSubmit(
    ([{ id, files: moved }, shift]: [Camera, number]) =>
      photos.save(
        (now, library) => lineUp(now, library, id, shift),
        t('done', { count: moved.length }),
      ),
    { onSuccess: sheet.onClose, onError: toast.error },
  );

  if (!camera) {
    return (
      <Sheet {...sheet} title={t('title')}>
        <EmptyState icon="camera-outline" title={t('oneCamera')} message={t('needsTwo')} />
      </Sheet>
    );
  }

  if (choosing) {
    const choices = cameras.filter((one) => (one === camera) === (choosing === 'moving'));
    const pick = (file: FileItem): void => {
      const next: Draft = { ...draft, [choosing]: file };
      const { moving, fixed } = next;
      if (moving && fixed) next.typed = asTyped(shiftToMatch(files, clockShifts, moving, fixed));
      setDraft(next);
      setChoosing(null);
    };
    return (
      <Sheet
        {...sheet}
        fill
        dirty={Boolean(draft.moving ?? draft.fixed ?? draft.typed)}
        title={t(`choose.${choosing}`)}
        footer={<Button variant="secondary" label={t('back')} onPress={() => setChoosing(null)} />}
      >
        <PhotoChoices files={choices.flatMap((one) => one.files)} onPick={pick} />
      </Sheet>
    );
  }

  const saved = shiftOf(clockShifts, camera.files[0]);
  const typed = draft.typed ?? asTyped(saved);
  const shift = fromTyped(typed);
  const count = camera.files.length;

  return (
    <Sheet
      {...sheet}
      title={t('title')}
      subtitle={t('purpose')}
      dirty={shift !== saved}
      footer={
        <>
          {order !== 'captured' && <FieldNote hint={t('reorders')} />}
          <Button
            label={t('confirm', { count })}
            busy={saving.isPending}
            disabled={!draft.typed || Number.isNaN(shift)}
            onPress={() => void saving.submit([camera, shift])}
          />
        </>
      }
    >
      <Group>
        <ChoiceRow
          icon="camera-outline"
          label={t('camera')}
          value={camera.id}
          options={cameras.map((one) => ({ value: one.id, label: nameOf(t, one, cameras) }))}
          onChange={(cameraId) => setDraft({ cameraId })}
        />
      </Group>
      <Field label={t('moment')}>
        <Stack row>
          {SIDES.map((side) => (
            <Slot key={side} side={side} file={draft[side]} onPress={() => setChoosing(side)} />
          ))}
        </Stack>
      </Field>
      <ShiftFields typed={typed} onChange={(next) => setDraft({ ...draft, typed: next })} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  share: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.hover,
  },
}));
