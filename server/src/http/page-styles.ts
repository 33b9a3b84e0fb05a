import { darkColors, lightColors, type Colors } from '@quadlet/core/palette';

function declareVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const pageStyles = `
:root { color-scheme: light dark; ${declareVariables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(darkColors)} } }
* { box-sizing: border-box; }
body { max-width: 600px; margin: auto; padding: 24px 20px 64px; overflow-wrap: break-word;
  background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; margin-bottom: 32px; }
header > strong { color: var(--accent); font-size: 20px; }
h1 { font-size: 28px; line-height: 1.2; }
h2 { margin-top: 32px; font-size: 20px; }
a { color: var(--accent); }
label { display: block; margin: 16px 0; font-weight: 600; }
input, select, textarea { display: block; width: 100%; min-height: 48px; margin-top: 4px; padding: 12px;
  border: 1px solid var(--borderStrong); border-radius: 12px; background: var(--surface);
  color: inherit; font: inherit; font-weight: 400; }
button, .button { display: inline-block; min-height: 48px; padding: 12px 20px; border: 0; border-radius: 12px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer; }
.secondary { background: var(--surfaceMuted); color: var(--text); }
.danger { background: var(--dangerTint); color: var(--danger); }
.error { padding: 12px 16px; border-radius: 12px; background: var(--dangerTint); color: var(--danger); }
.muted { color: var(--textMuted); }
`;
