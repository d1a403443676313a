import { LOCK_DELAYS, type LockDelay } from '@glassine/core/accounts/lockPolicy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { Field } from '../../components/form/Field';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Page } from '../../components/screen/Page';
import { useServices } from '../../services/useServices';
import { lockChanged, type LockSettings } from '../../state/accounts/lockSlice';
import { useSessionState } from '../../state/accounts/useSession';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { KeyRiskBanner } from './KeyRiskBanner';
import { GuardChoices } from './unlock/GuardChoices';
import { useAfterPrompt } from './unlock/useAfterPrompt';

const DELAYS = Object.keys(LOCK_DELAYS) as LockDelay[];

export function LockScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const { device } = useServices();
  const { guard } = useSessionState();
  const settings = useAppSelector((state) => state.lock);
  const dispatch = useAppDispatch();
  const afterPrompt = useAfterPrompt();

  function change(changes: Partial<LockSettings>, weakens: boolean): void {
    if (weakens) afterPrompt.mutate(() => dispatch(lockChanged(changes)));
    else dispatch(lockChanged(changes));
  }

  return (
    <Page title={t('lock.title')}>
      {device === 'browser' && (
        <Field label={t('lock.method')}>
          <GuardChoices />
        </Field>
      )}
      <KeyRiskBanner />
      {device === 'phone' && guard === 'trusted' && (
        <Banner tone="warning" icon="lock-open-outline" message={t('lock.noPasscode')} />
      )}
      {guard !== 'trusted' && (
        <Field label={t('lock.away')} hint={t('lock.hint')}>
          <Group>
            <ChoiceRow
              icon="timer-outline"
              label={t('lock.after')}
              options={DELAYS.map((value) => ({ value, label: t(`lock.delays.${value}`) }))}
              value={settings.delay}
              onChange={(delay) =>
                change({ delay }, LOCK_DELAYS[delay] > LOCK_DELAYS[settings.delay])
              }
            />
          </Group>
        </Field>
      )}
      {device === 'phone' && (
        <Group>
          <SwitchRow
            icon="eye-off-outline"
            label={t('lock.hide')}
            hint={Platform.OS === 'android' ? t('lock.hideHint') : undefined}
            value={settings.hideInAppSwitcher}
            onChange={(hideInAppSwitcher) => change({ hideInAppSwitcher }, !hideInAppSwitcher)}
          />
        </Group>
      )}
    </Page>
  );
}
