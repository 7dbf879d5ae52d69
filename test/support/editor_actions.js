import {act, fireEvent, screen} from '@testing-library/react-native';
import {getNativeViews} from '../fakes/enriched_text_input';
import {advanceTime} from './advance_time';

export const NOTE_PATH = 'Song.md';
const SETTLE_MS = 50;
const BACKSPACE_PAUSE_MS = 200;
const AUTOSAVE_MS = 1100;

/** Lets the commands and events between JavaScript and the inputs finish. */
export async function settleEditor() {
  // An effect that runs at the end of one step can start the timers of the next.
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(0));
  await settleEditor();
}

export async function chooseMenuItem(menuLabel, title) {
  await press(menuLabel);
  await press(title, 'menuitem');
}

/** Runs `userAction` on the NativeView at `viewIndex`. */
export async function actOnInput(viewIndex, userAction) {
  userAction(getNativeViews().at(viewIndex));
  await settleEditor();
}

export function getFocusedView() {
  return getNativeViews().find(view => view.isFocused);
}

export async function typeText(text) {
  getFocusedView().type(text);
  await settleEditor();
}

/** Presses Backspace once, with the pauses that tell it from a held key. */
export async function pressBackspace() {
  await advanceTime(BACKSPACE_PAUSE_MS);
  getFocusedView().pressBackspace();
  await advanceTime(BACKSPACE_PAUSE_MS);
}

/** Returns each input's text as it looks, with U+00A0 as a space. */
export function getInputTexts() {
  return getNativeViews().map(view =>
    view.storage.text.replaceAll('\u00a0', ' '),
  );
}

export async function openSong() {
  await press(/^Song,/);
}

/** Returns `app`, in which NOTE_PATH is open, with controls for that note. */
export function addEditorControls(app) {
  return {
    ...app,
    note: app.noteStore.notes.find(({path}) => path === NOTE_PATH),
    async readAutosavedText() {
      await advanceTime(AUTOSAVE_MS);
      return app.files.readText(NOTE_PATH);
    },
    async pressAlertButton(text) {
      act(() => app.device.Alert.pressButton(text));
      await settleEditor();
    },
  };
}
