import {Buffer} from 'buffer';
import {
  addFakeFilePicker,
  BUNDLE_PATH,
  createFakeShare,
} from '../../test/fakes/share_libraries';
import {createElement, showDialog} from './dialog';

const SHARE_SHEET_PATH = '/share_sheet';
const SHEET_MARGIN = 12;

const FONT_URLS = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

function downloadFile(fileName, bytes) {
  const href = URL.createObjectURL(new Blob([bytes]));
  createElement('a', {href, download: fileName}).click();
  URL.revokeObjectURL(href);
}

function showReceivedItem({fileName, bytes, message}) {
  const details =
    message === undefined
      ? createElement('p', {}, `${Math.ceil(bytes.length / 1000)} KB`)
      : createElement('pre', {}, message);
  details.style.cssText =
    'max-height: 50vh; margin: 8px 0 0; overflow: auto; font-size: 11px';
  details.style.textAlign = message === undefined ? 'center' : 'left';

  showDialog({
    role: 'dialog',
    header: createElement(
      'header',
      {},
      createElement('p', {}, 'The share sheet received'),
      createElement('h2', {}, message === undefined ? fileName : 'Text'),
      details,
    ),
    buttons: [
      {textContent: 'Download', onPress: () => downloadFile(fileName, bytes)},
      {textContent: 'Close'},
    ],
    getPosition: (rect, phone) => ({
      left: phone.left + (phone.width - rect.width) / 2,
      top: phone.bottom - rect.height - SHEET_MARGIN,
    }),
  });
}

function chooseFile() {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      onchange: () => resolve(input.files[0].arrayBuffer()),
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function addBundledFonts(fs) {
  const {readFile} = fs;
  fs.MainBundlePath = BUNDLE_PATH;
  fs.readFile = async (path, encoding) => {
    const url = FONT_URLS[path.replace(BUNDLE_PATH, '../../assets/fonts')];
    if (!url) {
      return readFile(path, encoding);
    }
    const response = await fetch(url);
    return Buffer.from(await response.arrayBuffer()).toString(encoding);
  };
}

/** A share sheet that saves and shows what it receives, and the browser's file picker. */
export function createBrowserShareLibraries({fs, volume}) {
  async function onReceive({message, ...file}) {
    const {fileName = 'message.txt', bytes = Buffer.from(message)} = file;
    await volume.writeFile(`${SHARE_SHEET_PATH}/${fileName}`, bytes);
    showReceivedItem({fileName, bytes, message});
  }

  addFakeFilePicker({platform: 'ios', fs, chooseFile});
  addBundledFonts(fs);
  return {Share: createFakeShare({platform: 'ios', volume, onReceive})};
}
