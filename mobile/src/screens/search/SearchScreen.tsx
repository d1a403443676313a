import { MAX_NAME_LENGTH } from '@glassine/core/rules/names';
import type { SearchFilter } from '@glassine/core/search/searchItems';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Input } from '../../components/form/Input';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { useIsWide } from '../../theme';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';
import { SearchResults } from './SearchResults';
import { TypeFilters } from './TypeFilters';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const isWide = useIsWide();
  const workspaceId = useWorkspace().id;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<SearchFilter>('all');
  const field = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => field.current?.focus(), []));

  function clear(): void {
    setText('');
    field.current?.focus();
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
        onChangeText={setText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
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
    <Screen large title={t('title')} eyebrow={!isWide && <WorkspaceSwitcher />} toolbar={toolbar}>
      <SearchResults key={workspaceId} text={text.trim()} filter={filter} />
    </Screen>
  );
}
