/* Controls shared by the control panel and the simulated system dialogs. */
:root {
  --page: #e3ecea;
  --card: #fff;
  --surface: #f1f5f5;
  --text: #111827;
  --muted: #5a6769;
  --accent: #007474;
  --tint: #ddf8f4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1415;
    --card: #1a2023;
    --surface: #101517;
    --text: #f5f8f8;
    --muted: #a3b0b3;
    --accent: #5fe8da;
    --tint: #123634;
  }
}

body {
  font:
    14px Roboto,
    sans-serif;
}

.pill-button {
  height: 32px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  font: inherit;
  font-weight: 500;
  color: var(--accent);
  background: var(--tint);
  cursor: pointer;
}

.pill-button[aria-pressed='false'] {
  color: var(--muted);
  background: var(--surface);
}

.pill-button:hover {
  color: var(--accent);
}

.text-input {
  box-sizing: border-box;
  width: 100%;
  height: 40px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  color: var(--text);
  background: var(--surface);
  outline-color: var(--accent);
  color-scheme: light dark;
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  min-height: 38px;
}

.choice-group {
  display: flex;
  flex: none;
  padding: 2px;
  border-radius: 999px;
  background: var(--surface);
}

.choice-group .pill-button {
  height: 28px;
  padding: 0 10px;
  font-size: 13px;
}
