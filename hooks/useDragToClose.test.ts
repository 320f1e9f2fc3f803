import { renderHook } from '@testing-library/react-native';

import { useDragToClose } from './useDragToClose';

test.each([
  [120, 1],
  [30, 0],
  [-120, 0],
])('a drag by %i points calls onClose %i times', (distance, expectedCallCount) => {
  const onClose = jest.fn();
  const { handleProps } = renderHook(() => useDragToClose(onClose)).result.current;

  handleProps.onResponderGrant({ nativeEvent: { pageY: 400 } });
  handleProps.onResponderRelease({ nativeEvent: { pageY: 400 + distance } });

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
