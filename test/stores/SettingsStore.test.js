import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import {createTestApp} from '../support/create_test_app';

it('restores a changed setting after a restart', async () => {
  const app = await createTestApp();

  await app.settingsStore.update({recordingQuality: 'high'});
  const {settingsStore} = await app.restart();

  expect(settingsStore.values.recordingQuality).toBe('high');
});

it('replaces only the invalid stored values with their defaults', async () => {
  const {settingsStore} = await createTestApp({
    settings: {theme: 'dark', defaultTuning: ['E4']},
  });

  expect(settingsStore.values).toMatchObject({
    theme: 'dark',
    defaultTuning: STANDARD_TUNING,
  });
});

it('uses the defaults when the stored value is not JSON', async () => {
  const {settingsStore} = await createTestApp({
    preferences: new Map([['settings', '{']]),
  });

  expect(settingsStore.values.theme).toBe('system');
});

it('follows the system appearance while the theme is system', async () => {
  const {settingsStore, device} = await createTestApp();

  device.Appearance.setSystemColorScheme('dark');

  expect(settingsStore.colorScheme).toBe('dark');
});

it('applies the theme to native views', async () => {
  const {settingsStore, device} = await createTestApp();

  await settingsStore.update({theme: 'dark'});

  expect(device.Appearance.getColorScheme()).toBe('dark');
});
