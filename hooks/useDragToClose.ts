import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const CLOSING_DISTANCE = 80;

/** Returns the props for a sheet's handle, and the distance by which it is dragged down. */
export function useDragToClose(onClose: () => void): { dragOffset: Animated.Value; handleProps: ViewProps } {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);
  const getDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - startYRef.current);

  return {
    dragOffset,
    handleProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => void (startYRef.current = nativeEvent.pageY),
      onResponderMove: (event) => dragOffset.setValue(getDistance(event)),
      onResponderTerminationRequest: () => false,
      onResponderTerminate: () => dragOffset.setValue(0),
      onResponderRelease(event) {
        dragOffset.setValue(0);
        if (getDistance(event) > CLOSING_DISTANCE) onClose();
      },
    },
  };
}
