import type { GalleryPhoto } from '@glassine/core/activity/pickedPhotos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useItem } from '../../state/library/useLibrary';
import { radius, space } from '../../theme';
import { Photo } from './Photo';

export interface Picked extends GalleryPhoto {
  change?: 'added' | 'removed';
  hasComments: boolean;
}

interface Props extends Picked {
  workspaceId: string;
  note?: string;
  onPress(): void;
}

export function PickedTile({
  workspaceId,
  fileId,
  change,
  hasComments,
  note,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('activity');
  const file = useItem(fileId, workspaceId);
  const status = !file || file.deletedAt ? 'deleted' : change;
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={status && status !== 'added' && styles.faded}>
        <Photo opensViewer workspaceId={workspaceId} fileId={fileId} />
      </View>
      <Stack row gap="xs">
        <Text variant="detail" color="muted" numberOfLines={3} style={styles.name}>
          {file?.name}
        </Text>
        {hasComments && <Icon name="chatbubble" size={14} color="accent" />}
      </Stack>
      {note ? (
        <Text variant="label" color="heart">
          {note}
        </Text>
      ) : null}
      {status && (
        <Text variant="label" color={status === 'added' ? 'success' : 'danger'}>
          {t(`picks.${status}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, margin: space.xs, marginBottom: space.sm, borderRadius: radius.thumbnail },
  faded: { opacity: 0.4 },
  name: { flexShrink: 1 },
});
