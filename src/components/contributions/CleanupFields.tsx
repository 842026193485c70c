import type { ReactElement } from 'react';

import { TextField } from '../common/TextField';
import { PhotoField } from '../photos/PhotoField';
import { AmountFields } from './AmountFields';
import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, type CleanupValues } from './cleanupValues';

interface CleanupFieldsProps {
  values: CleanupValues;
  onChange: (changes: Partial<CleanupValues>) => void;
  /** A required photo comes before the amounts. */
  isPhotoRequired?: boolean;
  photoLabel?: string;
}

/** The amounts, the photos and the note: the fields that every kind of cleanup has. */
export function CleanupFields({
  values,
  onChange,
  isPhotoRequired,
  photoLabel,
}: CleanupFieldsProps): ReactElement {
  const amountFields = (
    <AmountFields value={values.amounts} onChange={(amounts) => onChange({ amounts })} />
  );

  return (
    <>
      {!isPhotoRequired && amountFields}
      <PhotoField
        value={values.photos}
        onChange={(photos) => onChange({ photos })}
        maxCount={MAX_PHOTO_COUNT}
        label={photoLabel}
        required={isPhotoRequired}
      >
        <TextField
          label="Note"
          hideLabel
          placeholder="Add a note"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={values.note}
          onChangeText={(note) => onChange({ note })}
        />
      </PhotoField>
      {isPhotoRequired && amountFields}
    </>
  );
}
