import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { getErrorCode } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import type { EventRead, SeriesScope } from '../../../api/generated/endpoints';
import { useToast } from '../../../context/ToastContext';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { FieldError } from '../../common/FieldError';
import type { Option } from '../../common/option';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { SeriesScopeOptions } from '../SeriesScopeOptions';
import { ChoiceField } from './ChoiceField';
import { EVENT_LIMITS, eventFormSchema, type EventFormValues } from './eventFormValues';
import { FormTextField } from './FormTextField';
import { MeetingPointFields } from './MeetingPointFields';
import { ScheduleFields } from './ScheduleFields';
import { useSaveEvent } from './useSaveEvent';

const FIELD_BY_ERROR_CODE: Record<string, keyof EventFormValues | undefined> = {
  outside_region: 'location',
  event_in_past: 'startDate',
  event_date_locked: 'startDate',
};

/** The footer names the invalid fields, because they can be scrolled out of view. */
const FIELD_NAMES: [keyof EventFormValues, string][] = [
  ['title', 'name'],
  ['startDate', 'date'],
  ['endTime', 'end time'],
  ['location', 'location'],
  ['capacity', 'limit'],
];

interface EventFormProps {
  /** The event to edit. Without it the form creates one. */
  event?: EventRead;
  defaultValues: EventFormValues;
  hostOptions: Option<string>[];
}

export function EventForm({ event, defaultValues, hostOptions }: EventFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const saveEvent = useSaveEvent(event?.id);
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardConfirmation({ hasChanges: isDirty });
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const [scope, setScope] = useState<SeriesScope>('single');

  async function saveValues(values: EventFormValues): Promise<void> {
    setIsChoosingScope(false);
    try {
      const { id } = await saveEvent(values, scope);
      showToast(
        event
          ? { title: 'Changes saved' }
          : { title: 'Event created', message: 'Share it to fill it up.' },
      );
      leaveScreen(() =>
        event ? navigation.goBack() : navigation.replace('EventDetail', { eventId: id }),
      );
    } catch (error) {
      const field = FIELD_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'root';
      form.setError(field, { message: getErrorMessage(error) });
    }
  }

  const submitForm = form.handleSubmit(saveValues);
  const chooseScope = form.handleSubmit(() => setIsChoosingScope(true));
  const invalidFieldNames = FIELD_NAMES.filter(([field]) => errors[field]).map(([, name]) => name);
  const errorSummary =
    invalidFieldNames.length > 0
      ? `Check the ${invalidFieldNames.join(' and ')}.`
      : errors.root?.message;

  return (
    <FormProvider {...form}>
      <Screen
        title={event ? 'Edit event' : 'Host an event'}
        onClose={navigation.goBack}
        footer={
          <>
            <FieldError message={errorSummary} />
            <Button
              label={event ? 'Save changes' : 'Create event'}
              loading={isSubmitting}
              disabled={event !== undefined && !isDirty}
              onPress={event?.laterDateCount ? chooseScope : submitForm}
            />
          </>
        }
      >
        <FormTextField
          name="title"
          label="Event name"
          placeholder="Saturday block sweep"
          maxLength={EVENT_LIMITS.titleLength}
        />
        <Controller
          control={form.control}
          name="groupId"
          render={({ field }) => (
            <ChoiceField
              label="Host"
              icon={Users}
              options={hostOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <ScheduleFields canRepeat={!event} />
        <MeetingPointFields />
        <SectionHeader title="Details" />
        <FormTextField
          multiline
          name="description"
          label="What to know (optional)"
          placeholder="What you provide, what to wear, whether kids can come"
          maxLength={EVENT_LIMITS.descriptionLength}
        />
        <FormTextField
          name="capacity"
          label="Limit on people (optional)"
          placeholder="No limit"
          hint="Guests count too. When it's full, people join a waitlist."
          inputMode="numeric"
        />
      </Screen>
      {event && (
        <ConfirmSheet
          visible={isChoosingScope}
          title="Change which dates?"
          message="If the time or place changes, we'll tell everyone who signed up."
          confirmLabel="Save"
          onConfirm={submitForm}
          onClose={() => setIsChoosingScope(false)}
        >
          <SeriesScopeOptions event={event} value={scope} onChange={setScope} />
        </ConfirmSheet>
      )}
      {discardSheet}
    </FormProvider>
  );
}
