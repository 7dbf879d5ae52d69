import {useContext, useEffect, useRef, useState} from 'react';
import {measureView} from '../layout/measure_view';
import {ChipViewportContext} from '../playback/chip_viewport';

// About three phone screens of preview rows. The middle one is the viewport.
const MOUNTED_ROW_COUNT = 24;

/**
 * Picks the rows to mount of a chip that can be far taller than the note's
 * viewport. Returns {rowsRef, start, end}; `rowsRef` goes on the rows' parent.
 */
export function useNearbyRows({rowCount, rowHeight}) {
  const viewport = useContext(ChipViewportContext);
  const rowsRef = useRef(null);
  const [middleIndex, setMiddleIndex] = useState(0);
  const maxStart = Math.max(rowCount - MOUNTED_ROW_COUNT, 0);

  useEffect(() => {
    if (maxStart === 0) {
      return undefined;
    }
    async function updateMiddleIndex() {
      const [rowsBox, viewportBox] = await Promise.all(
        [rowsRef.current, viewport.viewportRef.current].map(measureView),
      );
      const middleY = viewportBox.top + viewportBox.height / 2 - rowsBox.top;
      setMiddleIndex(Math.floor(middleY / rowHeight));
    }
    updateMiddleIndex();
    return viewport.scrollEmitter.subscribe(updateMiddleIndex);
  }, [maxStart, rowHeight, viewport]);

  const start = Math.min(
    Math.max(middleIndex - MOUNTED_ROW_COUNT / 2, 0),
    maxStart,
  );
  return {rowsRef, start, end: start + MOUNTED_ROW_COUNT};
}
