import type { ReactElement } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{label}</legend>
      {(Object.keys(options) as Value[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </fieldset>
  );
}
