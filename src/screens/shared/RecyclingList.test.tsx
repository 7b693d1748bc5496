import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text, type ViewProps } from 'react-native';

import { RecyclingList } from './RecyclingList';

// Jest has no layout engine. FlashList's own Jest setup replaces the same module.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

jest.useFakeTimers();

function createList(names: string[]): ReactElement {
  return <RecyclingList data={names} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(name: string): ViewProps['onLayout'] {
  let node = screen.getByText(name);
  while (!node.props.onLayout) node = node.parent!;
  return node.props.onLayout;
}

test.each([
  ['removed', ['Ada']],
  ['moved', ['Cleo']],
])('accepts a late layout event of a cell that was %s when the data shrank', (_change, names) => {
  render(createList(['Ada', 'Ben', 'Cleo']));
  const onLayout = getCellLayoutHandler('Cleo');

  screen.rerender(createList(names));

  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 100 } } };
  expect(() => onLayout?.(event as never)).not.toThrow();
});
