import { lockClosed } from 'ionicons/icons';
import type { JSX } from 'preact';
import { common } from '#words/common';
import { brand, brandLinks } from './brand';
import { Icon } from './Icon';
import './Page.css';

export function PageFooter(): JSX.Element {
  return (
    <footer class="page-footer detail">
      {brandLinks.value}
      <Icon icon={lockClosed} size={12} /> {common.encrypted}
      {!brand.value && ` · ${common.deliveredWith}`}
    </footer>
  );
}
