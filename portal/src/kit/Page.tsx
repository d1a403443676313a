import type { ComponentChildren, JSX } from 'preact';
import { common } from '#words/common';
import { brand } from './brand';
import { BrandMark } from './BrandMark';
import mark from './mark.svg';
import './Page.css';
import { PageFooter } from './PageFooter';
import { useDocumentTitle } from './useDocumentTitle';

interface Props {
  /** Names the browser's tab. The page draws its own heading. */
  title: string;
  width?: 'narrow' | 'medium' | 'wide' | 'full' | 'bleed';
  children: ComponentChildren;
}

/** The frame of every page without a theme: the sender's brand, the content and the footer. */
export function Page({ title, width = 'medium', children }: Props): JSX.Element {
  useDocumentTitle(title);
  return (
    <div class="page">
      <header class="page-header">
        {brand.value ? (
          <BrandMark />
        ) : (
          <div class="page-product">
            <img src={mark} alt="" width={28} height={28} />
            {common.product}
          </div>
        )}
      </header>
      <main class={`page-main page-${width} stack`}>{children}</main>
      <PageFooter />
    </div>
  );
}
