import {createFakeAppearance, createFakeLinking} from '../../test/fakes/system';
import {browserAlert} from './alert';

export const browserAsyncStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export const browserClipboard = {
  setString: text => navigator.clipboard.writeText(text),
};

/** Follows the browser's color scheme, and applies the app's to the dialogs. */
export function createBrowserAppearance() {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const readColorScheme = () => (darkQuery.matches ? 'dark' : 'light');
  const appearance = createFakeAppearance(readColorScheme());
  darkQuery.addEventListener('change', () =>
    appearance.setSystemColorScheme(readColorScheme()),
  );
  return {
    getColorScheme: () => appearance.getColorScheme(),
    addChangeListener: appearance.addChangeListener,
    setColorScheme(colorScheme) {
      appearance.setColorScheme(colorScheme);
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  };
}

export function createBrowserLinking() {
  return {
    ...createFakeLinking(),
    openURL: async url => window.open(url, '_blank', 'noopener'),
    openSettings: async () =>
      browserAlert.alert('Settings', 'A phone opens its Settings app here.', [
        {text: 'OK', style: 'cancel'},
      ]),
  };
}
