:root {
  color-scheme: light dark;
  --desk: light-dark(#ebe7de, #0c0b0a);
  --panel: light-dark(#faf8f4, #151412);
  --line: light-dark(#d5cfc2, #38352f);
  --accent: light-dark(#14573f, #7ed0a9);
  --font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font: 15px/1.45 var(--font);
}
/* A phone has one system font. React Navigation and react-native-web name different ones. */
h1 {
  font-family: var(--font) !important;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  box-sizing: border-box;
  height: 100%;
  padding: 20px;
  background: var(--desk);
}
.workbench > * {
  height: 100%;
  max-height: 844px;
}
.workbench .phone {
  flex: none;
  width: 390px;
  border: 8px solid #2b2a27;
  border-radius: 36px;
  background: var(--panel);
}
.workbench aside {
  display: flex;
  flex: 0 1 440px;
  flex-direction: column;
  gap: 16px;
}
.workbench aside > * {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--panel);
}
.workbench aside section {
  padding: 16px;
}
.workbench aside iframe {
  flex: 1;
}
.workbench h1 {
  margin: 0;
  font-size: 20px;
}
.workbench a {
  margin-left: 12px;
  color: var(--accent);
}
.workbench dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 16px;
  align-items: baseline;
}
.workbench dd {
  margin: 0;
}
.workbench code {
  font-weight: 600;
  user-select: all;
}
.workbench button,
.device-settings button {
  padding: 8px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: none;
  font: inherit;
  cursor: pointer;
}

.device-settings {
  width: 260px;
  border: 0;
  border-radius: 16px;
}
.device-settings h2 {
  margin-top: 0;
}
.device-settings label {
  display: flex;
  justify-content: space-between;
  margin-bottom: 16px;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: grid;
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--panel);
  box-shadow: 0 8px 24px #0004;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.notification > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

div.map {
  position: absolute;
  z-index: 0;
  inset: 0;
  background: light-dark(#e9ece3, #1d211e);
  font: inherit;
}
.map-marker {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}
@media (prefers-color-scheme: dark) {
  .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) brightness(0.9);
  }
}

/* A multiline TextInput grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
