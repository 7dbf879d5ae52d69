import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {useServices} from '../services_context';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

/**
 * The current toast, which a tap dismisses. It covers the whole header, the one
 * area that is clear of banners, sheets and the keyboard.
 */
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
      <Touchable
        label={toast.text}
        accessibilityHint="Dismisses this message"
        onPress={() => messageStore.dismissToast()}
        style={[styles.toast, {top: insets.top}]}>
        <AppText color="background" isStrong isCompact style={styles.text}>
          {toast.text}
        </AppText>
        <Icon icon={X} color="background" size={18} />
      </Touchable>
    )
  );
});

const useStyles = createStyleHook(colors => ({
  toast: {
    position: 'absolute',
    left: 8,
    right: 8,
    zIndex: 2,
    minHeight: HEADER_HEIGHT,
    paddingVertical: 10,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: 16,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  text: {flex: 1},
}));
