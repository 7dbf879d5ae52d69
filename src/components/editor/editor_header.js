import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react';
import {KeyboardController} from 'react-native-keyboard-controller';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {MenuButton} from '../controls/menu_button';
import {NavigationBar} from '../layout/navigation_bar';
import {useNoteActions} from '../notes/use_note_actions';
import {useServices} from '../services_context';
import {useImportActions} from '../share/use_import_actions';
import {useShareActions} from '../share/use_share_actions';

const MoreMenu = observer(function MoreMenu({editor}) {
  const {clipboard, messageStore} = useServices();
  const {insertPickedRecording} = useImportActions();
  const noteActions = useNoteActions();
  const navigation = useNavigation();
  const {note} = editor.noteDocument;

  async function copyAllText() {
    clipboard.setString(await editor.text.readAllText());
    messageStore.showToast('Copied');
  }

  async function insertRecording() {
    await editor.flushEdits();
    editor.caret.holdInsertionPoint({shouldRefocus: true});
    insertPickedRecording(note);
  }

  async function deleteNote() {
    await editor.noteDocument.save();
    if (await noteActions.deleteNote(editor.noteDocument.note)) {
      navigation.goBack();
    }
  }

  const isEditable = !editor.isReadOnly;
  const actions = [
    isEditable && {
      title: 'Undo',
      symbol: 'arrow.uturn.backward',
      isDisabled: !editor.canUndo,
      onPress: () => editor.undo(),
    },
    isEditable && {
      title: 'Redo',
      symbol: 'arrow.uturn.forward',
      isDisabled: !editor.history.canRedo,
      onPress: () => editor.redo(),
    },
    isEditable &&
      editor.hasChecklist && {
        title: 'Uncheck all',
        symbol: 'checklist.unchecked',
        isDisabled: !editor.hasCheckedItem,
        onPress: () => editor.text.uncheckAll(),
      },
    {title: 'Copy all text', symbol: 'doc.on.doc', onPress: copyAllText},
    isEditable && {
      title: 'Insert a recording',
      symbol: 'waveform.badge.plus',
      onPress: insertRecording,
    },
    {
      title: 'Move to folder',
      symbol: 'folder',
      onPress: () => noteActions.moveNote(note),
    },
    {
      title: 'Delete note',
      symbol: 'trash',
      isDestructive: true,
      onPress: deleteNote,
    },
  ];
  return (
    <MenuButton
      label="More"
      icon={CircleEllipsis}
      actions={actions.filter(Boolean)}
    />
  );
});

/** The header of an open note. It has Done in place of Read mode while editing. */
export const EditorHeader = observer(function EditorHeader({editor, leading}) {
  const {getNoteShareActions} = useShareActions();
  const {isEditing} = editor.caret;

  async function finishEditing() {
    await editor.finishEditing();
    KeyboardController.dismiss();
  }

  async function toggleReadMode() {
    await editor.finishEditing();
    editor.setReadMode(!editor.isReadMode);
  }

  return (
    <NavigationBar leading={leading}>
      {!isEditing && !editor.isReadOnly && (
        <IconButton
          label="Read mode"
          icon={BookOpen}
          aria-selected={editor.isReadMode}
          background={editor.isReadMode ? 'accentTint' : undefined}
          onPress={toggleReadMode}
        />
      )}
      <MenuButton
        label="Share"
        icon={Share}
        actions={getNoteShareActions(editor.noteDocument.note)}
      />
      <MoreMenu editor={editor} />
      {isEditing && <Button label="Done" onPress={finishEditing} />}
    </NavigationBar>
  );
});
