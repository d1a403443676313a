import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/form/Field';
import type { IconName } from '../../components/Icon';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { RadioRow } from '../../components/rows/RadioRow';
import { Row } from '../../components/rows/Row';
import { Page } from '../../components/screen/Page';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useProfile } from '../../state/accounts/useProfile';
import { useExporter } from '../../state/exporting/useExporter';
import { useAttempt } from '../../state/useAttempt';
import { useRows } from '../../state/workspaces/useRows';
import { ChooseClientSheet } from '../clients/sheets/ChooseClientSheet';
import { OthersWorkspacesNotice, UnsentNotice } from './LeftOutNotices';

const CONTENTS = [
  ['files', 'folder-outline'],
  ['galleries', 'heart-outline'],
  ['signatures', 'create-outline'],
  ['page', 'browsers-outline'],
] as const satisfies [string, IconName][];

export function ExportChoices({ askedId }: { askedId: string | undefined }): ReactNode {
  const { t } = useTranslation('exporting');
  const navigation = useAppNavigation();
  const { ways } = useServices().exportOutlets;
  const { displayName, email } = useProfile();
  const exporter = useExporter();
  const attempt = useAttempt();
  const { data: clients = [], isComplete } = useRows('clients');
  const [way, setWay] = useState(ways[0]);
  const [isPicking, setIsPicking] = useState(false);
  const client = clients.find(({ id }) => id === askedId);
  const choose = (clientId?: string): void => navigation.setParams({ clientId });

  const start = (): Promise<void> =>
    exporter.start({
      way,
      title: client?.name ?? (displayName || email),
      client: client ? { id: client.id, workspaceId: client.workspaceId } : null,
    });

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('start')}
          busy={Boolean(askedId) && !client && !isComplete}
          onPress={() => attempt(start)}
        />
      }
    >
      <Group role="radiogroup" aria-label={t('what')}>
        <RadioRow
          title={t('studio')}
          subtitle={t('studioHint')}
          chosen={!client}
          onPress={() => choose()}
        />
        {clients.length > 0 && (
          <RadioRow
            title={client?.name ?? t('client')}
            subtitle={t('clientHint')}
            chosen={Boolean(client)}
            chevron
            onPress={() => setIsPicking(true)}
          />
        )}
      </Group>
      <UnsentNotice before="export" />
      {!client && <OthersWorkspacesNotice />}
      <Field label={t('holds.title')} hint={t('unlocked')}>
        <Group>
          {CONTENTS.map(([part, icon]) => (
            <Row
              key={part}
              icon={icon}
              title={t(`holds.${part}`)}
              subtitle={t(`holds.${part}Hint`)}
            />
          ))}
        </Group>
      </Field>
      {ways.length > 1 && (
        <Group>
          <ChoiceRow
            label={t('way.label')}
            options={ways.map((value) => ({ value, label: t(`way.${value}`) }))}
            value={way}
            onChange={setWay}
          />
        </Group>
      )}
      {isPicking && (
        <ChooseClientSheet
          clients={clients}
          onChoose={choose}
          onClosed={() => setIsPicking(false)}
        />
      )}
    </Page>
  );
}
