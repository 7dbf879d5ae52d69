import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {ListRow} from '../layout/list_row';
import {SheetHeader} from '../sheets/sheet_header';

export const RECORDING_QUALITY_OPTIONS = {
  standard: {
    title: 'Standard',
    subtitle: '44.1 kHz. Smaller files, good for ideas.',
  },
  high: {title: 'High', subtitle: '48 kHz. More detail, good for demos.'},
};

/** Closes with the chosen key of RECORDING_QUALITY_OPTIONS. */
export function RecordingQualitySheet({currentQuality, onClose}) {
  return (
    <>
      <SheetHeader title="Recording quality" subtitle="For new recordings">
        <Button label="Cancel" variant="quiet" onPress={() => onClose()} />
      </SheetHeader>
      <View role="radiogroup" style={styles.rows}>
        {Object.entries(RECORDING_QUALITY_OPTIONS).map(
          ([quality, option], index) => (
            <ListRow
              key={quality}
              {...option}
              isFirst={index === 0}
              isChecked={quality === currentQuality}
              onPress={() => onClose(quality)}
            />
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({rows: {padding: 4}});
