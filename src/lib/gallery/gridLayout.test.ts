import { convertOffset, createGridLayout, getGridRow, getSectionAtOffset } from './gridLayout';

const MONTHS = [
  { monthIndex: 12, tileCount: 5 },
  { monthIndex: 10, tileCount: 80 },
];
const METRICS = { columnCount: 4, headerHeight: 50, rowHeight: 100 };
const LAYOUT = createGridLayout(MONTHS, METRICS);

test('starts each month with a header after the last partial row', () => {
  expect(getGridRow(LAYOUT, 3)).toMatchObject({
    section: { monthIndex: 10 },
    firstTileIndex: null,
    offset: 250,
  });
});

test('numbers tiles within their month', () => {
  expect(getGridRow(LAYOUT, 5)).toMatchObject({ firstTileIndex: 4, offset: 400 });
});

test('maps an offset above the grid to the newest month', () => {
  expect(getSectionAtOffset(LAYOUT, -30).monthIndex).toBe(12);
});

test('keeps the visible tile when the column count changes', () => {
  const next = createGridLayout(MONTHS, { ...METRICS, columnCount: 2, rowHeight: 200 });

  expect(convertOffset(LAYOUT, next, 400)).toBe(getGridRow(next, 7).offset);
});

test('keeps the visible tile when a newer month is added', () => {
  const next = createGridLayout([{ monthIndex: 13, tileCount: 1 }, ...MONTHS], METRICS);

  expect(convertOffset(LAYOUT, next, 400)).toBe(550);
});
