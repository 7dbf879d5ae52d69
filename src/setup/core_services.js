import {AppLifecycle} from '../api/AppLifecycle';
import {Dialogs} from '../api/Dialogs';
import {FileSystem} from '../api/FileSystem';
import {SystemAppearance} from '../api/SystemAppearance';
import {MessageStore} from '../stores/MessageStore';
import {SettingsStore} from '../stores/SettingsStore';

export function createCoreServices(device) {
  const messageStore = new MessageStore();
  return {
    platform: device.platform,
    MenuView: device.MenuView,
    dialogs: new Dialogs(device),
    fileSystem: new FileSystem(device),
    lifecycle: new AppLifecycle(device),
    messageStore,
    settingsStore: new SettingsStore({
      keyValueStorage: device.AsyncStorage,
      appearance: new SystemAppearance(device),
      messageStore,
    }),
  };
}
