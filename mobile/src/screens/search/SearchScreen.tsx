import type { SearchFilter } from '@glassine/core/search/searchItems';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Input } from '../../components/form/Input';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import { useIsWide } from '../../theme';
import { lineId } from './ResultLineView';
import { SearchResults, type ResultKeys } from './SearchResults';
import { TypeFilters } from './TypeFilters';
import { useSearchKeys } from './useSearchKeys';

/** Room for a pasted list of some thousands of names. */
const MAX_LENGTH = 100_000;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const isWide = useIsWide();
  const [search, setSearch] = useState({ text: '', filter: 'all' as SearchFilter, chosen: -1 });
  const { text, filter, chosen } = search;
  const field = useRef<TextInput>(null);
  const results = useRef<ResultKeys>(null);
  const focus = useCallback(() => field.current?.focus(), []);
  useFocusEffect(focus);
  useSearchKeys(useIsFocused(), focus);

  const type = (typed: string): void => setSearch({ filter, text: typed, chosen: -1 });
  const setFilter = useCallback(
    (next: SearchFilter) => setSearch((last) => ({ ...last, filter: next, chosen: -1 })),
    [],
  );

  function clear(): void {
    type('');
    focus();
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    // While Japanese or Chinese is being typed, these keys choose among its words.
    if ('isComposing' in event.nativeEvent && event.nativeEvent.isComposing) return;
    const actions: Record<string, (() => void) | false> = {
      ArrowDown: () => results.current?.step(1),
      ArrowUp: () => results.current?.step(-1),
      // On a phone's own keyboard it only puts that away.
      Enter: (chosen >= 0 || (isWide && text !== '')) && (() => results.current?.open()),
      Escape: clear,
    };
    const action = actions[event.nativeEvent.key];
    if (!action) return;
    event.preventDefault();
    action();
  }

  const toolbar = (
    <Stack gap="sm">
      <Input
        ref={field}
        role="searchbox"
        icon="search-outline"
        label={t('field')}
        placeholder={t('field')}
        value={text}
        onChangeText={type}
        onKeyPress={onKeyPress}
        aria-activedescendant={chosen < 0 ? undefined : lineId(chosen)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTH}
        trailing={
          text !== '' && (
            <IconButton icon="close-circle" color="faint" label={t('clear')} onPress={clear} />
          )
        }
      />
      <TypeFilters value={filter} onChange={setFilter} />
    </Stack>
  );

  return (
    <Screen large title={t('title')} toolbar={toolbar}>
      <SearchResults
        ref={results}
        text={text.trim()}
        filter={filter}
        chosen={chosen}
        onChoose={(index) => setSearch({ ...search, chosen: index })}
      />
    </Screen>
  );
}
