import type { Brand } from '@glassine/core/brand/brand';
import {
  MARK_OPACITY,
  MARK_SIZE,
  MAX_MARK_LENGTH,
  STANDARD_WATERMARK,
  tidyWatermark,
  toWatermark,
  type WatermarkSettings,
} from '@glassine/core/watermarks/watermark';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Divider, Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Segments } from '../../components/controls/Segments';
import { Banner } from '../../components/feedback/Banner';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { FieldNote } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { useUnsavedWork } from '../../navigation/unsavedWork';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../state/accounts/useProfile';
import { useBrand } from '../../state/brand/useBrand';
import { useSaveWatermark, useWatermark } from '../../state/watermarks/useWatermark';
import { PositionRow, SliderRow } from './MarkControls';
import { MarkedSamples } from './MarkedSamples';

const KINDS = ['text', 'logo'] as const;
const REMEDY = { needsPro: 'Plan', needsLogo: 'Brand' } as const;

function LogoNotice({ lack }: { lack: keyof typeof REMEDY }): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'watermark' });
  const navigation = useAppNavigation();
  return (
    <Banner
      icon="ribbon-outline"
      title={t(`${lack}.title`)}
      message={t(`${lack}.message`)}
      action={{ label: t(`${lack}.action`), onPress: () => navigation.navigate(REMEDY[lack]) }}
    />
  );
}

function WatermarkForm({ saved, brand }: { saved: WatermarkSettings; brand: Brand }): ReactNode {
  const { t } = useTranslation(['brand', 'common']);
  const { plan } = useProfile();
  const saving = useSubmit(useSaveWatermark(), {
    resetOnSuccess: true,
    onSuccess: () => toast.success(t('watermark.saved')),
    onError: toast.error,
  });
  const [changes, setChanges] = useState<Partial<WatermarkSettings>>({});
  const set = (change: typeof changes): void => setChanges((before) => ({ ...before, ...change }));
  const chosen = useMemo(() => tidyWatermark({ ...saved, ...changes }), [saved, changes]);
  const mark = useMemo(() => toWatermark(chosen, brand.logo), [chosen, brand.logo]);
  const isDirty = !shallowEqual(chosen, saved);
  useUnsavedWork(isDirty);
  // A logo that was chosen on Pro is still drawn after it lapses.
  const mayUseLogo = plan === 'pro' || saved.kind === 'logo';
  const lack = chosen.kind === 'logo' && (mayUseLogo ? !brand.logo && 'needsLogo' : 'needsPro');

  return (
    <Page
      title={t('watermark.title')}
      footer={
        <Button
          label={t('common:save')}
          busy={saving.isPending}
          disabled={!isDirty || Boolean(lack)}
          onPress={() => void saving.submit(chosen)}
        />
      }
    >
      <MarkedSamples mark={mark} />
      <Stack>
        <Segments
          label={t('watermark.title')}
          options={KINDS.map((value) => ({ value, label: t(`watermark.kind.${value}`) }))}
          value={chosen.kind}
          onChange={(kind) => set({ kind })}
        />
        {lack && <LogoNotice lack={lack} />}
        {chosen.kind === 'text' && (
          <TextField
            label={t('watermark.words')}
            placeholder={STANDARD_WATERMARK.text}
            maxLength={MAX_MARK_LENGTH}
            value={changes.text ?? saved.text}
            onChangeText={(text) => set({ text })}
          />
        )}
      </Stack>
      <Stack gap="sm">
        <Group>
          <SwitchRow
            label={t('watermark.tiled')}
            value={chosen.isTiled}
            onChange={(isTiled) => set({ isTiled })}
          />
          <Divider />
          <SliderRow
            label={t('watermark.size')}
            value={chosen.size}
            range={MARK_SIZE}
            onChange={(size) => set({ size })}
          />
          <Divider />
          <SliderRow
            label={t('watermark.opacity')}
            value={chosen.opacity}
            range={MARK_OPACITY}
            onChange={(opacity) => set({ opacity })}
          />
          {!chosen.isTiled && (
            <>
              <Divider />
              <PositionRow value={chosen} onChange={set} />
            </>
          )}
        </Group>
        <FieldNote hint={t('watermark.hint')} />
      </Stack>
    </Page>
  );
}

export function WatermarkScreen(): ReactNode {
  const { t } = useTranslation('brand');
  const [saved, brand] = [useWatermark(), useBrand()];
  if (saved.data && brand.data) return <WatermarkForm saved={saved.data} brand={brand.data} />;
  return (
    <Page title={t('watermark.title')}>
      <Pending query={saved.data ? brand : saved} />
    </Page>
  );
}
