import {ChunkedFiles} from '../../../src/api/ChunkedFiles';
import {ZipWriter} from '../../../src/storage/zip/ZipWriter';
import {createTestApp} from '../../support/create_test_app';
import {unzipWithPython} from '../../support/zip_tools';

const OUTPUT_PATH = '/cache/output.zip';
const CONTENT = Buffer.alloc(1e6, 'seventeen bytes..');
const SOURCE = {name: 'a.m4a', path: '/documents/a.m4a', size: CONTENT.length};

async function createWriter() {
  const {device, fileSystem, volume} = await createTestApp({
    files: {'a.m4a': CONTENT},
  });
  const chunkedFiles = new ChunkedFiles(device);
  return {device, volume, writer: new ZipWriter({fileSystem, chunkedFiles})};
}

it('stores a file of several chunks with its checksum', async () => {
  const {writer, volume} = await createWriter();

  await writer.writeZip(OUTPUT_PATH, [SOURCE], () => {});

  const entries = unzipWithPython(volume.readFile(OUTPUT_PATH));
  expect(entries['a.m4a'].equals(CONTENT)).toBe(true);
});

it('reads at most 192 KB at a time', async () => {
  const {writer, device} = await createWriter();
  const lengths = [];
  device.fs.intercept = (operation, path, length) =>
    operation === 'read' && lengths.push(length);

  await writer.writeZip(OUTPUT_PATH, [SOURCE], () => {});

  expect(Math.max(...lengths)).toBe(192 * 1024);
});

it('reports rising progress for each chunk, up to 1', async () => {
  const {writer} = await createWriter();
  const fractions = [];

  await writer.writeZip(OUTPUT_PATH, [SOURCE], fraction =>
    fractions.push(fraction),
  );

  expect(fractions).toHaveLength(12);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

it('refuses to write a zip that is too large to import', async () => {
  const {writer} = await createWriter();

  await expect(
    writer.writeZip(OUTPUT_PATH, [{...SOURCE, size: 3e9}], () => {}),
  ).rejects.toMatchObject({userMessage: expect.stringMatching(/2 GB/)});
});
