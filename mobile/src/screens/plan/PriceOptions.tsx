import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Product } from '../../services/types/plan';
import { makeStyles, radius, space } from '../../theme';

interface Props {
  /** Undefined while the store is being asked. */
  products: Product[] | undefined;
  chosen: Product | undefined;
  onChoose(productId: string): void;
}

export function PriceOptions({ products, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  if (!products) return <Skeleton style={styles.loading} />;
  return (
    <Stack row wrap role="radiogroup" aria-label={t('billing')}>
      {products.map(({ id, period, price }) => {
        const isChosen = id === chosen?.id;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isChosen}
            haptic="selection"
            onPress={() => onChoose(id)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Stack row style={styles.heading}>
              <Text variant="rowTitle">{t(`periods.${period}`)}</Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                color={isChosen ? 'accent' : 'faint'}
              />
            </Stack>
            <Text variant="section">
              {price}{' '}
              <Text variant="detail" color="faint">
                {t(`per.${period}`)}
              </Text>
            </Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  loading: { height: 84, borderRadius: radius.card },
  option: {
    flexGrow: 1,
    minWidth: '45%',
    gap: space.xs,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: space.xxs,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
  heading: { justifyContent: 'space-between' },
}));
