import {useState} from 'react';
import {
  findTuningPreset,
  formatTuning,
  TUNING_PRESETS,
} from '../../formats/tabs/tunings';
import {ListRow} from '../layout/list_row';
import {ListSheet} from '../sheets/list_sheet';
import {CustomTuningForm} from './custom_tuning_form';

// An en space: the font's own space is too narrow to separate the names.
const NOTE_SEPARATOR = '\u2002';

/** Picks a preset or a custom tuning, and passes it to `onClose`. */
export function TuningSheet({tuning, onClose}) {
  const [isCustomizing, setIsCustomizing] = useState(false);
  const currentPreset = findTuningPreset(tuning);

  if (isCustomizing) {
    return (
      <CustomTuningForm
        initialTuning={tuning}
        onSubmit={onClose}
        onCancel={() => setIsCustomizing(false)}
      />
    );
  }
  return (
    <ListSheet title="Tuning" onCancel={onClose}>
      {TUNING_PRESETS.map((preset, index) => (
        <ListRow
          key={preset.name}
          title={preset.name}
          subtitle={formatTuning(preset.tuning, NOTE_SEPARATOR)}
          isChecked={preset === currentPreset}
          isFirst={index === 0}
          onPress={() => onClose(preset.tuning)}
        />
      ))}
      <ListRow
        title="Custom"
        subtitle={
          currentPreset
            ? 'Set each string’s pitch'
            : formatTuning(tuning, NOTE_SEPARATOR)
        }
        isChecked={currentPreset ? undefined : true}
        onPress={() => setIsCustomizing(true)}
      />
    </ListSheet>
  );
}
