import {action, makeObservable, observableRef, observableShallow} from 'mobx';
import {getUserMessage} from '../utils/errors';

/** What the app tells the user: one passing toast, and banners that stay. */
export class MessageStore {
  toast = null;
  banners = new Map();

  constructor() {
    makeObservable(this, {
      toast: observableRef,
      banners: observableShallow,
      showToast: action,
      dismissToast: action,
      setBanner: action,
      clearBanner: action,
    });
  }

  showToast(text) {
    this.toast = {text};
  }

  /** Shows the `userMessage` of `error`, or else `fallbackMessage`. */
  showError(error, fallbackMessage) {
    this.showToast(getUserMessage(error, fallbackMessage));
  }

  dismissToast() {
    this.toast = null;
  }

  /** `banner` is {text, actions: [{label, onPress}], isDismissible}. */
  setBanner(key, banner) {
    this.banners.set(key, banner);
  }

  clearBanner(key) {
    this.banners.delete(key);
  }
}
