import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ReadBlock} from './read_block';
import {TextBlock} from './text_block';
import {TokenRow} from './token_row';
import {useRemoveToken} from './use_remove_token';

/** The note's blocks and chips, as direct children of the scroll view. */
export const NoteBlocks = observer(function NoteBlocks({editor, scrollWindow}) {
  const removeToken = useRemoveToken(editor);
  useEffect(
    () => editor.removalRequestEmitter.subscribe(removeToken),
    [editor, removeToken],
  );

  const {sections} = editor;
  const lastIndex = sections.length - 1;
  return sections.flatMap(({input, token, tokenKey}, index) => [
    editor.isReadMode ? (
      <ReadBlock key={input.key} editor={editor} index={index} />
    ) : (
      <TextBlock
        key={input.key}
        editor={editor}
        input={input}
        index={index}
        isOnlyBlock={lastIndex === 0}
        scrollWindow={scrollWindow}
      />
    ),
    token && (
      <TokenRow
        key={tokenKey}
        editor={editor}
        type={token.type}
        id={token.id}
        tokenKey={tokenKey}
        canMoveUp={index > 0 || input.content.hasText}
        canMoveDown={
          index < lastIndex - 1 || sections[lastIndex].input.content.hasText
        }
        onRemove={removeToken}
      />
    ),
  ]);
});
