import {createTestApp} from '../support/create_test_app';

async function shareAs(fileName) {
  const app = await createTestApp({files: {'a.m4a': 'audio'}});
  await app.shareSheet.shareFile({
    absolutePath: '/documents/a.m4a',
    fileName,
    mimeType: 'audio/mp4',
  });
  return {...app, received: app.device.Share.received[0]};
}

it('shares a copy of a file with its type', async () => {
  const {received} = await shareAs('Take.m4a');

  expect(received).toEqual({
    fileName: 'Take.m4a',
    bytes: Buffer.from('audio'),
    type: 'audio/mp4',
  });
});

it.each([
  ['Waltz in 6/8: D/F#? 100%.m4a', 'Waltz in 6-8- D-F#- 100%.m4a'],
  ['../up.m4a', '-up.m4a'],
  ['....m4a', 'Untitled.m4a'],
  ['NUL.m4a', 'NUL_.m4a'],
  [`${'雨'.repeat(120)}.tab.json`, `${'雨'.repeat(66)}.tab.json`],
])(
  'shares %s under a name that every system accepts',
  async (name, expected) => {
    const {received} = await shareAs(name);

    expect(received.fileName).toBe(expected);
  },
);

it('resolves when the user dismisses the sheet', async () => {
  const {shareSheet, device} = await createTestApp();
  device.Share.shouldDismiss = true;

  await expect(
    shareSheet.shareText({title: 'a', text: 'b'}),
  ).resolves.toBeUndefined();
});

it('shares text that is too long for a message as a file', async () => {
  const {shareSheet, device} = await createTestApp();

  await shareSheet.shareText({title: 'Epic', text: 'a'.repeat(100001)});

  expect(device.Share.received[0].fileName).toBe('Epic.txt');
});

it('removes shared files at the next launch', async () => {
  const {restart} = await shareAs('Take.m4a');

  const {volume} = await restart();

  expect(volume.getStat('/cache/share')).toBeNull();
});
