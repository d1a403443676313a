/** The app's colours and shapes, in the system's own typefaces. */
export const STYLE = `:root {
  color-scheme: light dark;
  --page: #f4f1ec; --card: #fff; --text: #201d1a; --muted: #57524b; --faint: #6f685f;
  --accent: #1d4e89; --heart: #c42853; --success: #1b7046; --warning: #8f5400;
  --line: rgb(32 29 26 / 0.09); --wash: rgb(29 78 137 / 0.1);
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d0d0f; --card: #1b1b1f; --text: #eceae6; --muted: #b9b4ac; --faint: #948f87;
    --accent: #8dbbf0; --heart: #ff7396; --success: #5ccb8f; --warning: #f0b04a;
    --line: rgb(255 255 255 / 0.1); --wash: rgb(141 187 240 / 0.12);
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  max-width: 1200px; margin: auto; padding: 12px clamp(16px, 4vw, 40px) 64px;
  background: var(--page); color: var(--text);
  font: 15px/1.45 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere;
}
a { color: inherit; text-decoration: none; }
a:focus-visible, summary:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
img { display: block; }
h1, h2 { font-family: 'Iowan Old Style', Palatino, Georgia, serif; font-weight: 400; line-height: 1.1; }
h1 { font-size: clamp(36px, 6vw, 64px); letter-spacing: -0.02em; }
h2 { margin-top: 56px; font-size: 32px; }
h3 { margin: 32px 0 12px; font-size: 20px; letter-spacing: -0.01em; }
h2 + :not(h3, section) { margin-top: 16px; }
b { display: block; font-weight: 600; }
small { display: block; color: var(--faint); font-size: 13px; }
header { display: grid; gap: 12px; margin: clamp(20px, 5vw, 48px) 0 28px; }
header p { max-width: 40em; color: var(--muted); font-size: 17px; }
footer { margin-top: 64px; color: var(--faint); font-size: 13px; text-align: center; }
.links { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; color: var(--faint); }
.links a { display: inline-flex; align-items: center; min-height: 44px; color: var(--accent); font-weight: 500; }
.buttons { gap: 8px; }
.buttons a { padding: 0 18px; border-radius: 22px; background: var(--card); }
.buttons a:hover, .rows > a[href]:hover, summary:hover { background: var(--wash); }
.words { white-space: pre-wrap; }
.hero { width: 100%; height: clamp(220px, 40vw, 460px); margin-top: 8px; border-radius: 24px; object-fit: cover; }

.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 250px), 1fr)); gap: 16px; }
.cards.small { grid-template-columns: repeat(auto-fill, minmax(clamp(136px, 18vw, 200px), 1fr)); }
.cards.wide { grid-template-columns: repeat(auto-fill, minmax(min(100%, 440px), 1fr)); }
.cards > * { overflow: hidden; border-radius: 24px; background: var(--card); }
.cards > a > div { padding: 12px 16px 14px; }
.cards .picture { aspect-ratio: 3 / 2; }
.cards + .tiles { margin-top: 24px; }
.picture { width: 100%; object-fit: cover; background: var(--wash); }
span.picture { display: grid; place-items: center; color: var(--accent); font-size: 13px; font-weight: 600; }
a[href]:hover > .picture { opacity: 0.88; }

.tiles { display: flex; flex-wrap: wrap; grid-template-columns: repeat(auto-fill, minmax(96px, 1fr)); gap: 14px 8px; }
.tiles::after { content: ''; flex: 1000; }
.tiles > a { flex: calc(var(--ratio) * 10) 1 calc(var(--ratio) * 180px); }
.tiles .picture { aspect-ratio: var(--ratio); margin-bottom: 4px; border-radius: 10px; }
.tiles.small { display: grid; }
.tiles.small .picture { aspect-ratio: 1; }
@media (max-width: 700px) {
  .tiles { display: grid; }
  .tiles .picture { aspect-ratio: 1; }
}
.heart { color: var(--heart); white-space: nowrap; }

.rows { overflow: hidden; border-radius: 24px; background: var(--card); }
.rows > * + * { border-top: 1px solid var(--line); }
.row { display: flex; align-items: center; gap: 16px; min-height: 56px; padding: 12px 18px; }
.row > div { flex: 1; }
.row.top { align-items: start; padding-block: 16px; }
.row.top > div { display: grid; gap: 8px; }
.row.top > a { flex: none; width: clamp(72px, 12vw, 132px); }
.row.top .picture { aspect-ratio: 1; border-radius: 10px; }
.row .links { gap: 0 20px; margin-block: -10px; }
summary { cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary::after { content: '›'; color: var(--faint); font-size: 22px; }
[open] > summary::after { rotate: 90deg; }
details > :not(summary) { margin: 4px 18px 16px; }
.pill { flex: none; padding: 3px 10px; border-radius: 12px; color: var(--muted); font-size: 12px; font-weight: 600;
  background: color-mix(in srgb, currentColor 12%, transparent); }
.pill::first-letter { text-transform: uppercase; }
.success { color: var(--success); }
.warning { color: var(--warning); }
`;
