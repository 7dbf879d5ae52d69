import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_MARGIN, CARD_RADIUS} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {useServices} from '../services_context';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const TOP_MARGIN = 6;

/** The current toast. It is over the header, clear of banners, sheets and the keyboard. */
export const Toast = observer(function Toast() {
  const {messageStore} = useServices();
  const {toast} = messageStore;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => messageStore.dismissToast(),
      BASE_DURATION_MS + toast.text.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [messageStore, toast]);

  return (
    toast && (
      <View style={[styles.container, {top: insets.top + TOP_MARGIN}]}>
        <View style={styles.toast}>
          <AppText variant="secondary" color="background" isStrong>
            {toast.text}
          </AppText>
        </View>
      </View>
    )
  );
});

const useStyles = createStyleHook(colors => ({
  container: {
    position: 'absolute',
    left: CARD_MARGIN,
    right: CARD_MARGIN,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.text,
  },
}));
