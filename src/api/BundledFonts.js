import {toByteArray} from 'base64-js';
import {joinPath} from '../utils/paths';

/** The font files that ship inside the app. */
export class BundledFonts {
  constructor({fs, platform}) {
    this.fs = fs;
    this.platform = platform;
  }

  async readFont(fileName) {
    const {fs} = this;
    const base64 =
      this.platform === 'ios'
        ? await fs.readFile(joinPath(fs.MainBundlePath, fileName), 'base64')
        : await fs.readFileAssets(joinPath('fonts', fileName), 'base64');
    return toByteArray(base64);
  }
}
