import {createServices, startServices} from '../../src/setup/services';
import {createFakeDevice} from '../fakes/device';
import {DOCUMENTS_PATH} from '../fakes/fs';
import {MemoryVolume} from '../fakes/memory_volume';
import {TestFiles} from './test_files';

/**
 * Starts the real services on a fake device, and resolves to them with `device`,
 * `volume`, `files` and `restart`. Other options go to the fakes.
 *
 * @param options.files Initial content of the local root, by relative path.
 * @param options.settings The initial stored settings.
 * @param options.prepareDevice Receives the device before the services exist.
 */
export async function createTestApp({
  platform = global.TEST_PLATFORM,
  volume = new MemoryVolume(),
  preferences = new Map(),
  files: initialFiles = {},
  settings,
  prepareDevice,
  ...fakeOptions
} = {}) {
  const deviceOptions = {platform, volume, preferences, ...fakeOptions};
  const device = createFakeDevice(deviceOptions);
  const files = new TestFiles(volume, DOCUMENTS_PATH);
  for (const [path, content] of Object.entries(initialFiles)) {
    files.write(path, content);
  }
  if (settings) {
    preferences.set('settings', JSON.stringify(settings));
  }
  prepareDevice?.(device);

  const services = createServices(device);
  await startServices(services);

  /** Ends this process without a save, and launches on the same storage. */
  function restart(options) {
    device.fs.intercept = () => new Promise(() => {});
    return createTestApp({...deviceOptions, ...options});
  }

  return {...services, services, device, volume, files, restart};
}
