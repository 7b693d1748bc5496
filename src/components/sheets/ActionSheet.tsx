import type { ReactElement } from 'react';

import type { Action } from '../layout/ActionBar';
import { Group } from '../lists/Group';
import { Row } from '../lists/Row';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface ActionSheetProps extends SheetVisibilityProps, SheetHeaderProps {
  /** An action's `onPress` is called after `onClose`. */
  actions: (Action & { description?: string })[];
}

export function ActionSheet({ isVisible, actions, ...headerProps }: ActionSheetProps): ReactElement {
  const { title, onClose } = headerProps;
  return (
    <Sheet isVisible={isVisible} onClose={onClose} label={title}>
      <SheetHeader {...headerProps} />
      <Group>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <Row
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
