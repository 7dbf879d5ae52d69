import {TabEditor} from '../../src/stores/tabs/TabEditor';
import {createTestApp} from './create_test_app';
import {TAB_ID, TAB_PATH} from './sample_ids';
import {buildTabText} from './tab_fixtures';

export const NOTE_PATH = 'ferry.md';
export const NOTE_TEXT = `verse\n{{tab:${TAB_ID}}}\nchorus\n`;

/** Opens the tab TAB_ID of `app`, and resolves to {tabDocument, editor}. */
export async function openTabEditor({tabStore, messageStore}) {
  const tabDocument = await tabStore.openTab(TAB_ID);
  const {draft} = tabDocument;
  return {
    tabDocument,
    editor: new TabEditor({draft, messageStore, onFretEntered() {}}),
  };
}

/** Starts an app with one note and its tab, and opens that tab. */
export async function openTestTab(tabText = buildTabText()) {
  const app = await createTestApp({
    files: {[NOTE_PATH]: NOTE_TEXT, [TAB_PATH]: tabText},
  });
  return {...app, ...(await openTabEditor(app))};
}

/** Returns the fret on string 1 of column 1 in the tab file at `path`. */
export function readFirstFret(files, path = TAB_PATH) {
  return JSON.parse(files.readText(path)).columns[0].frets[0];
}
