// What a user does on the Notes, Folders and Settings screens.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './render_app';

const SHEET_ANIMATION_MS = 1000;

/** Lets a sheet open or close, and the work that follows it finish. */
async function settleSheets() {
  await advanceTime(SHEET_ANIMATION_MS);
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settleSheets();
}

/** Long-presses the row named `rowName`, then chooses each of `itemTitles`. */
export async function chooseRowAction(rowName, ...itemTitles) {
  const row = screen.getByRole('button', {name: rowName});
  // The native menu sees the touch independently of the row's own handler.
  let menu = row;
  while (!menu.props.shouldOpenOnLongPress) {
    menu = menu.parent;
  }
  fireEvent(menu.findAll(node => node.props.onLongPress)[0], 'longPress');
  for (const title of itemTitles) {
    await pressByRole('menuitem', title);
  }
}

export async function submitPrompt(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await settleSheets();
}

export async function pressAlertButton({device}, text) {
  act(() => device.Alert.pressButton(text));
  await settleSheets();
}
