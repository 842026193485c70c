import { useState, type ReactElement } from 'react';

import { apiUrl } from '../config';
import { usePolledResponse } from './usePolledResponse';

const LOGINS_POLL_INTERVAL_MS = 10_000;
const CODE_POLL_INTERVAL_MS = 1500;

interface TestLoginList {
  items: { label: string; identifier: string }[];
}

function copyText(text: string): void {
  void navigator.clipboard.writeText(text);
}

export function TestLogins(): ReactElement {
  const [identifier, setIdentifier] = useState('');
  const logins = usePolledResponse<TestLoginList>('/dev/test-logins', LOGINS_POLL_INTERVAL_MS);
  const code = usePolledResponse<{ code: string | null }>(
    identifier.trim() ? `/dev/sign-in-code?${new URLSearchParams({ identifier })}` : null,
    CODE_POLL_INTERVAL_MS,
  )?.code;

  return (
    <>
      <p className="hint">
        {logins
          ? 'Click a login to copy it, or use any address for a new account. Ask for a code in the app and it appears here.'
          : `Waiting for the dev API at ${apiUrl}`}
      </p>
      <div className="login-list">
        {logins?.items.map((login) => (
          <button
            key={login.identifier}
            className="pill-button login-button"
            aria-pressed={login.identifier === identifier}
            onClick={() => {
              setIdentifier(login.identifier);
              copyText(login.identifier);
            }}
          >
            <strong>{login.label}</strong>
            {login.identifier}
          </button>
        ))}
      </div>
      <input
        className="text-input"
        aria-label="Show the latest code for"
        placeholder="Any e-mail address or phone number"
        value={identifier}
        onChange={(event) => setIdentifier(event.target.value)}
      />
      <div className="control-row sign-in-code">
        Latest code
        <output>{code ?? '––––––'}</output>
        {code && (
          <button className="pill-button" onClick={() => copyText(code)}>
            Copy
          </button>
        )}
      </div>
    </>
  );
}
