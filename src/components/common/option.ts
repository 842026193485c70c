import type { IconComponent } from './Icon';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  disabled?: boolean;
}

/** The props of every single-choice control. */
export interface OptionGroupProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
  'aria-label': string;
}
