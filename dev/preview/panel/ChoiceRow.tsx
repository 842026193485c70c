import type { ReactElement } from 'react';

interface ChoiceRowProps<Value> {
  label: string;
  /** Values by button label. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <div className="control-row" role="group" aria-label={label}>
      {label}
      <div className="choice-group">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            className="pill-button"
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
