* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text-primary);
  font:
    1.0625rem/1.3 -apple-system,
    'Segoe UI',
    Roboto,
    'Inter Variable',
    sans-serif;
  letter-spacing: -0.015em;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
  overflow-wrap: anywhere;
}
p {
  color: var(--color-text-secondary);
  font-size: 0.9375rem;
}
button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
}
button {
  cursor: pointer;
}
button:active,
button[aria-busy='true'],
a:active {
  opacity: 0.65;
}
:focus-visible {
  outline: 2px solid var(--color-text-primary);
  outline-offset: 2px;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 1040px;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: max(16px, env(safe-area-inset-left));
}
.page > main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.brand {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  gap: 6px;
  min-height: 68px;
  padding-block: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

.app-link {
  margin-inline-start: auto;
  padding: 12px 16px;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.icon {
  display: inline-block;
  flex: none;
  width: 22px;
  height: 22px;
  background: currentColor;
  mask: center / contain no-repeat;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 30%;
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
}
.icon-tile.large {
  width: 72px;
  height: 72px;
}
.icon-tile > .icon {
  width: 50%;
  height: 50%;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--color-surface);
}

.primary-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: var(--radius-button);
  background: var(--color-accent);
  color: var(--color-text-on-accent);
  font-weight: 600;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 100%;
  max-width: 340px;
  margin: auto;
  padding-bottom: 14dvh;
  text-align: center;
  text-wrap: balance;
}
.message > h1,
.message > .primary-button {
  margin-top: 8px;
}

.prompt {
  display: grid;
  gap: 12px;
  width: 100%;
  margin-top: 16px;
}
.field {
  display: flex;
  align-items: center;
  padding-inline: 16px 4px;
  border: 1.5px solid var(--color-divider);
  border-radius: var(--radius-field);
  background: var(--color-surface);
}
.field:focus-within {
  border-color: var(--color-text-primary);
}
.field:has([aria-invalid='true']) {
  border-color: var(--color-danger);
}
.field > input {
  flex: 1;
  width: 0;
  min-height: 49px;
  outline: 0;
}
.field > input::placeholder {
  color: var(--color-text-secondary);
}

.error,
.row-label > .error {
  color: var(--color-danger);
  font-weight: 500;
}
.notice {
  padding: 14px 16px;
  border-radius: var(--radius-button);
  background: var(--color-accent-surface);
  color: inherit;
}

.skeleton {
  border-radius: var(--radius-thumbnail);
  background: var(--color-surface-muted);
}
.loading {
  display: grid;
  grid-template-rows: 30px 16px 260px;
  gap: 12px;
  padding-top: 8px;
}
.loading > :nth-child(1) {
  width: 45%;
}
.loading > :nth-child(2) {
  width: 70%;
}
.loading > :nth-child(3) {
  border-radius: var(--radius-group);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.8s infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@media (hover: hover) {
  .primary-button:hover,
  .tile:hover {
    filter: brightness(0.95);
  }
  .icon-button:hover,
  .rows > li:hover {
    background: var(--color-surface-muted);
  }
}

/* A computer has no app to open. */
@media (hover: hover) and (min-width: 720px) {
  .app-link {
    display: none;
  }
}
