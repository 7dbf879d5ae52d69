import {Links} from '../api/Links';
import {UiThread} from '../api/UiThread';

export function createEditorServices(device, services) {
  return {
    EnrichedTextInput: device.EnrichedTextInput,
    clipboard: device.Clipboard,
    links: new Links(device),
    uiThread: new UiThread(services),
  };
}
