import {Buffer} from 'buffer';
import {getBaseName, getParentPath, joinPath} from '../../src/utils/paths';
import {CACHE_PATH} from '../../test/fakes/fs';

export const ICLOUD_PATH = '/icloud';

// What only iCloud's servers hold. It is keyed by volume to survive a restart.
const serverStates = new WeakMap();

function getServerState(volume) {
  if (!serverStates.has(volume)) {
    serverStates.set(volume, {
      datalessContents: new Map(),
      conflictVersions: new Set(),
      versionCount: 0,
    });
  }
  return serverStates.get(volume);
}

export function getPlaceholderPath(path) {
  return joinPath(getParentPath(path), `.${getBaseName(path)}.icloud`);
}

function getChildNames(paths, directoryPath) {
  return paths
    .filter(path => getParentPath(path) === directoryPath)
    .map(getBaseName);
}

async function replaceContent(volume, path, content) {
  const {modifiedAt} = await volume.getStat(path);
  await volume.writeFile(path, content);
  await volume.setModifiedAt(path, modifiedAt);
}

/** The native methods that take a path, under the names that `intercept` gets. */
function createFileOperations(volume, network) {
  const {datalessContents, conflictVersions} = getServerState(volume);
  const listVersions = path =>
    [...conflictVersions].filter(version => version.path === path);

  async function removeIfPresent(path) {
    if (await volume.getStat(path)) {
      await volume.remove(path);
    }
  }

  async function getFileStatus(path) {
    if (await volume.getStat(path)) {
      return datalessContents.has(path) ? 'not-downloaded' : 'available';
    }
    const placeholder = await volume.getStat(getPlaceholderPath(path));
    return placeholder ? 'not-downloaded' : 'missing';
  }

  return {
    getFileStatus,
    getDirectoryStatus: path => ({
      notDownloadedNames: getChildNames([...datalessContents.keys()], path),
      conflictedNames: getChildNames(
        [...conflictVersions].map(version => version.path),
        path,
      ),
    }),
    async download(path) {
      if (network.isOffline) {
        throw new Error('the Internet connection appears to be offline');
      }
      const content = datalessContents.get(path);
      if (datalessContents.delete(path)) {
        await replaceContent(volume, path, content);
      } else if (!(await volume.getStat(path))) {
        await volume.rename(getPlaceholderPath(path), path);
      }
    },
    async writeFile(path, base64) {
      await volume.writeFile(path, Buffer.from(base64, 'base64'));
      await removeIfPresent(getPlaceholderPath(path));
      datalessContents.delete(path);
    },
    mkdir: path => volume.makeDirectory(path),
    async moveFile(sourcePath, destinationPath) {
      if ((await getFileStatus(destinationPath)) !== 'missing') {
        throw new Error(`an item already exists at path ${destinationPath}`);
      }
      await volume.rename(sourcePath, destinationPath);
      const followMove = path =>
        `${path}/`.startsWith(`${sourcePath}/`)
          ? destinationPath + path.slice(sourcePath.length)
          : path;
      for (const [path, content] of [...datalessContents]) {
        datalessContents.delete(path);
        datalessContents.set(followMove(path), content);
      }
      for (const version of conflictVersions) {
        version.path = followMove(version.path);
      }
    },
    async unlink(path) {
      await removeIfPresent(path);
      await removeIfPresent(getPlaceholderPath(path));
      datalessContents.delete(path);
      listVersions(path).forEach(version => conflictVersions.delete(version));
    },
    async exportConflictVersions(path) {
      const copies = [];
      for (const {id, content} of listVersions(path)) {
        const copyPath = `${CACHE_PATH}/conflict_version_${id}`;
        await volume.writeFile(copyPath, content);
        copies.push({id, copyPath});
      }
      return copies;
    },
    resolveConflictVersion(path, id) {
      conflictVersions.delete(listVersions(path).find(each => each.id === id));
    },
  };
}

/**
 * A fake of the ICloudContainer native module, with its root at ICLOUD_PATH of
 * `volume`. Its calls pass through `fs.intercept`: changes under the file system
 * library's names, the rest under their own. The controls take relative paths.
 */
export function createFakeICloudContainer({
  volume,
  fs,
  isICloudAvailable = false,
}) {
  const serverState = getServerState(volume);
  const network = {isOffline: false};
  const operations = createFileOperations(volume, network);
  const isAvailable = () => fs.unreachablePath !== ICLOUD_PATH;

  function wrapOperation(name) {
    return async (...args) => {
      await fs.intercept?.(name, ...args);
      if (!isAvailable()) {
        throw new Error('iCloud is unavailable');
      }
      return operations[name](...args);
    };
  }

  const container = {
    isAvailable: async () => isAvailable(),
    async containerPath() {
      if (!isAvailable()) {
        return null;
      }
      await volume.makeDirectory(ICLOUD_PATH);
      return ICLOUD_PATH;
    },
    getFileStatus: wrapOperation('getFileStatus'),
    getDirectoryStatus: wrapOperation('getDirectoryStatus'),
    download: wrapOperation('download'),
    writeFile: wrapOperation('writeFile'),
    makeDirectory: wrapOperation('mkdir'),
    move: wrapOperation('moveFile'),
    remove: wrapOperation('unlink'),
    exportConflictVersions: wrapOperation('exportConflictVersions'),
    resolveConflictVersion: wrapOperation('resolveConflictVersion'),

    /** Signs in or out. The container's files are unreachable while signed out. */
    setAvailable(isNowAvailable) {
      fs.unreachablePath = isNowAvailable ? null : ICLOUD_PATH;
    },
    /** Downloads fail while offline. */
    setOffline(isOffline) {
      network.isOffline = isOffline;
    },
    /**
     * Turns a file into a ".name.icloud" placeholder. With `isDataless` it keeps
     * its name and size instead, as from iOS 17, and reads as zeros.
     */
    async evict(relativePath, {isDataless = false} = {}) {
      const path = joinPath(ICLOUD_PATH, relativePath);
      if (isDataless) {
        const content = await volume.readFile(path);
        serverState.datalessContents.set(path, content);
        await replaceContent(volume, path, Buffer.alloc(content.length));
      } else {
        await volume.rename(path, getPlaceholderPath(path));
      }
    },
    /** Adds another device's version of a file. `content` is a string or bytes. */
    addConflictVersion(relativePath, content) {
      serverState.versionCount += 1;
      serverState.conflictVersions.add({
        id: String(serverState.versionCount),
        path: joinPath(ICLOUD_PATH, relativePath),
        content: Buffer.from(content),
      });
    },
  };
  container.setAvailable(isICloudAvailable);
  return container;
}
