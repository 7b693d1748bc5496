import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after its cell was recycled or removed. FlashList then looks up the cell's old index,
 * and throws if `data` has shrunk below it. So the event goes only to the handler of the last commit.
 */
function Cell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/** A FlashList whose `data` may shrink at any time, and which shows rows that are added at its top. */
export function RecyclingList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList {...props} CellRendererComponent={Cell} maintainVisibleContentPosition={{ disabled: true }} />
  );
}
