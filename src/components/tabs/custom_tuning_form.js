import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {
  MAX_STRING_COUNT,
  MIN_STRING_COUNT,
  transposePitch,
} from '../../formats/tabs/tunings';
import {CARD_RADIUS} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {FormSheet} from '../sheets/form_sheet';

const PERFECT_FOURTH_SEMITONES = 5;

function PitchRow({stringNumber, pitch, onChange}) {
  const styles = useStyles();
  const lowerPitch = transposePitch(pitch, -1);
  const higherPitch = transposePitch(pitch, 1);
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{`String ${stringNumber}`}</AppText>
      <View style={styles.stepper}>
        <IconButton
          label={`Lower string ${stringNumber} from ${pitch}`}
          icon={Minus}
          color="text"
          isDisabled={!lowerPitch}
          onPress={() => onChange(lowerPitch)}
        />
        <AppText isStrong isCompact style={styles.pitch}>
          {pitch}
        </AppText>
        <IconButton
          label={`Raise string ${stringNumber} from ${pitch}`}
          icon={Plus}
          color="text"
          isDisabled={!higherPitch}
          onPress={() => onChange(higherPitch)}
        />
      </View>
    </View>
  );
}

/** Sets the number of strings and the pitch of each. */
export function CustomTuningForm({initialTuning, onSubmit, onCancel}) {
  const styles = useStyles();
  const [tuning, setTuning] = useState(initialTuning);

  function setPitch(stringIndex, pitch) {
    setTuning(
      tuning.map((old, index) => (index === stringIndex ? pitch : old)),
    );
  }

  function addString() {
    const lowestPitch = tuning.at(-1);
    const pitch = transposePitch(lowestPitch, -PERFECT_FOURTH_SEMITONES);
    setTuning([...tuning, pitch ?? lowestPitch]);
  }

  return (
    <FormSheet
      title="Custom tuning"
      submitLabel="Save"
      onSubmit={() => onSubmit(tuning)}
      onCancel={onCancel}>
      <View style={styles.rows}>
        {tuning.map((pitch, index) => (
          <PitchRow
            key={index}
            stringNumber={index + 1}
            pitch={pitch}
            onChange={newPitch => setPitch(index, newPitch)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Remove low string"
          isDisabled={tuning.length === MIN_STRING_COUNT}
          onPress={() => setTuning(tuning.slice(0, -1))}
        />
        <Button
          label="Add low string"
          isDisabled={tuning.length === MAX_STRING_COUNT}
          onPress={addString}
        />
      </View>
    </FormSheet>
  );
}

const useStyles = createStyleHook(colors => ({
  rows: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.fill,
  },
  pitch: {width: 56, textAlign: 'center'},
  buttons: {
    marginHorizontal: -8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
