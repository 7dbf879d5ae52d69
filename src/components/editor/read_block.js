import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {trimTrailingBlankLines} from '../../formats/markdown/line';
import {StaticLine} from './static_line';
import {useOpenUrl} from './use_open_url';

/** The lines of one block in read mode, where links open and checkboxes toggle. */
export const ReadBlock = observer(function ReadBlock({editor, index}) {
  const openUrl = useOpenUrl();
  const toggleCheckbox = useCallback(
    lineIndex => editor.text.toggleCheckbox(lineIndex),
    [editor],
  );
  const {firstIndex, lines} = editor.blocks[index];
  return trimTrailingBlankLines(lines).map((line, lineIndex) => (
    <StaticLine
      key={lineIndex}
      line={line}
      lineIndex={firstIndex + lineIndex}
      onToggle={editor.isReadOnly ? undefined : toggleCheckbox}
      onOpenUrl={openUrl}
    />
  ));
});
