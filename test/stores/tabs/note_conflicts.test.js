import {findNote, openNoteAt} from '../../support/note_helpers';
import {NOTE_PATH, NOTE_TEXT, openTestTab} from '../../support/open_test_tab';

/** Opens the note and its tab, and then changes the note's file from outside. */
async function createAppWithChangedNote() {
  const app = await openTestTab();
  const noteDocument = await openNoteAt(app, NOTE_PATH);
  app.files.write(NOTE_PATH, `${NOTE_TEXT}outside\n`);
  return {...app, noteDocument};
}

describe('the conflict copy of a note', () => {
  it('shows the later edits of a tab that was open', async () => {
    const {noteDocument, tabDocument, editor, tabStore} =
      await createAppWithChangedNote();
    noteDocument.setBody(`${NOTE_TEXT}inside\n`);
    await noteDocument.save();

    editor.setName('Edited riff');
    await tabStore.closeTab(tabDocument);

    expect(noteDocument.title).toBe('ferry (conflict)');
    const [tabId] = noteDocument.note.tabIds;
    expect((await tabStore.readTab(tabId)).name).toBe('Edited riff');
  });

  it('references the tab whose insertion caused the conflict', async () => {
    const app = await createAppWithChangedNote();

    const tabId = await app.tabStore.insertTab(app.noteDocument.note);

    expect(findNote(app, 'ferry-conflict.md').tabIds).toContain(tabId);
  });
});
