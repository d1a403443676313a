import type { JSX } from 'preact';
import { brand } from './brand';
import './BrandMark.css';

export function BrandMark(): JSX.Element | null {
  if (!brand.value) return null;
  const { name, logo } = brand.value;
  return (
    <div class="brand">
      {logo && <img src={logo.url} alt="" data-tone={logo.tone} />}
      <span class="wrapping" dir="auto">
        {name}
      </span>
    </div>
  );
}
