import fs from 'node:fs';
import path from 'node:path';
import {FONT_FILE_NAMES} from '../../src/formats/pdf/page_style';
import {BUNDLE_PATH} from '../fakes/share_libraries';
import {TestFiles} from './test_files';

export function readFontFile(fileName) {
  return fs.readFileSync(path.join(__dirname, '../../assets/fonts', fileName));
}

/** Puts the real fonts where the fake file system looks for the app's own files. */
export function installFonts(volume) {
  const bundle = new TestFiles(volume, BUNDLE_PATH);
  for (const fileName of Object.values(FONT_FILE_NAMES)) {
    bundle.write(fileName, readFontFile(fileName));
  }
}
