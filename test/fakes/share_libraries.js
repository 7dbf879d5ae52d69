import {Buffer} from 'buffer';
import {getBaseName} from '../../src/utils/paths';
import {CACHE_PATH} from './fs';

/** Where the fakes find the files that ship in the app, such as fonts. */
export const BUNDLE_PATH = '/bundle';

/** A fake of react-native-share that passes what it receives to `onReceive`. */
export function createFakeShare({platform, volume, onReceive}) {
  async function readSharedFile({url, type}) {
    // Both platforms parse the URL, which ends its path at "?" or "#".
    const path = decodeURIComponent(/^file:\/\/([^?#]*)/.exec(url)[1]);
    if (platform === 'android' && !path.startsWith(`${CACHE_PATH}/`)) {
      throw new Error(`no FileProvider root contains path ${path}`);
    }
    const bytes = await volume.readFile(path);
    return {fileName: getBaseName(path), bytes, type};
  }

  return {
    /** Set this to make the user dismiss the sheet. */
    shouldDismiss: false,
    async open({message, subject, failOnCancel = true, ...options}) {
      if (this.shouldDismiss) {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true};
      }
      await onReceive(
        options.url ? await readSharedFile(options) : {message, subject},
      );
      return {success: true};
    },
  };
}

/**
 * Adds pickFile to `fs`. `chooseFile` resolves to the chosen bytes, or to null on
 * cancel. As on a phone, the result has no name, and only copyFile reads it.
 */
export function addFakeFilePicker({platform, fs, chooseFile}) {
  const scheme = platform === 'ios' ? 'bookmark://' : 'content://documents/';
  const pickedFiles = new Map();
  const {copyFile} = fs;

  fs.pickFile = async () => {
    const bytes = await chooseFile();
    if (!bytes) {
      return [];
    }
    const uri = scheme + pickedFiles.size;
    pickedFiles.set(uri, Buffer.from(bytes));
    return [uri];
  };
  fs.copyFile = (source, destinationPath) =>
    pickedFiles.has(source)
      ? fs.writeFile(destinationPath, pickedFiles.get(source))
      : copyFile(source, destinationPath);
}

/**
 * `Share.received` lists what was shared. `filePicker.content` is the string or
 * bytes that the user picks next, or null to cancel.
 */
export function createFakeShareLibraries({platform, fs, volume}) {
  const received = [];
  const onReceive = item => received.push(item);
  const filePicker = {content: null};
  addFakeFilePicker({platform, fs, chooseFile: () => filePicker.content});

  if (platform === 'ios') {
    fs.MainBundlePath = BUNDLE_PATH;
  } else {
    fs.readFileAssets = (path, encoding) =>
      fs.readFile(path.replace(/^fonts/, BUNDLE_PATH), encoding);
  }

  return {
    Share: {...createFakeShare({platform, volume, onReceive}), received},
    filePicker,
  };
}
