import Trash from 'lucide-react-native/icons/trash-2';
import {useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {CARD_MARGIN} from '../../theme/metrics';
import {IconButton} from '../controls/icon_button';

/**
 * Reveals a delete button when `children(isRevealed)` is swiped left. The rows
 * of one list share `openRowRef`, so that only one of them is open.
 */
export function SwipeToDelete({itemKey, openRowRef, onDelete, children}) {
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  // The list recycles this row for other items.
  useLayoutEffect(() => {
    if (openRowRef.current === swipeableRef.current) {
      openRowRef.current = null;
      swipeableRef.current.reset();
      setIsRevealed(false);
    }
  }, [itemKey, openRowRef]);

  function revealButton() {
    if (openRowRef.current !== swipeableRef.current) {
      openRowRef.current?.close();
      openRowRef.current = swipeableRef.current;
    }
    setIsRevealed(true);
  }

  function deleteItem() {
    swipeableRef.current.close();
    onDelete();
  }

  // A closed row has no button, so screen readers do not stop on one per row.
  const renderButton = () => (
    <View style={styles.action}>
      {isRevealed && (
        <IconButton
          label="Delete"
          icon={Trash}
          size={52}
          color="onAccent"
          background="danger"
          onPress={deleteItem}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderButton}
      onSwipeableOpenStartDrag={revealButton}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.row}>
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: CARD_MARGIN},
  action: {
    width: 68,
    paddingRight: CARD_MARGIN,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
