import {observer} from 'mobx-react';
import {useCallback, useDeferredValue} from 'react';
import {View} from 'react-native';
import {trimTrailingBlankLines} from '../../formats/markdown/line';
import {blockStyles} from './block_styles';
import {StaticLine} from './static_line';
import {useOpenUrl} from './use_open_url';

const FIRST_RENDER_LINE_COUNT = 60;

/** One block in read mode, where links open and checkboxes toggle. */
export const ReadBlock = observer(function ReadBlock({editor, index}) {
  const openUrl = useOpenUrl();
  const toggleCheckbox = useCallback(
    lineIndex => editor.text.toggleCheckbox(lineIndex),
    [editor],
  );
  const {firstIndex, lines} = editor.blocks[index];
  // A long block shows its first lines at once, and the rest in the background.
  const lineCount = useDeferredValue(Infinity, FIRST_RENDER_LINE_COUNT);
  const shownLines = trimTrailingBlankLines(lines).slice(0, lineCount);
  return (
    <View style={shownLines.length > 0 ? blockStyles.text : blockStyles.gap}>
      {shownLines.map((line, lineIndex) => (
        <StaticLine
          key={lineIndex}
          line={line}
          lineIndex={firstIndex + lineIndex}
          onToggle={editor.isReadOnly ? undefined : toggleCheckbox}
          onOpenUrl={openUrl}
        />
      ))}
    </View>
  );
});
