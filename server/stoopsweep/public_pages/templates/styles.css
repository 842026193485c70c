:root {
  color-scheme: light dark;
  --background: #ffffff;
  --text: #111827;
  --muted: #5a6769;
  --accent: #007474;
  --sky: #c9f4ee;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101214;
    --text: #f5f8f8;
    --muted: #a3b0b3;
    --accent: #5fe8da;
    --sky: #123634;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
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

h1 {
  margin: 0 0 8px;
  font-size: 1.75rem;
  line-height: 1.2;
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
  font-size: 0.85rem;
  text-align: center;
}
