@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url('{{ font_url }}');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --text: #111827;
  --muted: #5a6769;
  --accent: #007474;
  --surface: #f4f7f7;
  --error: #c2203c;
  --sky: #c9f4ee;
  --sun: #ffd666;
  --cloud: #ffffff;
  --window: #fff8e7;
  --pavement: #e6edec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101214;
    --text: #f5f8f8;
    --muted: #a3b0b3;
    --accent: #5fe8da;
    --surface: #1a2023;
    --error: #ff8a9b;
    --sky: #0e2c33;
    --sun: #f6edc9;
    --cloud: #1d4c54;
    --window: #1b3339;
    --pavement: #222c30;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  max-width: 28rem;
  margin: 0 auto;
  padding: 20px;
}

svg {
  display: block;
  border-radius: 24px;
  background: var(--sky);
}

h1,
.wordmark,
.button {
  font-family: Comfortaa, ui-rounded, system-ui, sans-serif;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.75rem;
  line-height: 1.2;
  text-wrap: balance;
}

p {
  margin: 0 0 4px;
  color: var(--muted);
}

.wordmark {
  margin: 16px 0 28px;
  color: var(--text);
  font-size: 1.3rem;
  font-weight: 700;
}

.wordmark span,
.label {
  color: var(--accent);
  font-weight: 700;
}

.button {
  display: block;
  margin: 28px 0 16px;
  padding: 15px 20px;
  border-radius: 27px;
  background: #40e0d0;
  color: #062b2b;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.hint {
  text-wrap: balance;
  font-size: 0.85rem;
  text-align: center;
}

p + .hint {
  margin-top: 28px;
}

.hint a {
  color: var(--accent);
}

strong {
  color: var(--text);
}

label {
  display: block;
  margin: 24px 0 6px;
  font-weight: 600;
}

input,
button {
  box-sizing: border-box;
  width: 100%;
  font: inherit;
}

input {
  padding: 13px 16px;
  border: 1px solid var(--muted);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
}

input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

button {
  border: 0;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.danger {
  background: #c2203c;
  color: #ffffff;
}

.button.neutral {
  margin-top: 0;
  background: var(--surface);
  color: var(--text);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

.stores .button {
  flex: 1 1 8rem;
  margin: 0;
  padding: 11px 12px;
  font-size: 0.9rem;
}

[role='alert'] {
  margin-top: 6px;
  color: var(--error);
}
