import fc from 'fast-check';
import {readZipEntries} from '../../../src/formats/zip/zip_directory';
import {ProgressTask} from '../../../src/stores/models/ProgressTask';
import {AppError} from '../../../src/utils/errors';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {AUDIO_PATH} from '../../support/sample_ids';
import {
  exportZip,
  importContent,
  readFilesAsBase64,
  SONG_FILES,
} from '../../support/shared_song';
import {
  unzipWithPython,
  zipWithInfoZip,
  zipWithPython,
} from '../../support/zip_tools';

const SEEDED_RUNS = {seed: 20270110, numRuns: 80};
const CENTRAL_SIGNATURE = 'PK\x01\x02';
const CENTRAL_SIZE_OFFSET = 24;

let songZip;
let expectedFiles;

beforeAll(async () => {
  const sender = await createTestApp({files: SONG_FILES});
  songZip = await exportZip(sender);
  expectedFiles = readFilesAsBase64(sender);
});

/** Imports into an empty root, and resolves to {error, files}. */
async function tryImport(content) {
  const app = await createTestApp();
  const error = await importContent(app, content).then(
    () => null,
    reason => reason,
  );
  return {error, files: readFilesAsBase64(app)};
}

async function expectRefusal(content, messagePattern) {
  const {error, files} = await tryImport(content);

  expect(error).toBeInstanceOf(AppError);
  expect(error.userMessage).toMatch(messagePattern);
  expect(files).toEqual({});
}

function declareSize(zip, size) {
  zip.writeUInt32LE(size, zip.indexOf(CENTRAL_SIGNATURE) + CENTRAL_SIZE_OFFSET);
  return zip;
}

function arbitraryTruncation(bytes, minLength) {
  return fc
    .noBias(fc.integer({min: minLength, max: bytes.length - 1}))
    .map(length => bytes.subarray(0, length));
}

function arbitraryCorruption(bytes) {
  return fc
    .noBias(fc.tuple(fc.nat(bytes.length - 1), fc.integer({min: 1, max: 255})))
    .map(([index, increment]) => {
      const copy = Buffer.from(bytes);
      copy[index] += increment;
      return copy;
    });
}

it.each(['../up.md', 'a/../../up.md', '/etc/up.md', 'C:\\up.md', '..\\up.md'])(
  'refuses a zip with the entry name %s',
  name =>
    expectRefusal(zipWithPython({'a.md': 'a', [name]: 'b'}), /outside the zip/),
);

it('names the entry that has a bad checksum', async () => {
  const zip = zipWithPython({'a.md': 'a', 'b.md': 'lyric'}, 'ZIP_STORED');
  zip.write('L', zip.indexOf('lyric'));

  await expectRefusal(zip, /“b\.md” in this zip is damaged/);
});

it('refuses more than 5,000 entries', async () => {
  const entries = Array.from({length: 5001}, (_, index) => [`${index}.md`, '']);

  await expectRefusal(
    zipWithPython(Object.fromEntries(entries), 'ZIP_STORED'),
    /5,000 files/,
  );
});

it('refuses more than 2 GB before it unpacks anything', () =>
  expectRefusal(declareSize(zipWithPython({'a.m4a': 'a'}), 2e9 + 1), /2 GB/));

it('names the limit for a zip file that is itself over 2 GB', async () => {
  await expect(readZipEntries({size: 3e9})).rejects.toMatchObject({
    userMessage: expect.stringContaining('2 GB'),
  });
});

it('refuses an entry that inflates past its declared size', () =>
  expectRefusal(
    declareSize(zipWithPython({'a.md': 'a'.repeat(1e5)}), 10),
    /damaged/,
  ));

it('refuses a zip that does not fit in the free space', async () => {
  const app = await createTestApp();
  app.device.fs.freeSpace = 100;

  await expect(importContent(app, songZip)).rejects.toMatchObject({
    userMessage: expect.stringMatching(/free space/),
  });
});

