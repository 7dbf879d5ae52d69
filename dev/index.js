import {AppRegistry, BackHandler} from 'react-native';
import {name as appName} from '../app.json';
import {createApp} from '../src/create_app';
import {createFakeFs} from '../test/fakes/fs';
import {createFakeAppState} from '../test/fakes/system';
import {renderControls} from './controls';
import {browserAlert} from './fakes/alert';
import {createBrowserAudioLibraries} from './fakes/audio_libraries';
import {BrowserEnrichedTextInput} from './fakes/enriched_text_input';
import {httpVolume} from './fakes/http_volume';
import {createFakeICloudContainer} from './fakes/icloud_container';
import {BrowserMenuView} from './fakes/menu_view';
import {createBrowserShareLibraries} from './fakes/share_libraries';
import {
  browserAsyncStorage,
  browserClipboard,
  createBrowserAppearance,
  createBrowserLinking,
} from './fakes/system';

const query = new URLSearchParams(location.search);
const fs = createFakeFs({platform: 'ios', volume: httpVolume});
const fakeOptions = {
  fs,
  volume: httpVolume,
  isICloudAvailable: query.get('icloud') === 'available',
  isMicrophoneBlocked: query.get('microphone') === 'blocked',
};

const device = {
  platform: 'ios',
  fs,
  Alert: browserAlert,
  Appearance: createBrowserAppearance(),
  AppState: createFakeAppState(),
  AsyncStorage: browserAsyncStorage,
  Clipboard: browserClipboard,
  EnrichedTextInput: BrowserEnrichedTextInput,
  ICloudContainer: createFakeICloudContainer(fakeOptions),
  Linking: createBrowserLinking(),
  MenuView: BrowserMenuView,
  ...createBrowserAudioLibraries(fakeOptions),
  ...createBrowserShareLibraries(fakeOptions),
};

// A browser has no hardware Back. react-native-web logs an error for each
// listener, and the sheet library adds one for every sheet.
BackHandler.addEventListener = () => ({remove() {}});

document.addEventListener('visibilitychange', () =>
  device.AppState.setState(document.hidden ? 'background' : 'active'),
);

const App = createApp(device);
AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('phone'),
});
renderControls(document.getElementById('controls'), device, fakeOptions);
