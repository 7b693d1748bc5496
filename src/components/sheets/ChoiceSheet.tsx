import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '../lists/controlRows';
import { Group } from '../lists/Group';
import type { IconName } from '../text/Icon';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { SheetHeader } from './SheetHeader';

interface ChoiceSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  footer?: string;
  options: { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value;
  /** Called after `onClose`. */
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  isVisible,
  onClose,
  title,
  footer,
  options,
  value,
  onChange,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} label={title}>
      <SheetHeader title={title} onClose={onClose} />
      <View role="radiogroup" aria-label={title}>
        <Group footer={footer}>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </Group>
      </View>
    </Sheet>
  );
}
