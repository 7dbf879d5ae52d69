import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Fragment, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {TEXT_MARGIN, TOUCH_TARGET} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

/** The path from the storage root to `directoryPath`, with tappable ancestors. */
export function Breadcrumb({rootLabel, directoryPath, onSelect}) {
  const scrollRef = useRef(null);
  const names = directoryPath === '' ? [] : directoryPath.split('/');
  const labels = [rootLabel, ...names];
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({animated: false})
      }
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {labels.slice(0, -1).map((label, depth) => (
        <Fragment key={depth}>
          <Touchable
            label={label}
            onPress={() => onSelect(names.slice(0, depth).join('/'))}
            style={styles.ancestor}>
            <AppText variant="secondary" color="accent" isStrong isCompact>
              {label}
            </AppText>
          </Touchable>
          <Icon icon={ChevronRight} color="textSecondary" size={15} />
        </Fragment>
      ))}
      <AppText variant="secondary" color="textSecondary" isCompact>
        {labels.at(-1)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The targets extend into the header's margin below its title.
  bar: {height: TOUCH_TARGET, marginTop: -6, flexGrow: 0, flexShrink: 0},
  content: {paddingHorizontal: TEXT_MARGIN, alignItems: 'center', gap: 4},
  ancestor: {
    height: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
