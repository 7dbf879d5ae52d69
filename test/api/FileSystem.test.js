import {FileSystem} from '../../src/api/FileSystem';
import {createFakeFs, DOCUMENTS_PATH} from '../fakes/fs';
import {MemoryVolume} from '../fakes/memory_volume';
import {TestFiles} from '../support/test_files';

function createFileSystem(platform = global.TEST_PLATFORM) {
  const volume = new MemoryVolume();
  const fs = createFakeFs({platform, volume});
  const files = new TestFiles(volume, DOCUMENTS_PATH);
  files.write('a.md', 'first');
  files.write('b.md', 'second');
  return {fs, files, fileSystem: new FileSystem({fs, platform})};
}

function failAfterTruncate(operation) {
  if (operation === 'writeAfterTruncate') {
    throw new Error('disk full');
  }
}

it('keeps the old content when an Android write fails after truncation', async () => {
  const {fs, files, fileSystem} = createFileSystem('android');
  fs.intercept = failAfterTruncate;

  await expect(fileSystem.writeText('/documents/a.md', 'new')).rejects.toThrow(
    'disk full',
  );

  expect(files.readText('a.md')).toBe('first');
});

it.each(['move', 'copy'])(
  '%s rejects an existing destination',
  async method => {
    const {files, fileSystem} = createFileSystem();

    await expect(
      fileSystem[method]('/documents/a.md', '/documents/b.md'),
    ).rejects.toThrow('expected no file');

    expect(files.readText('b.md')).toBe('second');
  },
);

it('reads no bytes for length 0', async () => {
  const {fileSystem} = createFileSystem();

  expect(await fileSystem.readBytes('/documents/a.md', 0, 0)).toHaveLength(0);
});

it('writes, appends, copies and reads a path that contains a colon', async () => {
  const {fileSystem} = createFileSystem();
  const directoryPath = '/documents/Live: 100% #1';
  await fileSystem.makeDirectory(directoryPath);

  await fileSystem.writeText(`${directoryPath}/a.md`, 'A');
  await fileSystem.appendBytes(`${directoryPath}/a.md`, Uint8Array.of(66));
  await fileSystem.copy(`${directoryPath}/a.md`, `${directoryPath}/b.md`);

  expect(await fileSystem.readText(`${directoryPath}/b.md`)).toBe('AB');
  expect(await fileSystem.readBytes(`${directoryPath}/b.md`, 1, 1)).toEqual(
    Uint8Array.of(66),
  );
});

it('leaves no partial file when an Android copy fails', async () => {
  const {fs, files, fileSystem} = createFileSystem('android');
  fs.intercept = failAfterTruncate;

  await expect(
    fileSystem.copy('/documents/a.md', '/documents/c.md'),
  ).rejects.toThrow('disk full');

  expect(files.listPaths()).toEqual(['a.md', 'b.md']);
});
