import {reaction} from 'mobx';
import {useEffect, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {getRevealOffset} from './grid_metrics';

/**
 * Returns the list props that keep the selection in view, and the playhead
 * until the user scrolls or edits during playback.
 */
export function useGridScroll({draft, player, metrics}) {
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const isFollowingPlayheadRef = useRef(false);
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    let frameId = null;

    function scrollToCell({columnIndex, stringIndex}) {
      const offset = getRevealOffset({
        metrics,
        offset: offsetRef.current,
        rowIndex: draft.columns.findRowIndex(columnIndex),
        stringIndex,
      });
      const distance = Math.abs(offset - offsetRef.current);
      if (distance >= 1) {
        const animated = isAnimated && distance <= 2 * metrics.rowHeight;
        listRef.current.scrollToOffset({offset, animated});
      }
    }

    // A row that the same change added has no layout before the next frame.
    function revealCell(cell) {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => scrollToCell(cell));
    }

    const disposers = [
      reaction(
        () => draft.selection,
        selection => {
          isFollowingPlayheadRef.current = false;
          revealCell(selection);
        },
      ),
      reaction(
        () => player.playheadIndex,
        (columnIndex, previousIndex) => {
          isFollowingPlayheadRef.current ||= previousIndex === null;
          if (isFollowingPlayheadRef.current) {
            revealCell(
              columnIndex === null
                ? draft.selection
                : {columnIndex, stringIndex: 0},
            );
          }
        },
      ),
    ];
    revealCell(draft.selection);
    return () => {
      cancelAnimationFrame(frameId);
      disposers.forEach(dispose => dispose());
    };
  }, [draft, isAnimated, metrics, player]);

  return {
    ref: listRef,
    scrollEventThrottle: 16,
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag() {
      isFollowingPlayheadRef.current = false;
    },
  };
}
