import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import Guitar from 'lucide-react-native/icons/guitar';
import {formatLength} from '../../utils/duration';
import {ListRow} from '../layout/list_row';
import {ListSheet} from '../sheets/list_sheet';

function getRows({token, name, durationMs, problem}) {
  if (token.type === 'audio') {
    const subtitle = `Recording, ${problem ?? formatLength(durationMs)}`;
    return [{format: 'file', icon: AudioLines, title: name, subtitle}];
  }
  const textRow = {format: 'text', icon: Guitar, title: name};
  return problem
    ? [{...textRow, subtitle: `Tab, ${problem}`}]
    : [
        {...textRow, subtitle: 'Tab as text'},
        {format: 'file', icon: FileMusic, title: name, subtitle: 'Tab file'},
      ];
}

/** Lists `mediaItems`, and closes with the chosen {token, format}. */
export function MediaPickerSheet({mediaItems, onClose}) {
  return (
    <ListSheet title="Recording or tab" onCancel={onClose}>
      {mediaItems.flatMap((item, itemIndex) =>
        getRows(item).map(({format, ...row}, rowIndex) => (
          <ListRow
            key={`${itemIndex}.${format}`}
            {...row}
            isFirst={itemIndex === 0 && rowIndex === 0}
            isDisabled={format === 'text' ? !item.tab : !item.isAvailable}
            onPress={() => onClose({token: item.token, format})}
          />
        )),
      )}
    </ListSheet>
  );
}
