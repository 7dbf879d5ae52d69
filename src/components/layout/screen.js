import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../../theme/theme_context';
import {BannerList} from '../messages/banner_list';

/**
 * The frame of every screen: its `header`, the banners, then its content. The
 * content handles the bottom inset, so that a bar can extend under it.
 */
export function Screen({header, children}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      {header}
      <BannerList />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
