import { marksOf } from '@glassine/core/library/photoMarks';
import { keywordsFound, wordsOf, type Search } from '@glassine/core/search/searchItems';
import {
  foundFile,
  searchStudio,
  type FoundKind,
  type StudioResults,
} from '@glassine/core/search/searchStudio';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLibrary } from '../../state/library/useLibrary';
import { useSearchIndex } from '../../state/search/useSearchIndex';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { size, space } from '../../theme';
import { LibraryPending } from '../library/LibraryPending';
import { lineAfter, resultLines, type Choosable, type ResultLine } from './resultLines';
import { ResultLineView } from './ResultLineView';
import { useOpenResult } from './useOpenResult';

const MOST_NAMED = 20;
const AT_FIRST = { limit: 50, unfolded: [] as FoundKind[], isScrolled: false };

export interface ResultKeys {
  step(by: 1 | -1): void;
  /** The chosen line, or else the first. */
  open(): void;
}

interface Props extends Omit<Search, 'limit'> {
  /** The line that the arrow keys have reached, or -1. */
  chosen: number;
  onChoose(index: number): void;
  ref: Ref<ResultKeys>;
}

export function SearchResults({ text, filter, chosen, onChoose, ref }: Props): ReactNode {
  const { t } = useTranslation('search');
  const hub = useWorkspaceHub();
  const { top, bottom, side, onScroll } = useScreenLayout();
  const { height } = useWindowDimensions();
  const { work, files, lacking } = useSearchIndex();
  const library = useLibrary();
  const openResult = useOpenResult();
  const list = useRef<FlatList<ResultLine>>(null);
  const isAsking = text !== '' || filter !== 'all';
  const query = `${filter} ${text}`;
  const [grown, grow] = useState({ query, ...AT_FIRST });
  const { limit, unfolded, isScrolled } = grown.query === query ? grown : AT_FIRST;
  if (grown.query !== query) grow({ query, ...AT_FIRST });

  const recent = isAsking ? undefined : library.recentPhotos();
  const { groups, missing } = useMemo((): StudioResults => {
    if (!recent) return searchStudio(work, files, { text, filter, limit });
    const results = recent.map(foundFile);
    return { groups: [{ kind: 'files', results, total: results.length }], missing: [] };
  }, [recent, work, files, text, filter, limit]);
  const lines = useMemo(() => resultLines(groups, unfolded), [groups, unfolded]);
  const words = useMemo(() => wordsOf(text), [text]);
  const count = groups.reduce((sum, { total }) => sum + total, 0);
  const hasMoreFiles = groups.some(({ results, total }) => results.length < total);

  useEffect(() => {
    if (!isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isScrolled]);

  const take = useCallback(
    (line: Choosable) => {
      if (line.type === 'result') openResult(line.found);
      else grow((last) => ({ ...last, unfolded: [...last.unfolded, line.kind] }));
    },
    [openResult],
  );

  useImperativeHandle(ref, () => ({
    step(by) {
      const index = lineAfter(lines, chosen, by);
      onChoose(index);
      if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
    },
    open() {
      const line = lines[chosen < 0 ? lineAfter(lines, chosen, 1) : chosen];
      if (line && line.type !== 'heading') take(line);
    },
  }));

  function keywordsOf(line: ResultLine): string {
    const item = line.type === 'result' && line.found.kind === 'files' && line.found.item;
    const open = item && hub.open(item.workspaceId);
    if (!open || item.kind !== 'file') return '';
    return keywordsFound(marksOf(open.library, item), words).join(', ');
  }

  const state = isAsking ? 'nothing' : 'start';
  const empty = (
    <EmptyState
      icon="search-outline"
      tone={isAsking ? 'muted' : 'accent'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    />
  );
  const header = (
    <Stack style={styles.header}>
      {missing.length > 0 && !lacking && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('missing', { count: missing.length })}
          message={
            missing.slice(0, MOST_NAMED).join(', ') + (missing.length > MOST_NAMED ? '…' : '')
          }
        />
      )}
      {isAsking && lacking && count > 0 && (
        <Banner tone="muted" icon="cloud-outline" message={t('lacking', { name: lacking.name })} />
      )}
      <Text variant="detail" color="faint" aria-live="polite" style={styles.count}>
        {count > 0 && (isAsking ? t('results', { count }) : t('recent'))}
      </Text>
    </Stack>
  );
  const privacy = (
    <Text variant="detail" color="faint" align="center" style={styles.privacy}>
      {t('start.message')}
    </Text>
  );

  // FlashList would measure and draw several times over at each key.
  return (
    <FlatList
      ref={list}
      data={lines}
      keyExtractor={(_, place) => String(place)}
      initialNumToRender={Math.ceil((height - top) / size.row)}
      // Rows beyond the screen are kept ready only once they are wanted.
      windowSize={isScrolled ? 7 : 1}
      onScroll={(event) => {
        onScroll?.(event);
        if (!isScrolled && event.nativeEvent.contentOffset.y > 0)
          grow({ ...grown, isScrolled: true });
      }}
      onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: side }}
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll counts as a drag, and would take the focus from the field.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      onEndReached={() => hasMoreFiles && grow((last) => ({ ...last, limit: 2 * limit }))}
      ListHeaderComponent={header}
      ListFooterComponent={count > 0 ? privacy : null}
      ListEmptyComponent={isAsking && lacking ? <LibraryPending workspaceId={lacking.id} /> : empty}
      renderItem={({ item: line, index }) => (
        <ResultLineView
          {...line}
          place={index}
          isChosen={index === chosen}
          keywords={keywordsOf(line)}
          onTake={take}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  count: { paddingLeft: space.xxs },
  privacy: { padding: space.lg },
});
