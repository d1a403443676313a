import { CENTRE } from '@glassine/core/galleries/cover';
import { galleryNote } from '@glassine/core/galleries/gallery';
import type { Presets } from '@glassine/core/presets/presets';
import { audienceOf, AUDIENCES, RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { YEAR_DAYS } from '@glassine/core/sharing/expiry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Field, FieldNote } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { i18n } from '../../locales/i18n';
import { useUnsavedWork } from '../../navigation/unsavedWork';
import { useLibrary } from '../../state/library/useLibrary';
import { useChangePresets, useOwnStudio, usePresets } from '../../state/presets/usePresets';
import { BrandSwitch } from '../galleries/design/BrandSwitch';
import { LookPickers } from '../galleries/design/LookPickers';
import { RightsFields } from '../sharing/form/RightsFields';

const LIFETIMES = [30, 90, 180, YEAR_DAYS, 2 * YEAR_DAYS, null];

function nameLifetime(days: number | null): string {
  const t = i18n.getFixedT(null, 'messages', 'defaults');
  if (days === null) return t('never');
  return days < YEAR_DAYS ? t('days', { count: days }) : t('years', { count: days / YEAR_DAYS });
}

type Changes = { [Part in 'gallery' | 'link']?: Partial<Presets[Part]> };

/** Only what was changed here is laid over, so that saving undoes nothing of another device's. */
const changed = (presets: Presets, { gallery, link }: Changes): Presets => ({
  ...presets,
  gallery: { ...presets.gallery, ...gallery },
  link: { ...presets.link, ...link },
});

function LinkDefaults({
  link: { rights, lifetimeDays },
  onChange,
}: {
  link: Presets['link'];
  onChange(change: Changes['link']): void;
}): ReactNode {
  const { t } = useTranslation(['messages', 'audiences']);
  return (
    <Stack gap="lg">
      <Field label={t('defaults.lifetime')}>
        <Chips
          label={t('defaults.lifetime')}
          options={LIFETIMES.map((value) => ({ value, label: nameLifetime(value) }))}
          value={lifetimeDays}
          onChange={(days) => onChange({ lifetimeDays: days })}
        />
      </Field>
      <Field label={t('defaults.audience')}>
        <Chips
          label={t('defaults.audience')}
          options={AUDIENCES.map((value) => ({ value, label: t(`audiences:name.${value}`) }))}
          value={audienceOf(rights)}
          onChange={(audience) => onChange({ rights: RIGHTS_OF[audience] })}
        />
      </Field>
      <RightsFields rights={rights} sections={[]} onChange={(next) => onChange({ rights: next })} />
    </Stack>
  );
}

function DefaultsForm({ saved }: { saved: Presets }): ReactNode {
  const { t } = useTranslation(['messages', 'galleries', 'common']);
  const changePresets = useChangePresets(useOwnStudio());
  const [sample] = useLibrary().recentPhotos();
  const [design, setDesign] = useState<Changes['gallery']>();
  const [terms, setTerms] = useState<Changes['link']>();
  const chosen = changed(saved, { gallery: design, link: terms });
  const note = galleryNote.safeParse(chosen.gallery.note);
  const isDirty = JSON.stringify(chosen) !== JSON.stringify(saved);
  useUnsavedWork(isDirty);
  const restyle = (change: Changes['gallery']): void => setDesign({ ...design, ...change });

  const saving = useSubmit(
    async () => {
      const gallery = { ...design, ...(design?.note && { note: note.data }) };
      await changePresets((latest) => changed(latest, { gallery, link: terms }));
      setDesign((now) => (now === design ? undefined : now));
      setTerms((now) => (now === terms ? undefined : now));
      toast.success(t('defaults.saved'));
    },
    { resetOnSuccess: true, onError: toast.error },
  );

  return (
    <Page
      title={t('defaults.title')}
      footer={
        <Button
          label={t('common:save')}
          busy={saving.isPending}
          disabled={!isDirty || !note.success}
          onPress={saving.submit}
        />
      }
    >
      <FieldNote hint={t('defaults.hint')} />
      <Section title={t('defaults.design')}>
        <Stack gap="lg">
          <LookPickers
            gallery={{ ...chosen.gallery, focalPoint: CENTRE }}
            cover={sample}
            onChange={restyle}
          />
          <TextField
            multiline
            label={t('galleries:design.note')}
            hint={t('galleries:design.noteMessage')}
            error={note.error?.issues[0]?.message}
            value={chosen.gallery.note}
            onChangeText={(text) => restyle({ note: text })}
          />
          <Group>
            <BrandSwitch
              isOwner
              value={chosen.gallery.showBrand}
              onChange={(showBrand) => restyle({ showBrand })}
            />
          </Group>
        </Stack>
      </Section>
      <Section title={t('defaults.links')}>
        <LinkDefaults link={chosen.link} onChange={(change) => setTerms({ ...terms, ...change })} />
      </Section>
    </Page>
  );
}

export function GalleryDefaultsScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const query = usePresets(useOwnStudio());
  if (query.data) return <DefaultsForm saved={query.data} />;
  return (
    <Page title={t('defaults.title')}>
      <Pending query={query} />
    </Page>
  );
}
