import {makeObservable, observableRef, runInAction} from 'mobx';
import {isValidTuning, STANDARD_TUNING} from '../formats/tabs/tunings';

const STORAGE_KEY = 'settings';

const DEFAULT_VALUES = {
  storageLocation: 'local',
  theme: 'system',
  defaultTuning: STANDARD_TUNING,
  recordingQuality: 'standard',
};

const VALIDATORS = {
  storageLocation: value => ['local', 'icloud'].includes(value),
  theme: value => ['system', 'light', 'dark'].includes(value),
  defaultTuning: isValidTuning,
  recordingQuality: value => ['standard', 'high'].includes(value),
};

function sanitizeValues(values) {
  return Object.fromEntries(
    Object.entries(VALIDATORS).map(([name, isValid]) => [
      name,
      isValid(values?.[name]) ? values[name] : DEFAULT_VALUES[name],
    ]),
  );
}

/** The device preferences, stored as one JSON value. */
export class SettingsStore {
  values = DEFAULT_VALUES;
  isLoaded = false;

  constructor({keyValueStorage, appearance, messageStore}) {
    this.keyValueStorage = keyValueStorage;
    this.appearance = appearance;
    this.messageStore = messageStore;
    this.systemColorScheme = appearance.getColorScheme();
    makeObservable(this, {
      values: observableRef,
      isLoaded: observableRef,
      systemColorScheme: observableRef,
    });
    appearance.onChange(() => this.readSystemColorScheme());
  }

  get colorScheme() {
    const {theme} = this.values;
    return theme === 'system' ? this.systemColorScheme : theme;
  }

  async load() {
    const storedValues = await this.keyValueStorage
      .getItem(STORAGE_KEY)
      .then(JSON.parse)
      .catch(() => DEFAULT_VALUES);
    this.applyValues(storedValues);
    runInAction(() => {
      this.isLoaded = true;
    });
  }

  /** Applies `changes` at once, and resolves to whether they were stored. */
  async update(changes) {
    this.applyValues({...this.values, ...changes});
    try {
      await this.keyValueStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(this.values),
      );
      return true;
    } catch (error) {
      this.messageStore.showError(error, 'Couldn’t save your settings.');
      return false;
    }
  }

  applyValues(values) {
    runInAction(() => {
      this.values = sanitizeValues(values);
      this.appearance.applyTheme(this.values.theme);
      this.readSystemColorScheme();
    });
  }

  readSystemColorScheme() {
    runInAction(() => {
      this.systemColorScheme = this.appearance.getColorScheme();
    });
  }
}
