import type { ComponentProps, ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '../../common/TextField';
import type { EventFormValues } from './eventFormValues';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: 'title' | 'description' | 'meetingPoint' | 'capacity';
}

export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps): ReactElement {
  return (
    <Controller<EventFormValues, typeof name>
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
