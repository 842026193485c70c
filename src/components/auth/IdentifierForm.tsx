import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { getErrorCode, isConnectionError } from '../../api/apiError';
import { getErrorMessage, getMessageForCode } from '../../api/errorMessages';
import {
  useGetServerConfigQuery,
  useRequestSignInCodeMutation,
} from '../../api/generated/endpoints';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { Option } from '../common/option';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stack } from '../common/Stack';
import { TextField } from '../common/TextField';

type Channel = 'email' | 'phone';

const CHANNEL_OPTIONS: Option<Channel>[] = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
];

const FIELD_PROPS: Record<Channel, ComponentProps<typeof TextField>> = {
  email: {
    label: 'Email address',
    icon: Mail,
    placeholder: 'name@example.org',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: {
    label: 'Phone number',
    icon: Smartphone,
    placeholder: '(212) 555-0123',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
};

/** Only tells the two kinds of identifier apart. The server validates and normalizes them. */
const CHANNEL_PATTERNS: Record<Channel, RegExp> = { email: /\S@\S/, phone: /^[^@]*\d[^@]*$/ };

interface IdentifierFormProps {
  onCodeSent: (identifier: string) => void;
}

export function IdentifierForm({ onCodeSent }: IdentifierFormProps): ReactElement {
  const { data: config } = useGetServerConfigQuery();
  const [requestCode, { error, isLoading, reset }] = useRequestSignInCodeMutation();
  const [selectedChannel, setSelectedChannel] = useState<Channel>('email');
  const [identifiers, setIdentifiers] = useState({ email: '', phone: '' });
  const [isMalformed, setIsMalformed] = useState(false);
  const channel = config?.smsEnabled ? selectedChannel : 'email';
  const invalidCode = `invalid_${channel}`;
  const errorCode = getErrorCode(error);
  const isInvalid = isMalformed || errorCode === invalidCode || errorCode === 'invalid_input';

  function clearError(): void {
    setIsMalformed(false);
    if (error) reset();
  }

  async function sendCode(): Promise<void> {
    if (isLoading) return;
    const identifier = identifiers[channel].trim();
    if (!CHANNEL_PATTERNS[channel].test(identifier)) {
      setIsMalformed(true);
      return;
    }
    const result = await requestCode({ signInCodeRequest: { identifier } });
    if (!result.error) onCodeSent(identifier);
  }

  return (
    <Stack>
      {config?.smsEnabled && (
        <SegmentedControl
          aria-label="Sign in with"
          options={CHANNEL_OPTIONS}
          value={channel}
          onChange={(nextChannel) => {
            setSelectedChannel(nextChannel);
            clearError();
          }}
        />
      )}
      <TextField
        key={channel}
        {...FIELD_PROPS[channel]}
        hideLabel
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={identifiers[channel]}
        error={isInvalid ? getMessageForCode(invalidCode) : null}
        onChangeText={(text) => {
          setIdentifiers({ ...identifiers, [channel]: text });
          clearError();
        }}
        onSubmitEditing={sendCode}
      />
      {error && !isInvalid && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={isConnectionError(error) ? 'Try again' : 'Send my code'}
        loading={isLoading}
        onPress={sendCode}
      />
    </Stack>
  );
}
