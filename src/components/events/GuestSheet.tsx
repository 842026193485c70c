import { type ReactElement, useState } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { pluralizeNoun } from '../../utils/formatNumber';
import {
  getMaxGuestCount,
  hasResponded,
  MAX_GUEST_COUNT,
  predictRsvpStatus,
} from '../../utils/rsvp';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

interface GuestFormProps {
  event: EventRead;
  onSave: (guestCount: number) => void;
}

function GuestForm({ event, onSave }: GuestFormProps): ReactElement {
  const [guestCount, setGuestCount] = useState(event.guestCount);
  const maxGuestCount = getMaxGuestCount(event);
  const isWaitlisted = predictRsvpStatus(event, { kind: 'save', guestCount }) === 'waitlisted';
  const isAtCapacity = guestCount >= maxGuestCount && maxGuestCount < MAX_GUEST_COUNT;
  const firstResponseLabel = isWaitlisted ? 'Join the waitlist' : `RSVP for ${1 + guestCount}`;

  return (
    <>
      <Card>
        <Stepper
          label="guests"
          unit={pluralizeNoun(guestCount, 'guest')}
          value={guestCount}
          max={maxGuestCount}
          onChange={setGuestCount}
        />
      </Card>
      {isWaitlisted && (
        <Notice message="There aren't enough spots right now. When there's room for your whole party, you're in." />
      )}
      {!isWaitlisted && isAtCapacity && (
        <Notice message="This event has no room for more guests." />
      )}
      <Button
        label={hasResponded(event) ? 'Save' : firstResponseLabel}
        onPress={() => onSave(guestCount)}
      />
    </>
  );
}

interface GuestSheetProps extends GuestFormProps {
  visible: boolean;
  onClose: () => void;
}

export function GuestSheet({ visible, onClose, ...formProps }: GuestSheetProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title="Bringing anyone?"
      subtitle={`Up to ${MAX_GUEST_COUNT} guests. They don't need the app.`}
      onClose={onClose}
    >
      <GuestForm {...formProps} />
    </Sheet>
  );
}
