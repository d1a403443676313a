import { useEffect } from 'preact/hooks';
import { common } from '#words/common';
import { brand } from './brand';

export function useDocumentTitle(title: string): void {
  const sender = brand.value?.name || common.product;
  useEffect(() => {
    document.title = `${title} · ${sender}`;
  }, [title, sender]);
}
