import {Buffer} from 'buffer';
import CRC32 from 'crc-32';

export const DOCUMENTS_PATH = '/documents';
export const CACHE_PATH = '/cache';

const WRITE_OPERATIONS = [
  'writeFile',
  'appendFile',
  'copyFile',
  'moveFile',
  'mkdir',
];

/** An `intercept` that fails as a full disk does: deleting still works. */
export function failWrites(operation) {
  if (WRITE_OPERATIONS.includes(operation)) {
    throw new Error('no space left on device');
  }
}

function toItem(stat, mtimeMs, ctime) {
  return {
    name: stat.name,
    size: stat.size,
    mtime: new Date(mtimeMs),
    ctime,
    isFile: () => !stat.isDirectory,
    isDirectory: () => stat.isDirectory,
  };
}

function createOperations(fs, volume, isAndroid) {
  async function getExistingStat(path) {
    const stat = await volume.getStat(path);
    if (!stat) {
      throw new Error(`no file or directory at path ${path}`);
    }
    return stat;
  }

  async function checkDestination(path) {
    if (!isAndroid && (await volume.getStat(path))) {
      throw new Error(`an item already exists at path ${path}`);
    }
  }

  // Android opens a stream through Uri.parse and ContentResolver.
  function parseStreamPath(path) {
    if (isAndroid && /^\/.*:/.test(path)) {
      throw new Error(`No content provider: ${path}`);
    }
    return isAndroid && path.startsWith('file:')
      ? decodeURIComponent(path.slice('file:'.length))
      : path;
  }

  async function writeContent(path, content) {
    if (isAndroid) {
      // The file is empty between opening and writing.
      await volume.writeFile(path, Buffer.alloc(0));
      await fs.intercept?.('writeAfterTruncate', path);
    }
    await volume.writeFile(path, content);
  }

  return {
    exists: async path => (await volume.getStat(path)) !== null,
    async stat(path) {
      const stat = await getExistingStat(path);
      const wholeSecondsMs = Math.floor(stat.modifiedAt / 1000) * 1000;
      return isAndroid
        ? toItem(stat, wholeSecondsMs, new Date(wholeSecondsMs))
        : toItem(stat, stat.modifiedAt, new Date(stat.createdAt));
    },
    async readDir(path) {
      return (await volume.listDirectory(path)).map(stat => ({
        ...toItem(
          stat,
          stat.modifiedAt,
          isAndroid ? null : new Date(stat.createdAt),
        ),
        path: `${path}/${stat.name}`,
      }));
    },
    async readFile(path, encoding = 'utf8') {
      return (await volume.readFile(parseStreamPath(path))).toString(encoding);
    },
    async read(path, length, position, encoding = 'utf8') {
      const end = length === 0 && !isAndroid ? undefined : position + length;
      const content = await volume.readFile(
        parseStreamPath(path),
        position,
        end,
      );
      if (isAndroid && length > 0 && content.length === 0) {
        throw new Error(`position ${position} is past the end of ${path}`);
      }
      return content.toString(encoding);
    },
    writeFile: (path, text, encoding = 'utf8') =>
      writeContent(parseStreamPath(path), Buffer.from(text, encoding)),
    appendFile: (path, text, encoding = 'utf8') =>
      volume.appendFile(parseStreamPath(path), Buffer.from(text, encoding)),
    async mkdir(path) {
      // Android only checks that something exists at the path afterwards.
      if ((await volume.getStat(path))?.isDirectory === false) {
        await checkDestination(path);
      } else {
        await volume.makeDirectory(path);
      }
    },
    async moveFile(sourcePath, destinationPath) {
      await checkDestination(destinationPath);
      await volume.rename(sourcePath, destinationPath);
    },
    async copyFile(sourcePath, destinationPath) {
      await checkDestination(destinationPath);
      const content = await volume.readFile(parseStreamPath(sourcePath));
      await writeContent(parseStreamPath(destinationPath), content);
      // iOS copies the modification time too.
      if (!isAndroid) {
        const {modifiedAt} = await volume.getStat(sourcePath);
        await volume.setModifiedAt(destinationPath, modifiedAt);
      }
    },
    async unlink(path) {
      await getExistingStat(path);
      await volume.remove(path);
    },
    touch: (path, mtime) => volume.setModifiedAt(path, mtime.getTime()),
    // The app only compares hashes, so any checksum of the content serves.
    hash: async path => String(CRC32.buf(await volume.readFile(path))),
    getFSInfo: () => ({freeSpace: fs.freeSpace, totalSpace: 64e9}),
  };
}

/**
 * A fake of @dr.pogodin/react-native-fs over `volume`, with the behaviour of
 * `platform`. Set `intercept(operation, ...args)` to observe, delay or fail
 * calls, `freeSpace` to change what getFSInfo reports, and `unreachablePath` to
 * hide a directory.
 */
export function createFakeFs({platform, volume}) {
  const fs = {
    DocumentDirectoryPath: DOCUMENTS_PATH,
    CachesDirectoryPath: CACHE_PATH,
    freeSpace: 32e9,
    intercept: null,
    unreachablePath: null,
  };
  const operations = createOperations(fs, volume, platform === 'android');
  for (const [name, runOperation] of Object.entries(operations)) {
    fs[name] = async (...args) => {
      try {
        await fs.intercept?.(name, ...args);
        if (fs.unreachablePath && args[0]?.startsWith(fs.unreachablePath)) {
          if (name === 'exists') {
            return false;
          }
          throw new Error(`no file or directory at path ${args[0]}`);
        }
        return await runOperation(...args);
      } catch (error) {
        // The library reports unrelated failures with this one code.
        throw Object.assign(error, {code: 'ENOENT'});
      }
    };
  }
  return fs;
}
