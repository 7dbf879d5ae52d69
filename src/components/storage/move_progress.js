import {StyleSheet, View} from 'react-native';
import {LOCATION_NAMES} from '../../stores/location/location_messages';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../controls/progress_bar';

/** Shows the location store's `progress`. */
export function MoveProgress({progress, onCancel}) {
  const {destination, phase, doneCount, totalCount} = progress;
  const label = {
    prepare: 'Getting ready…',
    download: 'Downloading from iCloud…',
    move: `Moving to ${LOCATION_NAMES[destination]}…`,
  }[phase];
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="secondary" aria-live="polite" style={styles.label}>
          {label}
        </AppText>
        {totalCount > 0 && (
          <AppText variant="secondary" color="textSecondary" isTabular>
            {doneCount} of {totalCount}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={label}
        fraction={totalCount > 0 ? doneCount / totalCount : 0}
      />
      {phase === 'download' && (
        <Button label="Cancel" style={styles.cancel} onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 8},
  texts: {flexDirection: 'row', gap: 12},
  label: {flex: 1},
  cancel: {alignSelf: 'flex-end', marginRight: -8, marginBottom: -12},
});
