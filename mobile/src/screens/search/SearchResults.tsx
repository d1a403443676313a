import { wordsOf, type Search } from '@glassine/core/search/searchItems';
import {
  searchStudio,
  type Found,
  type FoundKind,
  type StudioResults,
} from '@glassine/core/search/searchStudio';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RowFrame } from '../../components/rows/RowFrame';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLibrary } from '../../state/library/useLibrary';
import { useSearchIndex } from '../../state/search/useSearchIndex';
import { makeStyles, size, space, wash } from '../../theme';
import { LibraryPending } from '../library/LibraryPending';
import { lineAfter, resultLines, type Choosable, type ResultLine } from './resultLines';
import { ResultRow } from './ResultRow';
import { useOpenResult } from './useOpenResult';

const PAGE = 50;
const MOST_NAMED = 20;
const AT_FIRST = { limit: PAGE, unfolded: [] as FoundKind[] };

/** The search field keeps the focus, and points to the chosen line by this id. */
export const lineId = (index: number): string => `search-result-${index}`;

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
  const styles = useStyles();
  const { work, files, lacking } = useSearchIndex();
  const library = useLibrary();
  const openResult = useOpenResult();
  const list = useRef<FlashListRef<ResultLine>>(null);
  const isAsking = text !== '' || filter !== 'all';
  const query = `${filter} ${text}`;
  const [grown, grow] = useState({ query, ...AT_FIRST });
  const { limit, unfolded } = grown.query === query ? grown : AT_FIRST;

  const recent = isAsking ? undefined : library.recentPhotos();
  const { groups, missing } = useMemo((): StudioResults => {
    if (!recent) return searchStudio(work, files, { text, filter, limit });
    const results = recent.map((item): Found => ({ kind: 'files', item }));
    return { groups: [{ kind: 'files', results, total: results.length }], missing: [] };
  }, [recent, work, files, text, filter, limit]);
  const lines = useMemo(() => resultLines(groups, unfolded), [groups, unfolded]);
  const words = useMemo(() => wordsOf(text), [text]);
  const count = groups.reduce((sum, { total }) => sum + total, 0);
  const hasMoreFiles = groups.some(({ results, total }) => results.length < total);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);

  function take(line: Choosable): void {
    if (line.type === 'result') openResult(line.found);
    else grow({ query, limit, unfolded: [...unfolded, line.kind] });
  }

  useImperativeHandle(ref, () => ({
    step(by) {
      const index = lineAfter(lines, chosen, by);
      onChoose(index);
      if (index >= 0)
        void list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
    },
    open() {
      const line = lines[chosen < 0 ? lineAfter(lines, chosen, 1) : chosen];
      if (line && line.type !== 'heading') take(line);
    },
  }));

  function drawLine({ item: line, index }: { item: ResultLine; index: number }): ReactElement {
    if (line.type === 'heading') {
      return (
        <Stack row gap="sm" style={[styles.heading, index > 0 && styles.later]}>
          <Text role="heading" aria-level={2} variant="headline">
            {t(`kinds.${line.kind}`)}
          </Text>
          <Text variant="detail" color="faint">
            {t('count', { count: line.total })}
          </Text>
        </Stack>
      );
    }
    return (
      <GroupCell index={line.index} count={line.count}>
        <View id={lineId(index)} style={index === chosen && styles.chosen}>
          {line.type === 'result' ? (
            <ResultRow
              found={line.found}
              words={line.kind === 'files' ? words : undefined}
              onOpen={openResult}
            />
          ) : (
            <RowFrame onPress={() => take(line)}>
              <Text color="accent">{t('more', { count: line.folded })}</Text>
            </RowFrame>
          )}
        </View>
      </GroupCell>
    );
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

  return (
    <ScreenList
      ref={list}
      data={lines}
      getItemType={(line) => (line.type === 'result' ? line.kind : line.type)}
      // Each key redraws every row, so few are kept ready beyond the screen.
      drawDistance={size.row}
      // In a browser any scroll counts as a drag, and would take the focus from the field.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      onEndReached={() => hasMoreFiles && grow({ query, unfolded, limit: 2 * limit })}
      ListHeaderComponent={header}
      ListFooterComponent={count > 0 ? privacy : null}
      ListEmptyComponent={isAsking && lacking ? <LibraryPending workspaceId={lacking.id} /> : empty}
      renderItem={drawLine}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingBottom: space.sm },
  count: { paddingLeft: space.xxs },
  heading: { alignItems: 'baseline', paddingLeft: space.xxs, paddingBottom: space.sm },
  later: { paddingTop: space.lg },
  chosen: { backgroundColor: wash(colors.accent) },
  privacy: { padding: space.lg },
}));
