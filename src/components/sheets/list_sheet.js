import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {CARD_MARGIN, TEXT_MARGIN} from '../../theme/metrics';
import {SheetHeader} from './sheet_header';

/** The horizontal padding that aligns a ListRow with the title of a sheet. */
export const ROW_INSET = TEXT_MARGIN - CARD_MARGIN;

/** The layout of a sheet whose `children` are ListRows. */
export function ListSheet({children, ...headerProps}) {
  return (
    <>
      <SheetHeader {...headerProps} />
      <ScrollView contentContainerStyle={styles.rows}>{children}</ScrollView>
    </>
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: ROW_INSET}});
