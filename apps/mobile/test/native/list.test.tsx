// Typing in a search replaces the data while the list scrolls. FlashList survives that only with its patch.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

import { List } from '@/ui/kit/list';

const names = (count) => Array.from({ length: count }, (_, i) => `row ${i}`);
const row = ({ item }) => <Text>{item.toUpperCase()}</Text>;
const SIZE = { width: 400, height: 900 };

test('a row that reports its size after it has left the list is ignored', async () => {
  await render(<List data={names(40)} renderItem={row} />);
  const { onLayout } = screen.getByText('ROW 5').parent.props;
  await screen.rerender(<List data={names(1)} renderItem={row} />);
  await act(() => onLayout({ nativeEvent: { layout: SIZE } }));
  expect(screen.getAllByText(/^ROW/)).toHaveLength(1);
});

test.each([
  [40, 1],
  [2, 40],
])('a list of %i scrolls while its change to %i rows is half drawn', async (before, after) => {
  const { promise: drawn, resolve: finish } = Promise.withResolvers();
  const Rest = ({ data }) => (data.length === after ? use(drawn) : null);
  function Results({ ref }) {
    const [data, setData] = useState(() => names(before));
    useImperativeHandle(ref, () => setData);
    return (
      <Suspense>
        <List testID="list" data={data} renderItem={row} />
        <Rest data={data} />
      </Suspense>
    );
  }
  const setData = { current: null };
  await render(<Results ref={setData} />);
  await act(() => startTransition(() => setData.current(names(after))));
  for (const y of [700, 0]) {
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize: SIZE, layoutMeasurement: SIZE };
    await fireEvent.scroll(screen.getByTestId('list'), { nativeEvent });
  }
  await act(() => finish(null));
  expect(screen.getByText('ROW 0')).toBeOnTheScreen();
  expect(screen.queryByText('ROW 2') !== null).toBe(after > 2);
});
