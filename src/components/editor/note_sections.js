import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {NoteSection} from './note_section';
import {useRemoveToken} from './use_remove_token';

/** The note's sections, as direct children of the scroll view. */
export const NoteSections = observer(function NoteSections({
  editor,
  sectionMounter,
}) {
  const removeToken = useRemoveToken(editor);
  useEffect(
    () => editor.removalRequestEmitter.subscribe(removeToken),
    [editor, removeToken],
  );

  return editor.sections.map((section, index) => (
    <NoteSection
      key={section.input.key}
      editor={editor}
      section={section}
      index={index}
      sectionMounter={sectionMounter}
      onRemoveToken={removeToken}
    />
  ));
});
