import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet, Text } from 'react-native';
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

function scrollTo(y) {
  const sizes = { contentSize: { height: rows.length * HEIGHT }, layoutMeasurement: { height: 800 } };
  fireEvent.scroll(screen.getByTestId('board-list'), { nativeEvent: { contentOffset: { y }, ...sizes } });
}

/**
 * The child that a phone holds still, by the rule of RCTScrollViewComponentView.mm and
 * MaintainVisibleScrollPositionHelper.kt: the first from `minIndexForVisible` that ends below the scroll position,
 * after Fabric has sorted the sticky one, which has a zIndex, to the end. Head and bar have no height here.
 */
function anchorAt(y, { head = 0 } = {}) {
  const { children, stickyHeaderIndices, maintainVisibleContentPosition } = screen.UNSAFE_getByType(ScrollView).props;
  let edge = 0;
  const frames = children.flat().map(({ key, props }, index) => {
    const { marginTop = 0, marginBottom = 0, height = 0 } = StyleSheet.flatten(props.style) ?? {};
    const end = edge + marginTop + (index === 0 ? head : key ? HEIGHT : height);
    edge = end + marginBottom;
    return { name: props.children?.props?.children, end, isSticky: stickyHeaderIndices.includes(index) };
  });
  const mounted = frames.toSorted((a, b) => a.isSticky - b.isSticky);
  return mounted.slice(maintainVisibleContentPosition.minIndexForVisible).find(({ end }) => end > y).name;
}

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

test('a phone holds the head still at the top, and further down the row in view', () => {
  render(list(rows));
  expect(anchorAt(0, { head: 250 })).toBe('head');
  for (const index of [1, 40, 150]) {
    scrollTo(index * HEIGHT + 10);
    expect(anchorAt(index * HEIGHT + 10)).toBe(rows[index].flight.number);
  }
  expect(screen.getAllByText(/^J2/).length).toBeLessThan(40);
});

test('a filter scrolls to the same flight, and again once the phone has mounted the new rows', () => {
  render(list(rows));
  scrollTo(100 * HEIGHT + 10);
  const scroll = screen.UNSAFE_getByType(ScrollView).instance.scrollTo;
  scroll.mockClear();
  const everyOther = rows.filter((_, index) => index % 2 === 0);
  screen.rerender(list(everyOther, 'T1'));
  const place = { y: 50 * HEIGHT + 10, animated: false };
  expect(scroll).toHaveBeenLastCalledWith(place);
  expect(screen.getByText('J2 101')).toBeTruthy();
  scroll.mockClear();
  act(() => jest.advanceTimersByTime(20));
  expect(scroll).toHaveBeenLastCalledWith(place);
});
