import type { ReactElement } from 'react';

import { CheckMark, RadioMark, SwitchMark } from '../controls/marks';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchMark isOn={isOn} />}
    />
  );
}

interface SelectableRowProps extends Omit<RowProps, 'trailing'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: SelectableRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioMark isSelected={isSelected} />}
    />
  );
}

export function CheckboxRow({ isSelected, ...rowProps }: SelectableRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<CheckMark state={isSelected} />}
    />
  );
}
