import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height when it last showed, and the `onLayout` that measures it. */
export function useHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight((last) => Math.round(nativeEvent.layout.height) || last)];
}
