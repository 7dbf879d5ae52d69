import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {buffer} from 'node:stream/consumers';

const SUBDIRECTORIES = ['documents', 'icloud', 'cache', 'share_sheet'];

function readStat(filePath) {
  const stat = fs.statSync(filePath, {throwIfNoEntry: false});
  return stat
    ? {
        isDirectory: stat.isDirectory(),
        size: stat.size,
        modifiedAt: stat.mtimeMs,
        createdAt: stat.birthtimeMs,
      }
    : null;
}

/** MemoryVolume's methods on real files, confined to `storageDirectory`. */
export function createDiskVolume(storageDirectory) {
  for (const name of SUBDIRECTORIES) {
    fs.mkdirSync(path.join(storageDirectory, name), {recursive: true});
  }

  function resolvePath(volumePath) {
    const filePath = path.join(storageDirectory, volumePath);
    const [firstSegment] = path
      .relative(storageDirectory, filePath)
      .split(path.sep);
    if (!SUBDIRECTORIES.includes(firstSegment)) {
      throw new Error(`path ${volumePath} is outside the storage directory`);
    }
    return filePath;
  }

  return {
    getStat: volumePath => readStat(resolvePath(volumePath)),
    listDirectory(volumePath) {
      const directory = resolvePath(volumePath);
      return fs
        .readdirSync(directory)
        .map(name => ({name, ...readStat(path.join(directory, name))}));
    },
    readFile: (volumePath, start, end) =>
      buffer(
        fs.createReadStream(resolvePath(volumePath), {
          start,
          end: (end ?? Infinity) - 1,
        }),
      ),
    // Atomic, as on iOS.
    writeFile(volumePath, content) {
      const filePath = resolvePath(volumePath);
      const temporaryPath = resolvePath(`/cache/.${randomUUID()}`);
      fs.writeFileSync(temporaryPath, content);
      fs.renameSync(temporaryPath, filePath);
    },
    appendFile: (volumePath, content) =>
      fs.appendFileSync(resolvePath(volumePath), content),
    makeDirectory(volumePath) {
      fs.mkdirSync(resolvePath(volumePath), {recursive: true});
    },
    rename: (sourcePath, destinationPath) =>
      fs.renameSync(resolvePath(sourcePath), resolvePath(destinationPath)),
    remove: volumePath => fs.rmSync(resolvePath(volumePath), {recursive: true}),
    setModifiedAt: (volumePath, modifiedAt) =>
      fs.utimesSync(resolvePath(volumePath), new Date(), new Date(modifiedAt)),
  };
}
