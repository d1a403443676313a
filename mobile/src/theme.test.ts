import { themes, type ColorName } from './theme';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: number[], b: number[]) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones: ColorName[] = ['accent', 'heart', 'success', 'warning', 'danger', 'muted'];

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test.each<ColorName>(['text', 'faint', ...tones])('%s reaches 4.5:1 on every ground', (name) => {
    for (const ground of [colors.page, colors.card, colors.sheet]) {
      expect(contrast(channels(colors[name]), channels(ground))).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(tones)('a %s pill on a card reaches 4.5:1', (name) => {
    const ink = channels(colors[name]);
    const washed = channels(colors.card).map((c, at) => c * 0.88 + ink[at] * 0.12);
    expect(contrast(ink, washed)).toBeGreaterThanOrEqual(4.5);
  });
});
