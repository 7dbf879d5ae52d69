import {useState} from 'react';

/** Returns [width, onLayout]. `width` is 0 until the first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({nativeEvent}) => setWidth(nativeEvent.layout.width)];
}
