import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';

import type { EventSummary } from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { type GpsRestriction, useCheckIn } from '../../hooks/events/useCheckIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CodeInput } from '../common/CodeInput';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

const JOIN_CODE_LENGTH = 6;

const RESTRICTION_MESSAGES: Record<GpsRestriction, string> = {
  sharing_off: 'Your location sharing is off, so check in with the code. Ask an organizer for it.',
  permission_denied: 'Location access is off, so check in with the code. Ask an organizer for it.',
};

interface CheckInSheetProps {
  event: EventSummary;
  visible: boolean;
  onClose: () => void;
}

function CheckInForm({ event, onClose }: Omit<CheckInSheetProps, 'visible'>): ReactElement {
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const { gpsRestriction, pendingMethod, failure, checkInByGps, checkInByCode, clearFailure } =
    useCheckIn(event, () => {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        title: "You're checked in",
        message: `Your cleanups now count for ${event.groupName}.`,
      });
      onClose();
    });
  const codeError = failure?.method === 'code' ? failure.message : null;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (codeError) clearFailure();
  }

  return (
    <>
      {gpsRestriction ? (
        <Notice tone="neutral" icon={MapPinOff} message={RESTRICTION_MESSAGES[gpsRestriction]} />
      ) : (
        <>
          <Button
            variant="tinted"
            icon={LocateFixed}
            label="Use my location"
            loading={pendingMethod === 'gps'}
            disabled={pendingMethod === 'code'}
            onPress={checkInByGps}
          />
          {failure?.method === 'gps' ? (
            <Notice tone="report" icon={MapPinOff} message={failure.message} />
          ) : (
            <AppText variant="caption" color="muted" align="center">
              or enter the organizer's code
            </AppText>
          )}
        </>
      )}
      <CodeInput
        label="Join code"
        kind="alphanumeric"
        length={JOIN_CODE_LENGTH}
        value={code}
        error={codeError}
        disabled={pendingMethod === 'code'}
        onChange={changeCode}
      />
      <Button
        label="Check in with code"
        loading={pendingMethod === 'code'}
        disabled={code.length < JOIN_CODE_LENGTH || pendingMethod === 'gps'}
        onPress={() => checkInByCode(code)}
      />
    </>
  );
}

export function CheckInSheet({ event, visible, onClose }: CheckInSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title="Check in" subtitle={event.title} onClose={onClose}>
      <CheckInForm event={event} onClose={onClose} />
    </Sheet>
  );
}
