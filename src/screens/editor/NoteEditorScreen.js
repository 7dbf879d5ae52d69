import {useState} from 'react';
import {EditorBody} from '../../components/editor/editor_body';
import {EditorHeader} from '../../components/editor/editor_header';
import {ReadOnlyBanner} from '../../components/editor/read_only_banner';
import {UnopenedNote} from '../../components/editor/unopened_note';
import {useNoteEditor} from '../../components/editor/use_note_editor';
import {
  NavigationBackButton,
  NavigationBar,
} from '../../components/layout/navigation_bar';
import {Screen} from '../../components/layout/screen';
import {useServices} from '../../components/services_context';

export function NoteEditorScreen({navigation, route}) {
  const {noteKey, isNew = false} = route.params;
  const {noteStore} = useServices();
  const [note] = useState(() => noteStore.getNote(noteKey));
  const {editor, error, retry} = useNoteEditor(note);

  async function goBack() {
    await editor?.finishEditing();
    // A second press can arrive while the first one waits for the input.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const backButton = <NavigationBackButton title="Notes" onPress={goBack} />;
  if (!editor) {
    return (
      <Screen header={<NavigationBar leading={backButton} />}>
        <UnopenedNote note={note} error={error} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen header={<EditorHeader editor={editor} leading={backButton} />}>
      <ReadOnlyBanner noteDocument={editor.noteDocument} />
      <EditorBody editor={editor} shouldFocusTitle={isNew} />
    </Screen>
  );
}
