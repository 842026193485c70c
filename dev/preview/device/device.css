:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The stack hides a covered screen with `display: none`. Its FlashList then measures every row as
   zero high and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone has no permanent scroll bars and no focus ring around a text input. */
div {
  scrollbar-width: none;
}

input:not(.text-input),
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* react-native-web ignores the line break strategies that `AppText` sets. */
div[dir='auto'] {
  text-wrap-style: pretty;
}

[dir='auto'][role='heading'],
div[dir='auto']:is([style*='text-align: center'], [style*='text-align: right']) {
  text-wrap-style: balance;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding: 0 26px 0 34px;
  display: flex;
  align-items: center;
  justify-content: space-between;
}

/* The inverse of a mid-gray scrim is the same gray. */
body:has([aria-label$='Dismiss']) .status-bar {
  mix-blend-mode: normal;
}

.status-bar::before {
  content: '9:41';
  font-size: 15px;
  font-weight: 500;
}

.home-indicator {
  inset: auto calc(50% - 60px) calc(var(--inset-bottom) / 4);
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.system-dialog {
  box-sizing: border-box;
  width: 340px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color: var(--text);
  background: var(--card);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0 0 14px;
  font-size: 17px;
  font-weight: 500;
  text-align: center;
}

.dialog-actions {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

.dialog-actions .pill-button {
  flex: 1;
  height: 44px;
}

.shared-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.notification-banner {
  position: fixed;
  z-index: 100001;
  top: var(--inset-top);
  left: 10px;
  width: calc(100% - 20px);
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  font: inherit;
  text-align: left;
  color: var(--text);
  background: var(--card);
  box-shadow: 0 8px 28px rgb(0 0 0 / 25%);
  cursor: pointer;
}

.notification-banner small {
  color: var(--muted);
}
