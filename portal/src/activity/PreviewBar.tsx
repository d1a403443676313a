import { eyeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Icon } from '../kit/Icon';
import { preview as copy } from '#words/activityDialogs';
import { viewingAsClient } from './preview';
import './PreviewBar.css';

export function PreviewBar(): JSX.Element {
  const asClient = viewingAsClient.value;
  return (
    <aside class="preview-bar" aria-label={copy.label}>
      <Icon icon={eyeOutline} />
      <p>
        <strong>{asClient ? copy.asClientLabel : copy.label}</strong>
        <span>{asClient ? copy.recorded : copy.silent}</span>
      </p>
      <label>
        {copy.asClient}
        <input
          type="checkbox"
          role="switch"
          checked={asClient}
          onChange={() => (viewingAsClient.value = !asClient)}
        />
      </label>
    </aside>
  );
}
