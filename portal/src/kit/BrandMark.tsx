import type { JSX } from 'preact';
import { brand } from './brand';
import './BrandMark.css';

export function BrandMark(): JSX.Element | null {
  if (!brand.value) return null;
  const { name, logoUrl } = brand.value;
  return (
    <div class="brand">
      {logoUrl && <img src={logoUrl} alt="" />}
      <span class="ellipsis" dir="auto">
        {name}
      </span>
    </div>
  );
}
