import {isWebUrl} from '../formats/web_urls';
import {AppError} from '../utils/errors';

/** Opens web pages in the system browser. */
export class Links {
  constructor({Linking}) {
    this.Linking = Linking;
  }

  async openUrl(url) {
    if (!isWebUrl(url)) {
      throw new AppError(
        `url must start with http:// or https://, received ${url}`,
        'Only web links can be opened.',
      );
    }
    await this.Linking.openURL(url);
  }
}
