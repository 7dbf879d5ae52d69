import {StyleSheet, View} from 'react-native';
import {CARD_MARGIN, HEADER_HEIGHT, TEXT_MARGIN} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

/** The header of a top-level screen, with `children` as its buttons. */
export function LargeHeader({title, children}) {
  return (
    <View style={styles.header}>
      <AppText
        variant="screenTitle"
        role="heading"
        numberOfLines={1}
        isCompact
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingTop: 8,
    paddingLeft: TEXT_MARGIN,
    paddingRight: CARD_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
  },
  title: {flex: 1, paddingTop: 2},
});
