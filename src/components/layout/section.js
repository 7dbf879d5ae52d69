import {StyleSheet, View} from 'react-native';
import {CARD_MARGIN, TEXT_MARGIN} from '../../theme/metrics';
import {AppText} from '../controls/app_text';

export function SectionHeading({children}) {
  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      role="heading"
      isStrong
      style={styles.heading}>
      {children}
    </AppText>
  );
}

/** A titled group of a scrolling screen, with `children` as its cards. */
export function Section({title, footnote, children}) {
  return (
    <View style={styles.section}>
      <SectionHeading>{title}</SectionHeading>
      <View style={styles.content}>{children}</View>
      {footnote ? (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: 8},
  heading: {paddingHorizontal: TEXT_MARGIN, paddingTop: 8, paddingBottom: 5},
  content: {marginHorizontal: CARD_MARGIN},
  footnote: {marginHorizontal: TEXT_MARGIN, marginTop: 6},
});