it.each([
  ['a password', () => zipWithInfoZip({'a.md': 'a'}, ['-P', 'x']), /password/],
  [
    'bzip2 compression',
    () => zipWithPython({'a.md': 'a'}, 'ZIP_BZIP2'),
    /kind of compression/,
  ],
  ['no entry', () => zipWithPython({}), /no notes, recordings or tabs/],
  ['only a picture', () => zipWithPython({'a.png': 'a'}), /a\.png/],
  ['a note over 2 MB', () => zipWithPython({'a.md': 'a'.repeat(3e6)}), /2 MB/],
])('refuses a zip with %s', (description, createZip, messagePattern) =>
  expectRefusal(createZip(), messagePattern),
);

it.each([
  ['a picture', '\x89PNG\r\n\x1a\n\0\0', /can’t open this kind of file/],
  ['a PDF', '%PDF-1.7\n', /can’t open this kind of file/],
  ['an empty file', '', /empty/],
  ['Latin-1 text', 'caf\xe9', /UTF-8/],
  ['UTF-16 text', '\xff\xfea\0', /UTF-8/],
  ['an invalid tab', '{"tuning": ["E2"], "columns": []}', /"tuning"/],
])('refuses %s', (description, content, messagePattern) =>
  expectRefusal(Buffer.from(content, 'latin1'), messagePattern),
);

it('imports nothing after a cancel', async () => {
  const app = await createTestApp();
  const task = new ProgressTask();
  app.device.fs.intercept = operation =>
    operation === 'appendFile' && task.cancel();

  await expect(importContent(app, songZip, task)).rejects.toThrow('canceled');

  expect(readFilesAsBase64(app)).toEqual({});
});

it('leaves the root as it was, whichever write fills the disk', async () => {
  const zip = zipWithPython(
    {...unzipWithPython(songZip), 'ideas.txt': 'a'},
    'ZIP_STORED',
  );
  let failureCount = 0;
  for (let allowedCount = 0; ; allowedCount++) {
    const app = await createTestApp({files: SONG_FILES});
    let callCount = 0;
    app.device.fs.intercept = (operation, ...args) =>
      args.some(arg => /^\/documents/.test(arg)) &&
      ++callCount > allowedCount &&
      failWrites(operation);

    if (await importContent(app, zip).catch(() => null)) {
      break;
    }

    failureCount += 1;
    expect(readFilesAsBase64(app)).toEqual(expectedFiles);
    expect(app.noteStore.notes).toHaveLength(1);
  }
  expect(failureCount).toBeGreaterThan(3);
});

describe('seeded damage', () => {
  it('refuses every truncated zip', () =>
    fc.assert(
      fc.asyncProperty(arbitraryTruncation(songZip, 3), zip =>
        expectRefusal(zip, /damaged or incomplete/),
      ),
      SEEDED_RUNS,
    ));

  it('imports a corrupted zip either exactly or not at all', () =>
    fc.assert(
      fc.asyncProperty(arbitraryCorruption(songZip), async zip => {
        const {error, files} = await tryImport(zip);

        expect(error === null || error instanceof AppError).toBe(true);
        expect(files).toEqual(error ? {} : expectedFiles);
      }),
      SEEDED_RUNS,
    ));

  it('refuses every truncated M4A header', () =>
    fc.assert(
      fc.asyncProperty(arbitraryTruncation(SONG_FILES[AUDIO_PATH], 8), audio =>
        expectRefusal(audio, /playable M4A/),
      ),
      SEEDED_RUNS,
    ));

  it('imports a corrupted M4A header either completely or not at all', () =>
    fc.assert(
      fc.asyncProperty(
        arbitraryCorruption(SONG_FILES[AUDIO_PATH]),
        async audio => {
          const {error, files} = await tryImport(audio);

          expect(error === null || error instanceof AppError).toBe(true);
          expect(Object.keys(files)).toHaveLength(error ? 0 : 3);
        },
      ),
      SEEDED_RUNS,
    ));
});
