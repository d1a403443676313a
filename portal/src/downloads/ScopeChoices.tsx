import { downloads as text } from '#words/downloads';
import { items } from '#words/items';
import { checkmarkCircleOutline, chevronExpandOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Choice } from '../kit/Choice';
import '../kit/Field.css';
import { Icon } from '../kit/Icon';
import type { Scope } from './scopes';
import type { PlacedFile } from './sharedFiles';

interface Props {
  scopes: Scope[];
  chosen: Scope;
  /** Undefined while they are being gathered. */
  files: PlacedFile[] | undefined;
  onChoose: (scopeId: string) => void;
  /** Left out where there are no tiles to pick among. */
  onPick?: () => void;
}

export function ScopeChoices({ scopes, chosen, files, onChoose, onPick }: Props): JSX.Element {
  const sections = scopes.filter(({ isSection }) => isSection);
  // However many sections there are, they take one place among the choices.
  const section = chosen.isSection ? chosen : sections[0];
  const shown = scopes.filter((scope) => !scope.isSection || scope === section);
  const hasPicked = scopes.some(({ id }) => id === 'picked');
  return (
    <div
      class="download-choices download-pairs download-scope"
      role="group"
      aria-label={text.scope}
    >
      {shown.map((scope) => (
        <Choice
          key={scope.isSection ?? scope.id}
          name="scope"
          checked={scope === chosen}
          onChange={() => onChoose(scope.id)}
          detail={files && items.files(files.filter(scope.holds).length)}
        >
          {scope.isSection ? text.scopes.section : scope.label}
        </Choice>
      ))}
      {chosen.isSection && (
        <div class="download-section">
          <select
            class="field-control"
            aria-label={text.whichSection}
            value={chosen.id}
            onChange={({ currentTarget }) => onChoose(currentTarget.value)}
          >
            {sections.map(({ id, label }) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
          </select>
          <Icon icon={chevronExpandOutline} size={18} />
        </div>
      )}
      {onPick && (
        <button type="button" class="choice download-pick" onClick={onPick}>
          <Icon icon={checkmarkCircleOutline} size={24} />
          {hasPicked ? text.picking.change : text.picking.start}
        </button>
      )}
    </div>
  );
}
