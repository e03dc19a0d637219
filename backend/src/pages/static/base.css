/* The app's theme tokens, and the controls that every server page uses. */
:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --surface: #ffffff;
  --text: #0f172a;
  --secondary-text: #475569;
  --border: #e2e8f0;
  --input-border: #8492a6;
  --accent: #2563eb;
  --accent-text: #1d4ed8;
  --accent-tint: #dbeafe;
  --on-accent: #ffffff;
  --success: #166534;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111113;
    --surface: #1c1c1f;
    --text: #ffffff;
    --secondary-text: #c7c7cc;
    --border: #38383a;
    --input-border: #6e6e73;
    --accent: #409cff;
    --accent-text: #409cff;
    --accent-tint: #409cff24;
    --on-accent: #111113;
    --success: #4ade80;
    --success-tint: #4ade8024;
    --warning: #fbbf24;
    --warning-tint: #fbbf2424;
    --danger: #ff8a80;
    --danger-tint: #ff8a8024;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
  line-height: 1.2;
  min-width: 0;
}

h2,
h3 {
  font-size: 17px;
  font-weight: 600;
}

a {
  color: var(--accent-text);
  font-weight: 600;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

label {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 600;
}

input,
textarea {
  min-height: 46px;
  padding: 10px 14px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font:
    400 16px Inter,
    system-ui,
    sans-serif;
}

input.code {
  width: 100%;
  font-size: 22px;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}

button,
.button {
  display: inline-grid;
  place-items: center;
  min-height: 46px;
  padding: 0 20px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active,
.button:active {
  transform: scale(0.96);
}

:is(button, .button).tinted {
  background: var(--accent-tint);
  color: var(--accent-text);
}

button.danger {
  background: var(--danger);
  color: var(--on-accent);
}

summary {
  width: fit-content;
  padding: 11px 0;
  color: var(--danger);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

progress {
  width: 100%;
  accent-color: var(--accent);
}

.card {
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 2px 12px #0f172a0d;
}

.badge {
  display: inline-block;
  margin: 2px 0;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 13px;
  font-weight: 600;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.neutral {
  background: var(--border);
  color: var(--secondary-text);
}

.secondary {
  color: var(--secondary-text);
}

.small {
  font-size: 13px;
  font-weight: 400;
}

.multiline {
  white-space: pre-line;
}
