import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, Text } from 'react-native';
import { flight } from '../../../testing/flights';
import { BoardList } from './BoardList';

const HEIGHT = 77;
const rows = Array.from({ length: 200 }, (_, index) => ({ kind: 'row', flight: flight(`J2 ${index + 1}`) }));
const list = (lines, filter = '') => (
  <BoardList
    lines={lines}
    subject="today"
    filter={filter}
    head={<Text>head</Text>}
    bar={<Text>bar</Text>}
    caption={null}
    renderLine={(line) => <Text>{line.flight.number}</Text>}
    clearance={0}
  />
);

/** Nothing has a size under Jest, so the list takes each item, head and bar too, for a row of the usual height. */
const startOfRow = (index) => (index + 1) * HEIGHT;
const settle = () => act(() => jest.advanceTimersByTime(200));

function show(lines) {
  render(list(lines));
  fireEvent(screen.getByTestId('board-list'), 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  fireEvent(screen.getByTestId('board-list'), 'contentSizeChange', 390, startOfRow(lines.length + 1));
  settle();
}

function scrollTo(y) {
  const sizes = { contentSize: { height: startOfRow(rows.length + 1) }, layoutMeasurement: { height: 800 } };
  fireEvent.scroll(screen.getByTestId('board-list'), { nativeEvent: { contentOffset: { y }, ...sizes } });
  settle();
}

/**
 * The child that a phone holds still, by the rule of RCTScrollViewComponentView.mm and
 * MaintainVisibleScrollPositionHelper.kt: the first from `minIndexForVisible` that ends below the scroll position,
 * after Fabric has sorted the sticky one, which has a zIndex, to the end.
 */
function anchorAt(y) {
  const { children, stickyHeaderIndices, maintainVisibleContentPosition } = screen.UNSAFE_getByType(ScrollView).props;
  let edge = 0;
  const frames = children.map(({ props }, index) => ({
    item: props.item ?? 'spacer',
    end: (edge += props.item ? HEIGHT : props.style.height),
    isSticky: stickyHeaderIndices.includes(index),
  }));
  const mounted = frames.toSorted((a, b) => a.isSticky - b.isSticky);
  return mounted.slice(maintainVisibleContentPosition.minIndexForVisible).find(({ end }) => end > y).item;
}

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

test('a phone holds the head still at the top, and further down the row that the bar covers', () => {
  show(rows);
  expect(anchorAt(0)).toBe('head');
  for (const index of [1, 40, 150]) {
    scrollTo(startOfRow(index) + 10);
    expect(anchorAt(startOfRow(index) + 10)).toBe(rows[index - 1]);
  }
  expect(screen.getAllByText(/^J2/).length).toBeLessThan(40);
});

test('a filter scrolls to the same flight, and again once the phone has mounted the new rows', () => {
  show(rows);
  scrollTo(startOfRow(100) + 10);
  const scroll = screen.UNSAFE_getByType(ScrollView).instance.scrollTo;
  scroll.mockClear();
  const everyOther = rows.filter((_, index) => index % 2 === 0);
  screen.rerender(list(everyOther, 'T1'));
  const place = { y: startOfRow(50) + 10, animated: false };
  expect(scroll).toHaveBeenLastCalledWith(place);
  scroll.mockClear();
  act(() => jest.advanceTimersByTime(20));
  expect(scroll).toHaveBeenLastCalledWith(place);
  scrollTo(place.y);
  expect(screen.getByText('J2 101')).toBeTruthy();
});
