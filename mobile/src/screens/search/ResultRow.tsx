import { formatShootDate, type Client, type Person } from '@glassine/core/clients/client';
import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import { marksOf } from '@glassine/core/library/photoMarks';
import { keywordsFound } from '@glassine/core/search/searchItems';
import type { Found } from '@glassine/core/search/searchStudio';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { Pill } from '../../components/content/Pill';
import { Row } from '../../components/rows/Row';
import { isolated, joinFacts } from '../../locales/format';
import { useLibrary } from '../../state/library/useLibrary';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { size } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';
import { shortened } from '../library/shortened';
import { RequestRow } from '../requests/RequestRow';
import { LinkRow } from '../sharing/LinkRow';
import { SignatureRow } from '../signatures/SignatureRow';

const MOST_FOLDERS = 4;

interface Pressed {
  onPress(): void;
}

function FileResult({
  item,
  words,
  onPress,
}: Pressed & { item: Item; words: string[] }): ReactNode {
  const { t } = useTranslation('library');
  const library = useLibrary(item.workspaceId);
  const root = useOtherWorkspaceName(item.workspaceId) ?? t('title');
  const names = library.path(item.parentId).map(({ name }) => isolated(shortened(name)));
  // A path that does not fit keeps its shoot and its nearest folders.
  if (names.length > MOST_FOLDERS) names.splice(1, names.length - MOST_FOLDERS + 1, '…');
  const keywords = item.kind === 'file' ? keywordsFound(marksOf(library, item), words) : [];
  return (
    <Row
      title={item.name}
      subtitle={joinFacts([root, ...names].join(' › '), keywords.join(', '))}
      leading={<ItemPicture item={item} />}
      chevron={item.kind === 'folder'}
      onPress={onPress}
    />
  );
}

function ClientResult({
  client,
  person,
  onPress,
}: Pressed & { client: Client; person?: Person }): ReactNode {
  const { t } = useTranslation('search');
  const { name, people, shootDate, archivedAt } = client;
  const [title = name, ...facts] = person
    ? [person.name, person.email, person.phone, name].filter(Boolean)
    : [
        name,
        shootDate ? formatShootDate(shootDate) : '',
        people
          .map((one) => one.name || one.email)
          .filter(Boolean)
          .join(', '),
      ];
  return (
    <Row
      title={title}
      subtitle={joinFacts(...facts, useOtherWorkspaceName(client.workspaceId))}
      leading={<IconTile icon={person ? 'person-outline' : 'people-outline'} size={size.touch} />}
      trailing={archivedAt !== null && <Pill label={t('archived')} />}
      onPress={onPress}
    />
  );
}

interface GalleryProps extends Pressed {
  gallery: Gallery;
  client?: Client;
  section?: { name: string };
}

function GalleryResult({ gallery, client, section, onPress }: GalleryProps): ReactNode {
  const { t } = useTranslation(['search', 'galleries']);
  const { title, itemCount: count, dateline, archivedAt, workspaceId } = gallery;
  const cover = coverOf(gallery, useLibrary(workspaceId));
  const facts = section
    ? [title]
    : [client?.name !== title && client?.name, dateline, t('galleries:photoCount', { count })];
  return (
    <Row
      title={section?.name ?? title}
      subtitle={joinFacts(...facts, useOtherWorkspaceName(workspaceId))}
      leading={
        cover ? <ItemPicture item={cover} /> : <IconTile icon="images-outline" size={size.touch} />
      }
      trailing={Boolean(archivedAt) && <Pill label={t('archived')} />}
      onPress={onPress}
    />
  );
}

interface Props {
  found: Found;
  /** Those of the search, for a file to say which of its keywords matched. */
  words?: string[];
  onOpen(found: Found): void;
}

export const ResultRow = memo(function ResultRow({ found, words = [], onOpen }: Props): ReactNode {
  const onPress = (): void => onOpen(found);
  switch (found.kind) {
    case 'clients':
    case 'people':
      return <ClientResult {...found} onPress={onPress} />;
    case 'galleries':
    case 'sections':
      return <GalleryResult {...found} onPress={onPress} />;
    case 'links':
      return <LinkRow link={found.link} />;
    case 'requests':
      return <RequestRow request={found.request} onPress={onPress} />;
    case 'signatures':
      return <SignatureRow namesSigners request={found.request} />;
    case 'files':
      return <FileResult item={found.item} words={words} onPress={onPress} />;
  }
});
