// Fakes of React Native's own modules and of the small device libraries. The
// members that the real modules lack are controls for tests and the preview.
import {Emitter} from '../../src/utils/emitter';

export function createFakeAppState() {
  const emitter = new Emitter();
  return {
    currentState: 'active',
    addEventListener: (type, listener) => ({
      remove: emitter.subscribe(listener),
    }),
    /** Resolves when the app's listeners have finished. */
    setState(state) {
      this.currentState = state;
      return emitter.emit(state);
    },
  };
}

export function createFakeAppearance(systemColorScheme = 'light') {
  const emitter = new Emitter();
  return {
    override: 'unspecified',
    getColorScheme() {
      return this.override === 'unspecified'
        ? systemColorScheme
        : this.override;
    },
    setColorScheme(colorScheme) {
      this.override = colorScheme;
    },
    addChangeListener: listener => ({remove: emitter.subscribe(listener)}),
    setSystemColorScheme(colorScheme) {
      systemColorScheme = colorScheme;
      emitter.emit({colorScheme: this.getColorScheme()});
    },
  };
}

export function createFakeLinking({initialUrl = null} = {}) {
  const emitter = new Emitter();
  return {
    openedUrls: [],
    openSettingsCount: 0,
    async openURL(url) {
      this.openedUrls.push(url);
    },
    async openSettings() {
      this.openSettingsCount += 1;
    },
    getInitialURL: async () => initialUrl,
    addEventListener: (type, listener) => ({
      remove: emitter.subscribe(listener),
    }),
    receiveUrl: url => emitter.emit({url}),
  };
}

export function createFakeAlert() {
  return {
    /** The alert on screen, as {title, message, buttons}, or null. */
    current: null,
    alert(title, message, buttons) {
      this.current = {title, message, buttons};
    },
    pressButton(text) {
      const button = this.current?.buttons.find(each => each.text === text);
      if (!button) {
        throw new Error(`no alert button with text "${text}"`);
      }
      this.current = null;
      button.onPress();
    },
  };
}

export function createFakeAsyncStorage(values = new Map()) {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
  };
}

export function createFakeClipboard() {
  return {
    text: '',
    setString(text) {
      this.text = text;
    },
  };
}
