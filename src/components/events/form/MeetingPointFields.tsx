import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { SectionHeader } from '../../common/SectionHeader';
import { LocationField } from '../../location/LocationField';
import { ChoiceField } from './ChoiceField';
import { EVENT_LIMITS, type EventFormValues } from './eventFormValues';
import { FormTextField } from './FormTextField';

const RADIUS_OPTIONS = [
  { value: 75, label: 'About 250 ft', description: 'A corner or a playground' },
  { value: 150, label: 'About 500 ft', description: 'A block' },
  { value: 400, label: 'About ¼ mile', description: 'A few blocks' },
  { value: 800, label: 'About ½ mile', description: 'A large park or a shoreline' },
];

export function MeetingPointFields(): ReactElement {
  const { control } = useFormContext<EventFormValues>();
  return (
    <>
      <SectionHeader title="Where" />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <LocationField
            pinKind="event"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        name="meetingPoint"
        label="Meeting point (optional)"
        placeholder="Playground gate on 5th Ave"
        maxLength={EVENT_LIMITS.meetingPointLength}
      />
      <Controller
        control={control}
        name="radiusM"
        render={({ field }) => (
          <ChoiceField
            label="Check-in area"
            description="How close people must be to check in by location. The join code works anywhere."
            icon={Radar}
            options={RADIUS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
