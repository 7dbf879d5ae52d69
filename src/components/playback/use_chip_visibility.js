import {NavigationContext} from '@react-navigation/native';
import {useContext, useId, useLayoutEffect, useRef} from 'react';
import {KeyboardController} from 'react-native-keyboard-controller';
import {measureView} from '../layout/measure_view';
import {useServices} from '../services_context';
import {ChipViewportContext} from './chip_viewport';

// The keyboard, and text that grows above a chip, move it with no scroll event.
const MEASURE_INTERVAL_MS = 400;

async function isInsideViewport(chipView, viewportView) {
  const [chip, viewport] = await Promise.all(
    [chipView, viewportView].map(measureView),
  );
  const middle = chip.top + chip.height / 2;
  // The keyboard covers the viewport without resizing it.
  const keyboardHeight = KeyboardController.isVisible()
    ? KeyboardController.state().height
    : 0;
  return (
    middle > viewport.top &&
    middle < viewport.top + viewport.height - keyboardHeight
  );
}

/**
 * Returns the ref for a chip's view. While `isActive`, it tells the playback
 * store whether the chip is on screen, which decides on the player bar.
 */
export function useChipVisibility(isActive) {
  const {playbackStore} = useServices();
  const viewport = useContext(ChipViewportContext);
  const navigation = useContext(NavigationContext);
  const chipRef = useRef(null);
  const chipKey = useId();

  useLayoutEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isCurrent = true;
    const setVisible = isVisible =>
      playbackStore.setChipVisible(chipKey, isCurrent && isVisible);

    async function updateVisibility() {
      setVisible(
        navigation.isFocused() &&
          (!viewport ||
            (await isInsideViewport(
              chipRef.current,
              viewport.viewportRef.current,
            ))),
      );
    }

    // A chip usually becomes active by a tap, so it starts out as visible.
    setVisible(navigation.isFocused());
    const timer = setInterval(updateVisibility, MEASURE_INTERVAL_MS);
    const disposers = [
      navigation.addListener('focus', updateVisibility),
      navigation.addListener('blur', updateVisibility),
      viewport?.scrollEmitter.subscribe(updateVisibility),
    ];
    return () => {
      setVisible(false);
      isCurrent = false;
      clearInterval(timer);
      disposers.forEach(dispose => dispose?.());
    };
  }, [chipKey, isActive, navigation, playbackStore, viewport]);

  return chipRef;
}
