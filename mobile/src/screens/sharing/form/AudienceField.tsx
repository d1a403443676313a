import { fileIdsOf } from '@glassine/core/galleries/arrangement';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { isFile } from '@glassine/core/library/item';
import {
  audienceOf,
  AUDIENCES,
  forAudience,
  hasWholeFiles,
  SHOWN_WHOLE,
  type Audience,
  type LinkRights,
} from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { IconTile } from '../../../components/content/IconTile';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useArrangement } from '../../../state/galleries/useGalleries';
import { useLibrary } from '../../../state/library/useLibrary';
import { space, useHasLargeText } from '../../../theme';
import { Option } from '../../galleries/design/Option';
import { AUDIENCE_ICONS, describeSight } from '../describeRights';
import { NameField, RightsFields } from './RightsFields';
import type { LinkFormControl } from './useLinkForm';

const PAIRS = [AUDIENCES.slice(0, 2), AUDIENCES.slice(2)];
const SINGLES = AUDIENCES.map((audience) => [audience]);

interface Props {
  control: LinkFormControl;
  open: OpenWorkspace;
  gallery: Gallery;
}

/** Four plain choices, with the link's name and each of its rights one tap further in. */
export function AudienceField({ control, open, gallery }: Props): ReactNode {
  const { t } = useTranslation(['audiences', 'common']);
  const [showsDetails, showDetails] = useState(false);
  const { value: rights, onChange } = useController({ control, name: 'rights' }).field;
  const name = useWatch({ control, name: 'name' });
  const lines = useHasLargeText() ? SINGLES : PAIRS;
  const chosen = audienceOf(rights);
  const library = useLibrary(open.workspace.id);
  const { data: arrangement } = useArrangement(open, gallery.id);
  const wholeFiles = useMemo(
    () =>
      (arrangement ? fileIdsOf(arrangement) : [])
        .map((id) => library.get(id))
        .filter((item) => isFile(item) && SHOWN_WHOLE.test(item.mimeType)).length,
    [arrangement, library],
  );
  const leavesOut = wholeFiles > 0 && !hasWholeFiles(rights);
  const close = (): void => showDetails(false);

  // Looking at another choice and coming back must not undo what was set, such as a section left out.
  const earlier = useRef(new Map<Audience, LinkRights>());
  function choose(audience: Audience): void {
    earlier.current.set(chosen, rights);
    onChange(earlier.current.get(audience) ?? forAudience(rights, audience));
  }

  return (
    <Field label={t('question')} hint={leavesOut ? t('sees.leftOut', { count: wholeFiles }) : ''}>
      <Stack gap="xxs" role="radiogroup" aria-label={t('question')} style={styles.choices}>
        {lines.map((line) => (
          <Stack key={line[0]} row gap="xxs" style={styles.line}>
            {line.map((audience) => (
              <Option key={audience} chosen={audience === chosen} onChoose={() => choose(audience)}>
                <Stack gap="xs" style={styles.choice}>
                  <Stack row wrap gap="sm">
                    <Icon
                      name={AUDIENCE_ICONS[audience]}
                      color={audience === chosen ? 'accent' : 'muted'}
                    />
                    <Text variant="rowTitle">{t(`name.${audience}`)}</Text>
                  </Stack>
                  <Text variant="detail" color="faint">
                    {t(`gist.${audience}`)}
                  </Text>
                </Stack>
              </Option>
            ))}
          </Stack>
        ))}
      </Stack>
      <Group>
        <SettingRow
          icon="options-outline"
          label={t('details')}
          hint={joinFacts(name.trim(), t('sees.summary', { what: describeSight(rights) }))}
          onPress={() => showDetails(true)}
        />
      </Group>
      <Sheet
        visible={showsDetails}
        title={t('details')}
        subtitle={joinFacts(t(`name.${chosen}`), gallery.title)}
        leading={<IconTile icon={AUDIENCE_ICONS[chosen]} />}
        footer={<Button label={t('common:done')} onPress={close} />}
        onClose={close}
      >
        <NameField control={control} placeholder={t(`linkName.example.${chosen}`)} />
        <RightsFields rights={rights} sections={arrangement?.sections ?? []} onChange={onChange} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  // An option's ring lies outside its face, which lines up with the cards below.
  choices: { marginHorizontal: -space.xs },
  line: { alignItems: 'stretch' },
  choice: { flexGrow: 1, padding: space.md },
});
