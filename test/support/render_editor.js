import {
  addEditorControls,
  NOTE_PATH,
  openSong,
  settleEditor,
} from './editor_actions';
import {renderApp} from './render_app';

/** Renders the whole app with the editor open on a file that holds `content`. */
export async function renderEditor(content, {files, ...options} = {}) {
  const app = await renderApp({
    files: {[NOTE_PATH]: content, ...files},
    ...options,
  });
  await settleEditor();
  await openSong();
  return addEditorControls(app);
}
