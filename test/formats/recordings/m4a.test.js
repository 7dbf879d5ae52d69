import {readFileSync} from 'fs';
import {readM4aHeader} from '../../../src/formats/recordings/m4a';
import {buildBox, buildM4a, UNFINALIZED_M4A} from '../../fakes/audio/m4a_file';

function readHeader(bytes, onRead) {
  return readM4aHeader({
    size: bytes.length,
    readBytes(position, length) {
      onRead?.(length);
      return bytes.subarray(position, position + length);
    },
  });
}

function buildUserData(tag) {
  return buildBox('udta', buildBox('meta', [0], buildBox('ilst', tag)));
}

it('reads the duration of an AAC file without its encoder padding', async () => {
  const bytes = readFileSync(
    require.resolve('../../fixtures/audio/tone_aac.m4a'),
  );

  expect(await readHeader(bytes)).toEqual({
    durationMs: 750,
    sampleRate: 48000,
    hasUndeclaredDelay: true,
  });
});

it('skips the audio data', async () => {
  let byteCount = 0;

  await readHeader(buildM4a({samples: new Float32Array(48000)}), length => {
    byteCount += length;
  });

  expect(byteCount).toBeLessThan(1000);
});

it('skips a box with a 64-bit size', async () => {
  const largeBox = Buffer.from(
    '00000001667265650000000000000014deadbeef',
    'hex',
  );
  const bytes = Buffer.concat([largeBox, buildM4a({durationMs: 1000})]);

  expect((await readHeader(bytes)).durationMs).toBe(1000);
});

it("takes the frame count from Apple's gapless tag", async () => {
  const tag = buildBox(
    '----',
    buildBox('mean', [0], 'com.apple.iTunes'),
    buildBox('name', [0], 'iTunSMPB'),
    buildBox(
      'data',
      [1, 0],
      ' 00000000 00000840 00000040 000000000000BB80 00000000',
    ),
  );
  const bytes = buildM4a({durationMs: 1045, movieBoxes: [buildUserData(tag)]});

  expect((await readHeader(bytes)).durationMs).toBe(1000);
});

it('reads the title', async () => {
  const tag = buildBox('©nam', buildBox('data', [1, 0], 'Café riff'));
  const bytes = buildM4a({durationMs: 1000, movieBoxes: [buildUserData(tag)]});

  expect((await readHeader(bytes)).title).toBe('Café riff');
});

it('adds up the fragments of a fragmented file', async () => {
  const buildFragment = (header, run) =>
    buildBox(
      'moof',
      buildBox('traf', buildBox('tfhd', header), buildBox('trun', run)),
    );
  const trackDefaults = buildBox(
    'mvex',
    buildBox('trex', [0, 1, 1, 480, 0, 0]),
  );
  const bytes = Buffer.concat([
    buildM4a({durationMs: 0, movieBoxes: [trackDefaults]}),
    // 10 samples of the track's default, 5 of the fragment's, and 2 explicit ones.
    buildFragment([0, 1], [0, 10]),
    buildFragment([0x8, 1, 960], [0, 5]),
    buildFragment([0, 1], [0x301, 2, 0, 2000, 7, 2800, 7]),
  ]);

  expect((await readHeader(bytes)).durationMs).toBeCloseTo(300);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not a recording, only text')],
  ['an unfinalized recording', UNFINALIZED_M4A],
  ['a truncated header', buildM4a({durationMs: 1000}).subarray(0, 200)],
  ['a file with no audio track', buildBox('moov', buildBox('mvhd', [0]))],
  ['a duration of 0', buildM4a({durationMs: 0})],
])('rejects %s', async (name, bytes) => {
  await expect(readHeader(bytes)).rejects.toMatchObject({
    userMessage: 'This isn’t a playable M4A recording.',
  });
});
