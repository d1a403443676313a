import type { MarkFilter } from '@glassine/core/catalogue/markFilter';
import { compareNames } from '@glassine/core/library/sortItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button, ButtonFace, pillTarget } from '../../components/controls/Button';
import { Menu } from '../../components/controls/Menu';
import { prompt } from '../../components/sheet/ask';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { MenuItem } from '../../services/types/views';
import type { MarkFiltering } from '../../state/library/useMarkFilter';
import { shortened } from '../library/shortened';
import { describeLabel } from './describeMarks';

const MOST_KEYWORDS = 20;
const STARS = [5, 4, 3, 2, 1];

const KINDS = {
  stars: { icon: 'star-outline', any: 'anyStars' },
  label: { icon: 'color-palette-outline', any: 'anyLabel' },
  keyword: { icon: 'pricetag-outline', any: 'anyKeyword' },
} as const;

interface Props {
  marks: MarkFiltering;
  style: StyleProp<ViewStyle>;
  /** What can be done with the photos that are found. */
  children?: ReactNode;
}

/** Offers only the marks that the photos have, so a folder without any shows nothing here. */
export function MarkFilters({ marks, style, children }: Props): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'marks' });
  const { filter, setFilter, choices, found } = marks;
  const { mostStars, labels, keywords } = choices;
  if (!found && mostStars + labels.length + keywords.length === 0) return null;

  function pill<Kind extends keyof MarkFilter>(
    kind: Kind,
    values: NonNullable<MarkFilter[Kind]>[],
    describe: (value: NonNullable<MarkFilter[Kind]>) => string,
    { more = [] as MenuItem[], inBrief = describe } = {},
  ): ReactNode {
    const chosen = filter[kind];
    if (!chosen && values.length === 0) return null;
    const { icon, any } = KINDS[kind as keyof MarkFilter];
    const name = t(kind as keyof MarkFilter);
    const items = [undefined, ...values].map((value) => ({
      label: value ? describe(value) : t(any),
      checked: value === chosen,
      onSelect: () => setFilter({ ...filter, [kind]: value }),
    }));
    const label = chosen ? t('chosen', { kind: name, value: describe(chosen) }) : name;
    return (
      <Menu label={label} items={[...items, ...more]} style={[pillTarget, styles.pill]}>
        <ButtonFace
          small
          icon={icon}
          variant={chosen ? 'ink' : 'secondary'}
          label={chosen ? inBrief(chosen) : name}
        />
      </Menu>
    );
  }

  const describeStars = (count: number): string =>
    count === 5 ? t('allStars') : t('starsAndUp', { count });
  const askForKeyword: MenuItem = {
    label: t('otherKeyword'),
    onSelect: () =>
      void prompt({
        title: t('otherKeyword'),
        label: t('keyword'),
        confirmLabel: t('apply'),
        onSubmit: (keyword) => setFilter({ ...filter, keyword: keyword.trim() || undefined }),
      }),
  };
  const stars = STARS.filter((count) => count <= mostStars);
  const mostUsed = keywords.slice(0, MOST_KEYWORDS).sort(compareNames);

  return (
    <Stack row wrap gap="sm" role="toolbar" aria-label={t('title')} style={style}>
      {pill('stars', stars, describeStars, {
        inBrief: (count) => (count === 5 ? t('allStars') : t('andUp', { count })),
      })}
      {pill('label', labels, describeLabel)}
      {pill('keyword', mostUsed, shortened, {
        more: keywords.length > MOST_KEYWORDS ? [askForKeyword] : [],
      })}
      {found && (
        <Stack row style={styles.found}>
          <Stack row gap="xxs">
            <Text color="muted" aria-live="polite">
              {t('found', { count: found.length })}
            </Text>
            <Button small variant="plain" label={t('clear')} onPress={() => setFilter({})} />
          </Stack>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  found: { flexGrow: 1, justifyContent: 'space-between' },
  pill: { maxWidth: '100%' },
});
