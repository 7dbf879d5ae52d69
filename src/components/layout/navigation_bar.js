import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, TOUCH_TARGET} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

/** The header of a pushed screen: `leading` at the left, `children` at the right. */
export function NavigationBar({leading, children}) {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>{leading}</View>
      {children}
    </View>
  );
}

export function NavigationBackButton({title, onPress}) {
  return (
    <Touchable label="Back" onPress={onPress} style={styles.back}>
      <Icon icon={ChevronLeft} color="accent" size={28} />
      <AppText
        color="accent"
        numberOfLines={1}
        isCompact
        style={styles.backTitle}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    marginBottom: 4,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  leading: {flex: 1, flexDirection: 'row'},
  back: {
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backTitle: {flexShrink: 1, paddingRight: 8},
});
