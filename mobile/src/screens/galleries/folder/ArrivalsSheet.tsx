import { dataUrl } from '@glassine/core/previews/dataUrl';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import { needsPerson, type Arrival } from '@glassine/core/uploads/folders/arrivals';
import { keyOf } from '@glassine/core/uploads/folders/finishedFiles';
import { forDecoding } from '@glassine/core/uploads/picking/source';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { CheckboxFace } from '../../../components/controls/Checkbox';
import { List } from '../../../components/List';
import { Row } from '../../../components/rows/Row';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useServices } from '../../../services/useServices';
import { TiedFoldersContext, useTiedFolder } from '../../../state/uploads/useTiedFolders';
import { useAttempt } from '../../../state/useAttempt';
import { radius, size, space } from '../../../theme';
import { selectionOf, toggled } from '../../library/selection';
import { KindTile } from '../../uploads/UploadTile';
import type { Photos } from '../photos/usePhotos';

function LocalPicture({ file }: Pick<Arrival, 'file'>): ReactNode {
  const { previews } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['arrival', keyOf(file)],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const { pictures } = await previews.make(forDecoding(file), signal);
      return pictures && dataUrl(PICTURE_TYPE, pictures.thumbnail);
    },
  });
  return uri ? (
    <Image accessibilityLabel="" source={{ uri }} cachePolicy="none" style={styles.picture} />
  ) : (
    <View style={styles.picture}>
      <KindTile source={file} />
    </View>
  );
}

function ArrivalRow(props: { arrival: Arrival; isTicked: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('folders', { keyPrefix: 'arrivals' });
  const { file, photo, differs, fault } = props.arrival;
  return (
    <Row
      role="checkbox"
      aria-checked={props.isTicked}
      leading={<LocalPicture file={file} />}
      title={file.name}
      subtitle={joinFacts(
        t(fault ?? differs ?? (photo ? 'version' : 'newPhoto')),
        file.folders?.slice(1).join(' › '),
      )}
      subtitleColor={needsPerson(props.arrival) ? 'warning' : 'faint'}
      trailing={<CheckboxFace value={props.isTicked} />}
      onPress={props.onPress}
    />
  );
}

/** What has arrived in the gallery's folder. One that arrives while this is open starts unticked. */
export function ArrivalsSheet({ photos: { gallery, setOpenStep } }: { photos: Photos }): ReactNode {
  const { t } = useTranslation('folders', { keyPrefix: 'arrivals' });
  const attempt = useAttempt();
  const ties = use(TiedFoldersContext);
  const waiting = useTiedFolder(gallery.id)?.waiting ?? [];
  const closing = useClosing(() => setOpenStep(null));
  const [ticked, setTicked] = useState(() =>
    selectionOf(waiting.flatMap(({ file, fault }) => (fault ? [] : { id: keyOf(file) }))),
  );
  const chosen = waiting.filter(({ file }) => ticked.ids.has(keyOf(file)));
  const { mutateAsync, isPending, variables } = useMutation({
    async mutationFn(answer: 'accept' | 'leaveOut') {
      if ((await ties?.[answer](gallery.id, chosen)) !== false) closing.onClose();
    },
  });
  const buttons = (['accept', 'leaveOut'] as const).map((answer) => (
    <Button
      key={answer}
      variant={answer === 'accept' ? 'primary' : 'secondary'}
      label={t(answer === 'accept' ? 'add' : answer, { count: chosen.length })}
      busy={isPending && variables === answer}
      disabled={chosen.length === 0 || !closing.visible}
      onPress={() => attempt(() => mutateAsync(answer))}
    />
  ));

  return (
    <Sheet fill {...closing} title={t('title')} footer={buttons}>
      <List
        data={waiting}
        keyExtractor={({ file }) => keyOf(file)}
        ListHeaderComponent={
          <Text color="muted" style={styles.about}>
            {t('about')}
          </Text>
        }
        renderItem={({ item }) => (
          <ArrivalRow
            arrival={item}
            isTicked={ticked.ids.has(keyOf(item.file))}
            onPress={() => setTicked(toggled(ticked, keyOf(item.file)))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.lg, paddingBottom: space.md },
  picture: {
    width: 3 * size.tile,
    height: 2 * size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
});
