import {StyleSheet, View} from 'react-native';
import {TEXT_MARGIN} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';

/** The title row of a sheet, with Cancel if it has `onCancel`, then `children`. */
export function SheetHeader({title, subtitle, onCancel, children}) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="sheetTitle"
          role="heading"
          numberOfLines={2}
          isCompact>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            isCompact>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onCancel && (
        <Button label="Cancel" variant="quiet" onPress={() => onCancel()} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: TEXT_MARGIN,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {flex: 1},
});
