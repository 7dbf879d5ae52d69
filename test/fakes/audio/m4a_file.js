import {Buffer} from 'buffer';

const BYTES_PER_FRAME = 2;

function encodeWords(...words) {
  const bytes = Buffer.alloc(words.length * 4);
  words.forEach((word, index) => bytes.writeUInt32BE(word, index * 4));
  return bytes;
}

/** Each of `parts` is a Buffer, a string or an array of 32-bit words. */
export function buildBox(type, ...parts) {
  const payload = Buffer.concat(
    parts.map(part =>
      Array.isArray(part) ? encodeWords(...part) : Buffer.from(part),
    ),
  );
  const header = [encodeWords(payload.length + 8), Buffer.from(type, 'latin1')];
  return Buffer.concat([...header, payload]);
}

const FILE_TYPE_BOX = buildBox('ftyp', 'M4A ', [0], 'M4A isom');
const IDENTITY_MATRIX = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000];

/** What a recorder has written before it stops: audio, and no 'moov' box. */
export const UNFINALIZED_M4A = Buffer.concat([
  FILE_TYPE_BOX,
  buildBox('mdat', 'audio'),
]);

function buildSampleTable(frameCount, sampleRate) {
  // One channel of 16-bit little-endian PCM, in a single chunk.
  const format = [0, 1, 0, 0, 0x10010, 0, sampleRate * 0x10000];
  return buildBox(
    'stbl',
    buildBox('stsd', [0, 1], buildBox('sowt', format)),
    buildBox('stts', [0, 1, frameCount, 1]),
    buildBox('stsc', [0, 1, 1, frameCount, 1]),
    buildBox('stsz', [0, BYTES_PER_FRAME, frameCount]),
    buildBox('stco', [0, 1, FILE_TYPE_BOX.length + 8]),
  );
}

/**
 * Builds a mono M4A file with its 'moov' box last, as a phone does. With
 * `samples` it is playable PCM; with `durationMs` alone it has only the header.
 */
export function buildM4a({
  samples = [],
  durationMs,
  sampleRate = 48000,
  movieBoxes = [],
}) {
  const frameCount =
    samples.length || Math.round((durationMs * sampleRate) / 1000);
  const timeHeader = [0, 0, 0, sampleRate, frameCount];
  const pcm = Int16Array.from(samples, sample =>
    Math.round(Math.max(-1, Math.min(sample, 1)) * 0x7fff),
  );
  const track = buildBox(
    'trak',
    buildBox(
      'tkhd',
      [3, 0, 0, 1, 0, frameCount, 0, 0, 0, 0x1000000],
      IDENTITY_MATRIX,
      [0, 0],
    ),
    buildBox(
      'mdia',
      buildBox('mdhd', timeHeader, [0x55c40000]),
      buildBox('hdlr', [0, 0], 'soun', [0, 0, 0, 0]),
      buildBox(
        'minf',
        buildBox('smhd', [0, 0]),
        buildBox('dinf', buildBox('dref', [0, 1], buildBox('url ', [1]))),
        buildSampleTable(frameCount, sampleRate),
      ),
    ),
  );
  const movieHeader = buildBox(
    'mvhd',
    timeHeader,
    [0x10000, 0x1000000, 0, 0],
    IDENTITY_MATRIX,
    [0, 0, 0, 0, 0, 0, 2],
  );
  return Buffer.concat([
    FILE_TYPE_BOX,
    buildBox('mdat', pcm.buffer),
    buildBox('moov', movieHeader, track, ...movieBoxes),
  ]);
}
