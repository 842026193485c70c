import { useEffect, useState, type ReactElement } from 'react';

import { formatTimer } from '../../utils/formatTime';
import { Button } from '../common/Button';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  /** Skips the countdown, because the last code can no longer work. */
  isCodeVoid: boolean;
  loading: boolean;
  onPress: () => unknown;
}

/** Counts down from the moment it mounts: an identifier gets only five codes an hour. */
export function ResendCodeButton({
  isCodeVoid,
  loading,
  onPress,
}: ResendCodeButtonProps): ReactElement {
  const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);

  useEffect(() => {
    // Timers stop while the user is in the mail app, so the deadline is a clock time.
    const deadline = Date.now() + RESEND_DELAY_MS;
    const timer = setInterval(() => setRemainingMs(Math.max(0, deadline - Date.now())), 1000);
    return () => clearInterval(timer);
  }, []);

  const remainingSeconds = isCodeVoid ? 0 : Math.round(remainingMs / 1000);
  return (
    <Button
      label={
        remainingSeconds > 0
          ? `Send a new code in ${formatTimer(remainingSeconds)}`
          : 'Send a new code'
      }
      variant={isCodeVoid ? 'tinted' : 'text'}
      size="small"
      disabled={remainingSeconds > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}
