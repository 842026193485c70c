import { addYears } from 'date-fns/addYears';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useActiveCampaign } from '../../../hooks/useActiveCampaign';
import { useNow } from '../../../hooks/useNow';
import { serializeDate } from '../../../utils/eventTime';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Stack } from '../../common/Stack';
import { Stepper } from '../../common/Stepper';
import { DateTimeField } from '../DateTimeField';
import { ChoiceField } from './ChoiceField';
import { EVENT_LIMITS, type EventFormValues } from './eventFormValues';
import {
  addMinutesToTime,
  getDurationMinutes,
  listRepeatOptions,
  resolveRepeatChoice,
} from './eventSchedule';

const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Returns "New York" for "America/New_York". */
function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function ScheduleFields({ canRepeat }: { canRepeat: boolean }): ReactElement {
  const { timeZone } = useActiveCampaign();
  const now = useNow();
  const { control, setValue, clearErrors } = useFormContext<EventFormValues>();
  const { errors } = useFormState({ control });
  const [startDate, startTime, endTime, repeatChoice, repeatCount] = useWatch({
    control,
    name: ['startDate', 'startTime', 'endTime', 'repeatChoice', 'repeatCount'],
  });
  const today = serializeDate(new Date(now));

  function changeDate(date: string): void {
    setValue('startDate', date, USER_INPUT_OPTIONS);
    setValue('repeatChoice', resolveRepeatChoice(repeatChoice, date), USER_INPUT_OPTIONS);
  }

  function changeEndTime(time: string): void {
    setValue('endTime', time, USER_INPUT_OPTIONS);
    // The server reports an end in the past on the date.
    clearErrors('startDate');
  }

  function changeStartTime(time: string): void {
    setValue('startTime', time, USER_INPUT_OPTIONS);
    // The duration is kept, unless it is the invalid one that the user is correcting.
    changeEndTime(
      errors.endTime ? endTime : addMinutesToTime(time, getDurationMinutes(startTime, endTime)),
    );
  }

  return (
    <Stack gap="sm">
      <SectionHeader title="When" />
      <DateTimeField
        mode="date"
        label="Date"
        value={startDate}
        minimumDate={startDate < today ? startDate : today}
        maximumDate={serializeDate(addYears(now, 1))}
        error={errors.startDate?.message}
        onChange={changeDate}
      />
      <DateTimeField mode="time" label="Starts" value={startTime} onChange={changeStartTime} />
      <DateTimeField
        mode="time"
        label="Ends"
        value={endTime}
        suffix={endTime < startTime ? ', next day' : ''}
        error={errors.endTime?.message}
        onChange={changeEndTime}
      />
      {canRepeat && (
        <ChoiceField
          label="Repeat"
          icon={Repeat}
          options={listRepeatOptions(startDate)}
          value={repeatChoice}
          onChange={(choice) => setValue('repeatChoice', choice, USER_INPUT_OPTIONS)}
        />
      )}
      {repeatChoice !== 'none' && (
        <ListRow
          title="How many dates?"
          subtitle={`Up to ${EVENT_LIMITS.maxRepeatCount}`}
          action={
            <Stepper
              size="small"
              label="dates"
              min={EVENT_LIMITS.minRepeatCount}
              max={EVENT_LIMITS.maxRepeatCount}
              value={repeatCount}
              onChange={(count) => setValue('repeatCount', count, USER_INPUT_OPTIONS)}
            />
          }
        />
      )}
      <AppText variant="caption" color="muted">
        All times are {getTimeZoneCity(timeZone)} time.
      </AppText>
    </Stack>
  );
}
