import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';

import { getErrorCode, isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../api/generated/endpoints';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { useToast } from '../../context/ToastContext';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionThunks';

const CODE_LENGTH = 6;

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>): ReactElement {
  const { identifier } = route.params;
  const isEmail = identifier.includes('@');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestSignInCodeMutation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  const { error } = verification;
  const errorCode = getErrorCode(error);
  const isCodeVoid = errorCode === 'sign_in_code_expired' || errorCode === 'sign_in_code_locked';
  const isSigningIn = verification.isLoading || verification.isSuccess;

  function reportStorageFailure(): void {
    verification.reset();
    setCode('');
    showToast({
      title: "Couldn't open your data on this phone",
      message: 'Free up some space, then send a new code.',
      variant: 'error',
    });
  }

  async function submitCode(completeCode: string): Promise<void> {
    const result = await verifyCode({ signInCodeVerification: { identifier, code: completeCode } });
    if (result.data) {
      await dispatch(startSession(result.data)).catch(reportStorageFailure);
    } else if (!isConnectionError(result.error)) {
      setCode('');
    }
  }

  async function resendCode(): Promise<void> {
    const result = await requestCode({ signInCodeRequest: { identifier } });
    if (result.error) {
      const message = getErrorMessage(result.error);
      showToast({ title: "Couldn't send a new code", message, variant: 'error' });
      return;
    }
    verification.reset();
    setCode('');
    setResendCount(resendCount + 1);
    showToast({ title: 'New code sent', message: 'The earlier code no longer works.' });
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button
          label={isConnectionError(error) ? 'Try again' : 'Sign in'}
          loading={isSigningIn}
          disabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Stack gap="xl">
        <Stack gap="xs">
          <AppText role="heading" variant="title">
            {isEmail ? 'Check your email' : 'Check your texts'}
          </AppText>
          <AppText color="muted">
            We sent a 6-digit code to{'\n'}
            <AppText variant="label" maxFontSizeMultiplier={1.5}>
              {identifier}
            </AppText>
          </AppText>
        </Stack>
        <CodeInput
          label="6-digit code"
          length={CODE_LENGTH}
          value={code}
          onChange={setCode}
          onComplete={submitCode}
          error={error ? getErrorMessage(error) : null}
          disabled={isSigningIn}
          autoFocus
        />
      </Stack>
      <ResendCodeButton
        key={resendCount}
        isCodeVoid={isCodeVoid}
        loading={isResending}
        onPress={resendCode}
      />
      <Notice
        tone="neutral"
        icon={isEmail ? Mail : MessageSquare}
        message={`The code works for 10 minutes. Can't find it? ${isEmail ? 'Look in your spam folder.' : 'Go back and check your number.'}`}
      />
    </Screen>
  );
}
