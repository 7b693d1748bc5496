import { ALL_ITEMS, createSelectionTest, NO_ITEMS, setItemsSelected } from './selection';

const NEW_ITEM = { id: 'new', isSelectedByDefault: true };
const DELETED_ITEM = { id: 'deleted', isSelectedByDefault: false };

test('the default selection leaves out an item that is not selected by default', () => {
  expect([NEW_ITEM, DELETED_ITEM].filter(createSelectionTest(ALL_ITEMS))).toEqual([NEW_ITEM]);
});

test('an item can be taken out of the default selection', () => {
  expect(createSelectionTest(setItemsSelected(ALL_ITEMS, ['new'], false))(NEW_ITEM)).toBe(false);
});

test('an item that is not selected by default can be added', () => {
  expect(createSelectionTest(setItemsSelected(ALL_ITEMS, ['deleted'], true))(DELETED_ITEM)).toBe(true);
});

test('deselecting the only selected item gives the empty selection', () => {
  expect(setItemsSelected(setItemsSelected(NO_ITEMS, ['new'], true), ['new'], false)).toEqual(NO_ITEMS);
});
