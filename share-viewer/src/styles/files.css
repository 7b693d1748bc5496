.contents {
  display: grid;
  flex: 1;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 12px;
}
.heading {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-top: 4px;
}
.heading h1 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.listing {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.actions {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding-block: 10px max(16px, env(safe-area-inset-bottom));
  background: var(--color-background);
}
.lock-note {
  font-size: 0.8125rem;
  text-align: center;
}
.lock-note > .icon {
  width: 0.92em;
  height: 0.92em;
  margin-inline-end: 5px;
  vertical-align: -1px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 3px;
  overflow: hidden;
  border-radius: 20px;
}
.tile {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  overflow: hidden;
  background: var(--color-surface-muted);
  outline-offset: -4px;
}
.tile > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tile-name {
  padding: 8px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.play-badge {
  position: absolute;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--color-scrim);
  color: white;
}

.rows {
  padding: 0;
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  list-style: none;
}
.rows > li {
  display: flex;
  align-items: center;
}
.rows > li + li {
  background-image: linear-gradient(var(--color-divider), var(--color-divider));
  background-position: 16px 0;
  background-repeat: no-repeat;
  background-size: 100% 1px;
}
.rows .icon-button {
  margin-inline: -12px 8px;
  background: none;
  color: var(--color-accent-text);
}
.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 9px 16px;
  text-align: start;
  outline-offset: -4px;
}
.row > .icon {
  width: 18px;
  margin-inline-end: 4px;
  color: var(--color-text-secondary);
}
.row-label {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
}
.row-label > bdi {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.row-label > small {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.download {
  display: flex;
  align-items: center;
  gap: 4px;
  width: 100%;
  padding: 10px 4px 10px 16px;
  border-radius: var(--radius-button);
  background: var(--color-surface);
}
progress {
  width: 100%;
  height: 6px;
  margin-block: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--color-accent);
}
progress::-moz-progress-bar {
  background: var(--color-accent);
}

.preview-media {
  align-self: center;
  max-width: 100%;
  max-height: 68dvh;
  border-radius: 20px;
  object-fit: contain;
}
video.preview-media {
  width: 100%;
  background: black;
}
.preview-card {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  width: 100%;
  min-height: 260px;
  padding: 16px;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  text-align: center;
}
.preview-card > audio {
  width: min(420px, 100vw - 64px);
}
.preview-text {
  width: 100%;
  max-height: 68dvh;
  padding: 16px;
  overflow: auto;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  font:
    0.875rem/1.5 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  letter-spacing: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

html:has(.preview-dialog) {
  overflow: hidden;
}
.preview-dialog {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 12px;
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 12px max(16px, 50vw - 504px) max(16px, env(safe-area-inset-bottom));
  border: 0;
  background: var(--color-background);
  color: inherit;
}
.preview-dialog > header,
.preview-dialog > footer {
  display: flex;
  align-items: center;
  gap: 10px;
}
.preview-dialog > header bdi {
  font-weight: 600;
}
.preview-dialog > footer {
  flex-wrap: wrap;
  justify-self: center;
  width: min(100%, 420px);
}
.preview-dialog .primary-button {
  flex: 1;
}
.preview-stage {
  display: flex;
  flex-direction: column;
  justify-content: center;
}
.preview-stage > * {
  max-height: 100%;
}

@media (min-width: 720px) {
  .heading h1 {
    font-size: 2.125rem;
  }
  .contents {
    gap: 20px;
  }
  .grid {
    grid-template-columns: repeat(4, 1fr);
    gap: 8px;
    border-radius: 0;
  }
  .tile {
    border-radius: var(--radius-button);
  }
  .actions {
    padding-inline: calc(50% - 210px);
  }
}
