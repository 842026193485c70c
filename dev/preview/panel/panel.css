.desktop-layout {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 56px);
  padding: 0 20px;
  color: var(--text);
  background: radial-gradient(circle at 25% 30%, var(--tint), var(--page) 60%);
}

.phone-frame {
  position: relative;
  flex: none;
  margin: 11px;
}

/* The bezel is drawn over the screen's corners. */
.phone-frame::after {
  content: '';
  position: absolute;
  inset: -11px;
  border: 12px solid #142022;
  border-radius: 37px;
  box-shadow:
    0 0 0 1px #3a4a4c,
    0 24px 60px rgb(6 43 43 / 30%);
  pointer-events: none;
}

.phone-frame iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}

.control-panel {
  box-sizing: border-box;
  flex: 0 1 750px;
  max-height: 100%;
  padding-top: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.control-panel h1 {
  margin: 0 0 16px;
  font:
    28px PanelHeading,
    sans-serif;
}

.control-panel h1 span {
  color: var(--accent);
}

.control-panel h1 small {
  margin-left: 6px;
  font:
    14px Roboto,
    sans-serif;
  color: var(--muted);
}

.panel-columns {
  columns: 340px;
  column-gap: 14px;
}

.panel-card {
  display: grid;
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}

.panel-card h2 {
  margin: 0;
  font:
    16px PanelHeading,
    sans-serif;
}

.hint {
  margin: 0;
  font-size: 13px;
  line-height: 1.4;
  color: var(--muted);
}

.chip-list {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  font-size: 13px;
}

.login-list {
  display: grid;
  gap: 4px;
}

.pill-button.login-button {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 2px 12px;
  height: auto;
  padding: 10px 12px;
  border-radius: 12px;
  font-size: 13px;
  font-weight: 400;
  text-align: left;
}

.login-button strong {
  font-weight: 500;
  color: var(--text);
}

.control-row.sign-in-code {
  min-height: 52px;
  padding: 0 12px;
  border-radius: 14px;
  color: #fff;
  background: #0b4545;
}

.sign-in-code output {
  margin-left: auto;
  font-size: 22px;
  font-weight: 500;
  letter-spacing: 4px;
}
