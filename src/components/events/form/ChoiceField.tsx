import { type ReactElement, useState } from 'react';

import { FieldRow } from '../../common/FieldRow';
import type { IconComponent } from '../../common/Icon';
import type { Option, OptionValue } from '../../common/option';
import { OptionSheet } from '../../common/OptionSheet';

interface ChoiceFieldProps<Value extends OptionValue> {
  label: string;
  /** Shown in the sheet, under its title. */
  description?: string;
  icon: IconComponent;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A form row that opens its options in a sheet. With a single option it is read-only. */
export function ChoiceField<Value extends OptionValue>({
  label,
  description,
  icon,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FieldRow
        label={label}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        disabled={options.length < 2}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={label}
        subtitle={description}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
