/** The light or dark appearance of the system and of native views. */
export class SystemAppearance {
  constructor({Appearance}) {
    this.Appearance = Appearance;
  }

  getColorScheme() {
    return this.Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
  }

  /** Makes native menus, alerts and the keyboard follow `theme`. */
  applyTheme(theme) {
    this.Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }

  onChange(listener) {
    this.Appearance.addChangeListener(listener);
  }
}
