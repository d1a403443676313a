import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import type { KeyRisk } from '../../services/types/accounts';
import { useServices } from '../../services/useServices';
import { lockChanged } from '../../state/accounts/lockSlice';
import { useSessionState } from '../../state/accounts/useSession';
import { useAppDispatch, useAppSelector } from '../../state/store';

/**
 * Asks the browser to keep the key, and says so if it will not. Settings always does. Home speaks
 * up once, and only where the key would go in the ordinary course of things.
 */
export function KeyRiskBanner({ onHome = false }: { onHome?: boolean }): ReactNode {
  const { t } = useTranslation('accounts', { keyPrefix: 'keyRisk' });
  const { askToKeepKey } = useServices();
  const holdsKey = useSessionState().guard !== 'phrase';
  const seen = useAppSelector((state) => state.lock.keyRiskSeen);
  const dispatch = useAppDispatch();
  const [risk, setRisk] = useState<KeyRisk | null>(null);
  useEffect(() => {
    if (holdsKey) void askToKeepKey?.().then(setRisk);
  }, [askToKeepKey, holdsKey]);

  if (!risk || !holdsKey || (onHome && (seen || risk.erasedWhen !== 'unused'))) return null;
  const { erasedWhen, install } = risk;
  const hasButton = typeof install === 'function';
  const remedy = t(hasButton ? 'installing' : (install ?? 'keepKit'));
  const [action, otherAction] = [
    hasButton && {
      label: t('install'),
      onPress: () => void install().then(askToKeepKey).then(setRisk, toast.error),
    },
    onHome && {
      label: t('seen'),
      onPress: () => void dispatch(lockChanged({ keyRiskSeen: true })),
    },
  ].filter((one) => one !== false);
  return (
    <Banner
      icon="key-outline"
      title={t('title')}
      message={`${t(erasedWhen)} ${remedy}`}
      action={action}
      otherAction={otherAction}
    />
  );
}
