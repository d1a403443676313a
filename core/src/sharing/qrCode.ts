import { encode } from 'uqr';

/** The dark squares of a QR code as an SVG path, in a view box that includes the quiet border. */
export function drawQrCode(value: string): { path: string; viewBox: string } {
  const { data } = encode(value, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: squares.join(''), viewBox: `0 0 ${data.length} ${data.length}` };
}
