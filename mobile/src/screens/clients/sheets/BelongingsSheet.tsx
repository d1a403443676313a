import { wholeStudio } from '@glassine/core/clients/belongings';
import { refile } from '@glassine/core/clients/editClients';
import { candidatesFor, type Candidate } from '@glassine/core/clients/suggestions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { CheckboxFace } from '../../../components/controls/Checkbox';
import { toast } from '../../../components/feedback/toast';
import { useSubmit } from '../../../components/form/useSubmit';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/rows/Row';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { formatDate, joinFacts } from '../../../locales/format';
import { clientIndexOf } from '../../../state/clients/useClientIndex';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import type { ClientSheetProps } from '../page/shownClient';
import { FindList } from './FindList';

/** More than this need a tall sheet and a way to search. */
const FEW = 8;

const ICONS: Record<Candidate['kind'], IconName> = {
  folders: 'folder-outline',
  galleries: 'images-outline',
  links: 'link-outline',
  requests: 'download-outline',
  signatures: 'create-outline',
};

type Props = ClientSheetProps & { onlySuggested?: boolean };

/** Ticks what is a client's, among all that their workspace has. */
export function BelongingsSheet({ open, client, onClosed, onlySuggested }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const hub = useWorkspaceHub();
  const closing = useClosing(onClosed);
  // Taken once, so that no row moves under a finger.
  const [candidates] = useState(() => {
    const all = candidatesFor(client, wholeStudio(hub), clientIndexOf(hub));
    return onlySuggested ? all.filter(({ isSuggested }) => isSuggested) : all;
  });
  const [choices, choose] = useState<Record<string, boolean>>(() =>
    Object.fromEntries(onlySuggested ? candidates.map(({ id }) => [id, true]) : []),
  );
  const chosenAs = (ticked: boolean): string[] =>
    Object.keys(choices).filter((id) => choices[id] === ticked);
  const saving = useSubmit(() => refile(open, client.id, chosenAs(true), chosenAs(false)), {
    onSuccess: closing.onClose,
    onError: toast.error,
  });

  function renderRow(candidate: Candidate): ReactNode {
    const { id, kind, name, detail, createdAt, owner, isFiled, isSuggested } = candidate;
    const isTicked = choices[id] ?? isFiled;
    return (
      <Row
        key={id}
        role="checkbox"
        aria-checked={isTicked}
        icon={ICONS[kind]}
        title={name}
        subtitle={joinFacts(
          t(`choose.kinds.${kind}`),
          detail,
          formatDate(createdAt),
          isSuggested && !onlySuggested && t('choose.suggested'),
          owner && !isFiled && t('choose.belongsTo', { name: owner.name }),
        )}
        trailing={<CheckboxFace value={isTicked} />}
        onPress={() => choose({ ...choices, [id]: !isTicked })}
      />
    );
  }

  const isShort = candidates.length > 0 && candidates.length <= FEW;
  return (
    <Sheet
      {...closing}
      fill={!isShort}
      title={t('make.existing')}
      subtitle={client.name}
      footer={
        <Button
          label={t('common:save')}
          busy={saving.isPending}
          onPress={() => void saving.submit()}
        />
      }
    >
      {isShort ? (
        <Group>{candidates.map(renderRow)}</Group>
      ) : (
        <FindList rows={candidates} emptyTitle={t('choose.nothing')}>
          {renderRow}
        </FindList>
      )}
    </Sheet>
  );
}

export function SuggestedSheet(props: ClientSheetProps): ReactNode {
  return <BelongingsSheet {...props} onlySuggested />;
}
