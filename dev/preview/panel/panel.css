.workbench {
  color-scheme: light dark;
  flex: 1;
  display: flex;
  gap: 40px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: light-dark(#e9e4dc, #181614);
  color: light-dark(#2a2520, #efebe5);
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  margin: 10px;
  border: 0;
  border-radius: 42px;
  outline: 11px solid #2a2520;
  outline-offset: -1px;
}

.panel {
  display: grid;
  gap: 10px;
  width: 380px;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel legend {
  padding: 0 0 2px;
  font-weight: 600;
}

.panel button,
.panel input {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#fff, #2b2825);
  color: inherit;
  font: inherit;
}

.panel button {
  cursor: pointer;
}

.panel button[aria-pressed='true'] {
  background: #f5b800;
  color: #2a2520;
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel [role='alert'] {
  color: light-dark(#be2f28, #ff8a80);
}
