import type { Item } from '@glassine/core/library/item';
import type { Library } from '@glassine/core/library/library';
import { marksOf } from '@glassine/core/library/photoMarks';
import {
  keywordsFound,
  searchIndexOf,
  searchItems,
  type Search,
} from '@glassine/core/search/searchItems';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/rows/Row';
import { ScreenList } from '../../components/screen/ScreenList';
import { Text } from '../../components/Text';
import { isolated, joinFacts } from '../../locales/format';
import { useLibrary } from '../../state/library/useLibrary';
import { size, space } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';
import { LibraryPending } from '../library/LibraryPending';
import { shortened } from '../library/shortened';
import { useShowInLibrary } from '../library/useShowInLibrary';

const PAGE = 100;
const MOST_FOLDERS = 4;

interface ResultProps {
  item: Item;
  path: string;
  onOpen(item: Item): void;
}

const Result = memo(function Result({ item, path, onOpen }: ResultProps): ReactNode {
  function open(): void {
    Keyboard.dismiss();
    onOpen(item);
  }
  return (
    <Row
      title={item.name}
      subtitle={path}
      leading={<ItemPicture item={item} />}
      chevron={item.kind === 'folder'}
      onPress={open}
    />
  );
});

/** Behind other tabs the results stand still, and keep their place for a return. */
function useLibraryWhileShown(): Library {
  const latest = useLibrary();
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

export function SearchResults({ text, filter }: Omit<Search, 'limit'>): ReactNode {
  const { t } = useTranslation(['search', 'library']);
  const library = useLibraryWhileShown();
  const show = useShowInLibrary();
  const list = useRef<FlashListRef<Item>>(null);
  const [limit, setLimit] = useState(PAGE);

  // Made as the screen opens rather than at the first key.
  const index = useMemo(() => searchIndexOf(library), [library]);
  const isAsking = text !== '' || filter !== 'all';
  const { items: found, total } = useMemo(
    () => searchItems(isAsking ? index : [], { text, filter, limit }),
    [isAsking, index, text, filter, limit],
  );
  const items = isAsking ? found : library.recentPhotos();

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
    setLimit(PAGE);
  }, [text, filter]);

  const root = t('library:title');
  function pathOf({ parentId }: Item): string {
    const names = library.path(parentId).map(({ name }) => isolated(shortened(name)));
    // A path that does not fit keeps its shoot and its nearest folders.
    if (names.length > MOST_FOLDERS) names.splice(1, names.length - MOST_FOLDERS + 1, '…');
    return [root, ...names].join(' › ');
  }

  const keywordsOf = (item: Item): string[] =>
    item.kind === 'file' ? keywordsFound(marksOf(library, item), text) : [];

  const state = isAsking ? 'nothing' : 'start';
  const empty = (
    <EmptyState
      icon="search-outline"
      tone={isAsking ? 'muted' : 'accent'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    />
  );
  const count = (
    <Text variant="detail" color="faint" aria-live="polite" style={styles.count}>
      {items.length > 0 && (isAsking ? t('results', { count: total }) : t('recent'))}
    </Text>
  );
  const privacy = (
    <Text variant="detail" color="faint" align="center" style={styles.privacy}>
      {t('start.message')}
    </Text>
  );

  return (
    <ScreenList
      ref={list}
      data={items}
      // Each key redraws every row, so few are kept ready beyond the screen.
      drawDistance={2 * size.row}
      // In a browser any scroll counts as a drag, and would take the focus from the field.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      onEndReached={() => items.length < total && setLimit(2 * limit)}
      ListHeaderComponent={count}
      ListFooterComponent={items.length > 0 ? privacy : null}
      ListEmptyComponent={isAsking && !library.isComplete ? <LibraryPending /> : empty}
      renderItem={({ item, index: row }) => (
        <GroupCell index={row} count={items.length}>
          <Result
            item={item}
            path={joinFacts(pathOf(item), keywordsOf(item).join(', '))}
            onOpen={show}
          />
        </GroupCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingLeft: space.xxs, paddingBottom: space.sm },
  privacy: { padding: space.lg },
});
