import {createFakeICloudContainer} from '../../dev/fakes/icloud_container';
import {createFakeAudioLibraries} from './audio_libraries';
import {CACHE_PATH, createFakeFs, DOCUMENTS_PATH} from './fs';
import {createFakeShareLibraries} from './share_libraries';
import {
  createFakeAlert,
  createFakeAppearance,
  createFakeAppState,
  createFakeAsyncStorage,
  createFakeClipboard,
  createFakeLinking,
} from './system';

/**
 * Fakes every device library except the two views, so that it also runs on a
 * bare Hermes VM. `volume` and `preferences` are what survives a restart.
 */
export function createFakeDevice(options) {
  const {platform, volume, preferences} = options;
  volume.makeDirectory(DOCUMENTS_PATH);
  volume.makeDirectory(CACHE_PATH);
  const fs = createFakeFs({platform, volume});
  return {
    platform,
    fs,
    Alert: createFakeAlert(),
    Appearance: createFakeAppearance(),
    AppState: createFakeAppState(),
    AsyncStorage: createFakeAsyncStorage(preferences),
    Clipboard: createFakeClipboard(),
    ICloudContainer:
      platform === 'ios' ? createFakeICloudContainer({...options, fs}) : null,
    Linking: createFakeLinking(options),
    ...createFakeAudioLibraries({...options, fs}),
    ...createFakeShareLibraries({...options, fs}),
  };
}
