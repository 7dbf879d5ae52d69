import {ListRow} from '../layout/list_row';
import {ListSheet} from '../sheets/list_sheet';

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
    <ListSheet
      title="Recording quality"
      subtitle="For new recordings"
      onCancel={onClose}>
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
    </ListSheet>
  );
}
