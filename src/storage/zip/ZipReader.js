import {fromByteArray, toByteArray} from 'base64-js';
import CRC32 from 'crc-32';
import {createInflater} from '../../formats/zip/deflate';
import {readZipEntries} from '../../formats/zip/zip_directory';
import {METHOD_STORED} from '../../formats/zip/zip_format';
import {AppError} from '../../utils/errors';
import {getBaseName} from '../../utils/paths';

// DEFLATE expands up to 1,032 times, so this bounds a chunk's output at 51 MB.
const DEFLATED_CHUNK_BYTES = 48 * 1024;

function createChecksumError({name}, cause) {
  return new AppError(
    `entry ${name} is corrupt: ${cause}`,
    `“${getBaseName(name)}” in this zip is damaged. Ask for it to be sent again.`,
  );
}

/** Reads ZIP files, with one chunk of an entry in memory at a time. */
export class ZipReader {
  constructor({fileSystem, chunkedFiles}) {
    this.fileSystem = fileSystem;
    this.chunkedFiles = chunkedFiles;
  }

  async listEntries(zipPath) {
    return readZipEntries(await this.fileSystem.createReader(zipPath));
  }

  /**
   * Writes the content of `entry` to the new file `outputPath`, and rejects unless
   * its size and checksum match. `onProgress(byteCount)` may throw to stop.
   */
  async extractEntry(zipPath, entry, outputPath, onProgress) {
    const inflateChunk = entry.method !== METHOD_STORED && createInflater();
    const range = {
      path: zipPath,
      position: entry.dataOffset,
      length: entry.compressedSize,
      chunkBytes: inflateChunk ? DEFLATED_CHUNK_BYTES : undefined,
    };
    let size = 0;
    let crc32 = 0;

    // An empty entry has no chunk that would create the file.
    await this.chunkedFiles.appendChunk(outputPath, '');
    await this.chunkedFiles.readChunks(range, async base64 => {
      let bytes = toByteArray(base64);
      if (inflateChunk) {
        bytes = await inflateChunk(bytes).catch(error => {
          throw createChecksumError(entry, error.message);
        });
      }
      size += bytes.length;
      if (size > entry.size) {
        throw createChecksumError(entry, `size exceeds ${entry.size}`);
      }
      crc32 = CRC32.buf(bytes, crc32);
      await this.chunkedFiles.appendChunk(
        outputPath,
        inflateChunk ? fromByteArray(bytes) : base64,
      );
      onProgress(bytes.length);
    });

    if (size !== entry.size || crc32 !== entry.crc32) {
      throw createChecksumError(entry, `size is ${size} and crc32 is ${crc32}`);
    }
  }
}
