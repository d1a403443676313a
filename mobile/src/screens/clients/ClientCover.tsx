import type { Belongings } from '@glassine/core/clients/belongings';
import type { Client } from '@glassine/core/clients/client';
import { dayInFull } from '@glassine/core/days';
import { coverOf } from '@glassine/core/galleries/cover';
import type { Library } from '@glassine/core/library/library';
import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { useLibrary } from '../../state/library/useLibrary';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { makeStyles, radius, space, themes } from '../../theme';
import { Avatar } from '../accounts/Avatar';
import { Thumbnail } from '../previews/Thumbnail';

const { scrim } = themes.dark.colors;

type Picture = Pick<ComponentProps<typeof Thumbnail>, 'file' | 'focalPoint'>;

/** Their latest gallery's cover, or else a photo from one of their folders. */
function pictureOf({ galleries, folders }: Belongings, library: Library): Picture | undefined {
  for (const gallery of galleries) {
    const file = coverOf(gallery, library);
    if (file) return { file, focalPoint: gallery.focalPoint };
  }
  const [file] = folders.flatMap(({ id }) => library.summary(id).covers);
  return file && { file };
}

interface Props {
  client: Client;
  theirs: Belongings;
  /** At the top of their page, where the name is its title. */
  large?: boolean;
  /** A large one takes this only if it has a photo. */
  style?: StyleProp<ViewStyle>;
}

/** A client's name on their photo, or under their initials while they have none. */
export function ClientCover({ client, theirs, large, style }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const styles = useStyles();
  const picture = pictureOf(theirs, useLibrary(client.workspaceId));
  const count = theirs.galleries.length;
  const day = client.shootDate && dayInFull(client.shootDate);
  const galleries = count > 0 && t('galleries', { count });
  const elsewhere = useOtherWorkspaceName(client.workspaceId);
  const facts = large
    ? joinFacts(day, galleries, elsewhere)
    : joinFacts(day ?? galleries, elsewhere);

  return (
    <View style={[styles.cover, (picture || !large) && style]}>
      {picture ? (
        <Thumbnail small {...picture} rendition={large ? 'preview' : 'thumbnail'} />
      ) : (
        <View style={large ? styles.initialsAbove : styles.initials}>
          <Avatar large name={client.name} />
        </View>
      )}
      <View style={picture && styles.shaded}>
        {picture && (
          <LinearGradient
            colors={['transparent', scrim]}
            locations={[0, 0.7]}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Stack gap="xxs" style={large ? styles.largeWords : styles.words}>
          <Text
            {...(large && { role: 'heading', 'aria-level': 1 })}
            variant={large ? 'title' : 'headline'}
            color={picture ? 'onPhoto' : 'text'}
            numberOfLines={large ? undefined : 3}
            maxFontSizeMultiplier={1.3}
          >
            {client.name}
          </Text>
          {facts ? (
            <Text
              variant={large ? 'row' : 'detail'}
              color={picture ? 'onPhoto' : 'faint'}
              numberOfLines={large ? undefined : 1}
            >
              {facts}
            </Text>
          ) : null}
        </Stack>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  initials: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.xl },
  initialsAbove: { paddingTop: space.xl, paddingHorizontal: space.xl, marginBottom: -space.sm },
  shaded: { paddingTop: 2 * space.xxl },
  words: { paddingHorizontal: space.lg, paddingVertical: 14 },
  largeWords: { padding: space.xl },
}));
