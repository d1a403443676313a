import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { RowFrame } from '../../components/rows/RowFrame';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { i18n } from '../../locales/i18n';
import { makeStyles, space, wash } from '../../theme';
import type { Choosable, ResultLine } from './resultLines';
import { ResultRow } from './ResultRow';

/** The search field keeps the focus, and points to the chosen line by this id. */
export const lineId = (place: number): string => `search-result-${place}`;

type Props = ResultLine & {
  place: number;
  isChosen: boolean;
  keywords: string;
  onTake(line: Choosable): void;
};

/** A line's fields are its props, so that one which a key leaves alone is not drawn again. */
export const ResultLineView = memo(function ResultLineView(line: Props): ReactNode {
  const styles = useStyles();
  if (line.type === 'heading') {
    return (
      <Stack row gap="sm" style={[styles.heading, line.place > 0 && styles.later]}>
        <Text role="heading" aria-level={2} variant="headline">
          {i18n.t(`search:kinds.${line.kind}`)}
        </Text>
        <Text variant="detail" color="faint">
          {i18n.t('search:count', { count: line.total })}
        </Text>
      </Stack>
    );
  }
  const take = (): void => line.onTake(line);
  return (
    <GroupCell index={line.index} count={line.count}>
      <View id={lineId(line.place)} style={line.isChosen && styles.chosen}>
        {line.type === 'result' ? (
          <ResultRow found={line.found} keywords={line.keywords} onPress={take} />
        ) : (
          <RowFrame onPress={take}>
            <Text color="accent">{i18n.t('search:more', { count: line.folded })}</Text>
          </RowFrame>
        )}
      </View>
    </GroupCell>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  heading: { alignItems: 'baseline', paddingLeft: space.xxs, paddingBottom: space.sm },
  later: { paddingTop: space.lg },
  chosen: { backgroundColor: wash(colors.accent) },
}));
