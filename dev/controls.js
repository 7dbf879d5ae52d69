import {failWrites} from '../test/fakes/fs';
import {loadSampleNotes} from './sample_notes';

/** Adds the buttons that simulate what happens to a phone from outside. */
export function renderControls(container, device, {volume, isICloudAvailable}) {
  function addButton(text, onClick) {
    const button = document.createElement('button');
    button.textContent = text;
    button.onclick = onClick;
    container.append(button);
    return button;
  }

  function addToggle(text, isOn, onChange) {
    const button = addButton(text, () => {
      isOn = !isOn;
      button.ariaPressed = isOn;
      onChange(isOn);
    });
    button.ariaPressed = isOn;
  }

  async function returnToForeground() {
    await device.AppState.setState('background');
    await device.AppState.setState('active');
  }

  addButton('Load sample notes', async () => {
    await loadSampleNotes(volume);
    await returnToForeground();
  });
  addToggle('iCloud available', isICloudAvailable, isOn => {
    device.ICloudContainer.setAvailable(isOn);
    returnToForeground();
  });
  addToggle('iCloud offline', false, isOn =>
    device.ICloudContainer.setOffline(isOn),
  );
  addButton('Interrupt audio', () => device.interruptAudio());
  addToggle('Fail writes', false, isOn => {
    device.fs.intercept = isOn ? failWrites : null;
  });
  addButton('Return to the foreground', returnToForeground);
}
