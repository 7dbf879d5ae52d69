import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {createStyleHook} from '../../theme/theme_context';
import {useAndroidBack} from '../controls/use_android_back';

const STATUS_BAR_GAP = 16;

/**
 * A bottom sheet that opens when it mounts and closes when `isOpen` turns
 * false. `onClosed` runs after the closing animation.
 *
 * It is not a native modal: iOS presents one of those at a time, which would
 * block a second sheet, and it would cover the toast.
 */
export function Sheet({
  isOpen,
  isDismissible = true,
  backdropOpacity = 0.35,
  onClosed,
  children,
}) {
  const styles = useStyles();
  const sheetRef = useRef(null);

  // The library lets Back reach the navigator when it does not close the sheet.
  useAndroidBack(!isDismissible);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <View
      aria-modal
      onAccessibilityEscape={() => isDismissible && sheetRef.current.hide()}
      style={styles.layer}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        animated={!useReducedMotion()}
        gestureEnabled={isDismissible}
        onRequestClose={() => isDismissible}
        onClose={onClosed}
        defaultOverlayOpacity={backdropOpacity}
        backdropProps={
          isDismissible
            ? {role: 'button', 'aria-label': 'Close'}
            : {accessible: false}
        }
        containerStyle={styles.container}
        indicatorStyle={styles.indicator}>
        <View
          role="dialog"
          style={[styles.content, !isDismissible && styles.withoutIndicator]}>
          {children}
        </View>
      </ActionSheet>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // The library sizes a sheet to this layer less the top inset, whatever its
  // maxHeight, and extends the backdrop above it.
  layer: {...StyleSheet.absoluteFill, top: STATUS_BAR_GAP, zIndex: 1},
  container: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  indicator: {
    width: 36,
    height: 5,
    marginTop: 8,
    backgroundColor: colors.inactive,
  },
  content: {flexShrink: 1, paddingBottom: 16},
  withoutIndicator: {paddingTop: 18},
}));
