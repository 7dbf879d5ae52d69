import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {LinkSheet} from './link_sheet';

/** Returns the toolbar actions that put a link, recording or tab at the caret. */
export function useInsertActions(editor) {
  const {messageStore, recorderStore, tabStore} = useServices();
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isInsertingTabRef = useRef(false);

  async function editLink() {
    const caretInput = editor.caret.input;
    const target = await editor.text.readLinkTarget();
    const link = await showSheet(LinkSheet, {range: target.range});
    if (link) {
      editor.text.setLink(target, link);
    } else if (caretInput) {
      editor.caret.moveTo(caretInput);
    }
  }

  async function startRecording() {
    await editor.flushEdits();
    editor.caret.holdInsertionPoint({shouldRefocus: true});
    recorderStore.startRecording({note: editor.noteDocument.note});
  }

  async function insertTab() {
    if (isInsertingTabRef.current) {
      return;
    }
    isInsertingTabRef.current = true;
    try {
      await editor.flushEdits();
      editor.caret.holdInsertionPoint({shouldRefocus: false});
      editor.caret.release();
      const {note} = editor.noteDocument;
      const tabId = await tabStore.insertTab(note);
      navigation.navigate('TabEditor', {tabId, noteKey: note.key});
    } catch (error) {
      messageStore.showError(error, 'Couldn’t create the tab.');
    } finally {
      isInsertingTabRef.current = false;
    }
  }

  return {editLink, startRecording, insertTab};
}
