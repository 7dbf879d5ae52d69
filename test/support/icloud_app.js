import {
  getPlaceholderPath,
  ICLOUD_PATH,
} from '../../dev/fakes/icloud_container';
import {MemoryVolume} from '../fakes/memory_volume';
import {createTestApp} from './create_test_app';
import {TestFiles} from './test_files';

function addICloudAccess(app) {
  return {
    ...app,
    iCloud: app.device.ICloudContainer,
    iCloudFiles: new TestFiles(app.volume, ICLOUD_PATH),
    /** Signs in or out while the app is in the background. */
    async setICloudAvailable(isAvailable) {
      app.device.ICloudContainer.setAvailable(isAvailable);
      await app.device.AppState.setState('active');
    },
    restart: async options =>
      addICloudAccess(await app.restart({prepareDevice: null, ...options})),
  };
}

/**
 * createTestApp on an iPhone that is signed in to iCloud, with `iCloud` (the
 * fake container), `iCloudFiles` and `setICloudAvailable` added.
 *
 * @param options.location The stored storage location.
 * @param options.iCloudFiles Initial content of the iCloud root. It is newer than `files`.
 * @param options.evictedPaths The iCloud files that are not downloaded.
 * @param options.createApp createTestApp or renderApp.
 */
export async function createICloudApp({
  location = 'icloud',
  iCloudFiles = {},
  evictedPaths = [],
  createApp = createTestApp,
  ...options
} = {}) {
  const volume = new MemoryVolume();
  const files = new TestFiles(volume, ICLOUD_PATH);
  volume.makeDirectory(ICLOUD_PATH);
  const app = await createApp({
    platform: 'ios',
    isICloudAvailable: true,
    settings: {storageLocation: location},
    volume,
    prepareDevice() {
      for (const [path, content] of Object.entries(iCloudFiles)) {
        files.write(path, content);
      }
      for (const path of evictedPaths) {
        files.move(path, getPlaceholderPath(path));
      }
    },
    ...options,
  });
  return addICloudAccess(app);
}

/** Returns the text of every file of `files`, a TestFiles, by relative path. */
export function readAllFiles(files) {
  return Object.fromEntries(
    files.listPaths().map(path => [path, files.readText(path)]),
  );
}
