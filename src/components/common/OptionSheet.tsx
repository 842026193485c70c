import type { ReactElement } from 'react';

import type { Option, OptionValue } from './option';
import { OptionCards } from './OptionCards';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: NoInfer<Value>) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function handleChange(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionCards
        aria-label={sheetProps.title}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </Sheet>
  );
}
