import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Billing } from '../../services/types/plan';
import { useServices } from '../../services/useServices';
import { usePurchase } from '../../state/plan/usePurchase';
import { PriceOptions } from './PriceOptions';

export function Paywall({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const { haptic } = useServices();
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const [chosenId, setChosenId] = useState<string>();
  const chosen = products.data?.find(({ id }) => id === chosenId) ?? products.data?.[0];
  const { start, underWay, notice } = usePurchase(billing, () => {
    haptic('success');
    toast.success(t('welcome'));
  });

  return (
    <Stack>
      {chosen || products.isPending ? (
        <PriceOptions products={products.data} chosen={chosen} onChoose={setChosenId} />
      ) : (
        <Banner
          tone="warning"
          message={t('noPrices')}
          action={{ label: t('common:tryAgain'), onPress: products.refetch }}
        />
      )}
      {notice && <Banner tone={notice.isFailure ? 'danger' : 'accent'} message={notice.message} />}
      {chosen && (
        <>
          <Button
            label={t('subscribe')}
            busy={underWay === 'buy'}
            disabled={underWay === 'restore'}
            onPress={() => start({ kind: 'buy', productId: chosen.id })}
          />
          <Text variant="detail" color="faint" align="center">
            {t('renewal', {
              price: chosen.price,
              per: t(`per.${chosen.period}`),
              store: t(`stores.${billing.store}`),
            })}
          </Text>
        </>
      )}
      <Button
        small
        variant="plain"
        label={t('restore')}
        busy={underWay === 'restore'}
        disabled={underWay === 'buy'}
        onPress={() => start({ kind: 'restore' })}
      />
    </Stack>
  );
}
