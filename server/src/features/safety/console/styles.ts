export const STYLESHEET_PATH = '/console/styles.css';

/** Extends `pageStyles`, which declares the colors for both themes. */
export const consoleStyles = `
body { max-width: 1080px; }
header { padding-bottom: 16px; border-bottom: 1px solid var(--border); }
header form { margin-left: auto; }
header button { min-height: 44px; padding: 8px 16px; font-size: 14px; }
nav { display: flex; flex-wrap: wrap; gap: 4px; }
nav a { padding: 10px 16px; border-radius: 999px; color: var(--textMuted); font-weight: 600; text-decoration: none; }
nav a:hover { background: var(--surfaceMuted); }
nav a[aria-current='true'] { background: var(--accentTint); color: var(--accent); }
button:hover, .button:hover { filter: brightness(0.95); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.columns { display: grid; grid-template-columns: minmax(0, 1fr) 340px; gap: 0 24px; align-items: start; }
.card, .list { margin: 0 0 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.card { padding: 20px; }
.card > :first-child, .card > form:first-child label:first-of-type { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.card h2 { margin-bottom: 4px; }
.card p, .list p { margin: 4px 0; }
.card button { width: 100%; }
.card label { margin: 12px 0; font-size: 14px; }
.card input, .card textarea { font-size: 16px; resize: vertical; }
.card p + form { margin-top: 12px; }
.empty { padding: 48px 20px; text-align: center; }
.muted { font-size: 14px; font-weight: 400; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--accentTint); color: var(--accent); }
.inline { display: flex; align-items: end; gap: 8px; margin-bottom: 16px; }
.inline label { flex: 1; margin: 0; }

.list { padding: 0; list-style: none; overflow: hidden; }
.list li { position: relative; padding: 12px 20px; }
.list li + li { border-top: 1px solid var(--border); }
.list li:has(.row-link):hover { background: var(--background); }
.row { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: center; gap: 4px 16px; }
.row-link { min-width: 0; color: inherit; font-weight: 600; text-decoration: none; }
.row-link::after { content: ''; position: absolute; inset: 0; }
.choice { display: flex; align-items: center; gap: 16px; margin: 0; }
.choice input { flex: none; width: 20px; margin: 0; accent-color: var(--accent); }

.badge { display: inline-block; margin: 2px 0; padding: 2px 10px; border-radius: 999px; font-size: 12px; font-weight: 600; }
.neutral { background: var(--surfaceMuted); }
.warning { background: var(--warningTint); color: var(--warning); }
.verbatim { white-space: pre-wrap; }
blockquote { margin: 12px 0; padding: 12px 16px; border-radius: 12px; background: var(--surfaceMuted); }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(180px, 1fr)); gap: 12px; }
.photos figure { margin: 0; }
.photos img { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; object-fit: cover; }

@media (max-width: 800px) {
  nav { order: 1; width: 100%; }
  nav a { padding: 12px; font-size: 14px; }
  .columns { grid-template-columns: minmax(0, 1fr); }
}
`;
