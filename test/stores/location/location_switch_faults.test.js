// Fails, and separately kills, each file and preference operation of a location
// switch in turn.
import {createICloudApp, readAllFiles} from '../../support/icloud_app';

const ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const TAB_PATH = `media/${ID}.tab.json`;
const AUDIO_PATH = `media/${ID}.m4a`;

const SOURCE_FILES = {
  'Demos/song.md': `{{audio:${ID}}}\n{{tab:${ID}}}`,
  'ferry.md': '---\ntitle: Ferry\n---\nsource ferry',
  'same.md': 'identical',
  [AUDIO_PATH]: 'audio',
};
const TARGET_FILES = {
  'ferry.md': 'target ferry',
  'same.md': 'identical',
  [TAB_PATH]: 'older tab',
};
const EXPECTED_BODIES = [
  SOURCE_FILES['Demos/song.md'],
  'audio',
  'identical',
  'newer tab',
  'older tab',
  'source ferry',
  'target ferry',
].sort();

/** Returns the contents of the files, without front matter. */
function listBodies(files) {
  const texts = Object.values(readAllFiles(files));
  return texts.map(text => text.split('---\n').at(-1)).sort();
}

/**
 * Calls `onFault` before the operation with `faultIndex`. If it returns 'killed',
 * that operation and all later ones never run.
 */
function injectFault(device, faultIndex, onFault) {
  let operationIndex = 0;
  let hasProcessEnded = false;
  function intercept() {
    if (!hasProcessEnded && operationIndex++ === faultIndex) {
      hasProcessEnded = onFault() === 'killed';
    }
    return hasProcessEnded ? new Promise(() => {}) : undefined;
  }

  const {setItem} = device.AsyncStorage;
  device.fs.intercept = intercept;
  device.AsyncStorage.setItem = async (key, value) => {
    await intercept();
    await setItem(key, value);
  };
}

describe.each(['icloud', 'local'])('a move to %s', destination => {
  const isToICloud = destination === 'icloud';
  const moveFiles = ({locationStore}) =>
    locationStore.switchLocation(destination, {shouldMoveFiles: true});

  async function createApp() {
    const app = await createICloudApp({
      location: isToICloud ? 'local' : 'icloud',
      files: isToICloud ? SOURCE_FILES : TARGET_FILES,
      iCloudFiles: isToICloud ? TARGET_FILES : SOURCE_FILES,
      evictedPaths: ['ferry.md'],
    });
    const source = isToICloud ? app.files : app.iCloudFiles;
    const target = isToICloud ? app.iCloudFiles : app.files;
    source.write(TAB_PATH, 'newer tab');
    return {app, source, target};
  }

  /** Resolves to whether the move reached the operation with `faultIndex`. */
  async function moveWithFault(app, faultIndex, fault) {
    let hasFaulted = false;
    await new Promise(resolve => {
      injectFault(app.device, faultIndex, () => {
        hasFaulted = true;
        if (fault === 'failed') {
          throw new Error('injected failure');
        }
        resolve();
        return fault;
      });
      moveFiles(app).then(resolve);
    });
    return hasFaulted;
  }

  it.each(['failed', 'killed'])(
    'loses nothing and completes when any one operation is %s',
    async fault => {
      let faultIndex = 0;
      for (; ; faultIndex += 1) {
        const {app, source, target} = await createApp();
        if (!(await moveWithFault(app, faultIndex, fault))) {
          break;
        }
        const hasMovedFiles = !source.exists(AUDIO_PATH);
        if (target.exists('Demos/song.md')) {
          expect(target.readText(AUDIO_PATH)).toBe('audio');
          expect(target.readText(TAB_PATH)).toBe('newer tab');
        }

        const restartedApp = await app.restart();
        await restartedApp.locationStore.refresh();
        if (restartedApp.locationStore.location !== destination) {
          // The fault came before the switch began, so the user asks again.
          expect(hasMovedFiles).toBe(false);
          await moveFiles(restartedApp);
        }

        expect({
          faultIndex,
          status: restartedApp.locationStore.status,
          storedLocation: restartedApp.settingsStore.values.storageLocation,
          sourcePaths: source.listPaths(),
          bodies: listBodies(target),
          tab: target.readText(TAB_PATH),
          noteCount: restartedApp.noteStore.notes.length,
        }).toEqual({
          faultIndex,
          status: 'normal',
          storedLocation: destination,
          sourcePaths: [],
          bodies: EXPECTED_BODIES,
          tab: 'newer tab',
          noteCount: 4,
        });
      }
      expect(faultIndex).toBeGreaterThan(40);
    },
  );
});
