import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, renderApp} from '../../support/render_app';

/** Renders the app with an unsaved edit, then makes the Settings screen throw. */
async function crashWithUnsavedEdit() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({files: {'ferry.md': 'line one'}});
  const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
  noteDocument.setBody('line two');
  const {mediaStore} = app.services;
  app.services.mediaStore = null;

  fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  app.services.mediaStore = mediaStore;
  await advanceTime();
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('saves pending text after a render error', async () => {
  const {files} = await crashWithUnsavedEdit();

  expect(files.readText('ferry.md')).toBe('line two');
});

it('returns to the notes after a render error', async () => {
  await crashWithUnsavedEdit();

  fireEvent.press(screen.getByRole('button', {name: 'Back to notes'}));
  await advanceTime();

  expect(screen.getByRole('heading', {name: 'Notes'})).toBeOnTheScreen();
});
