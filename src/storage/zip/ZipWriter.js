import {toByteArray} from 'base64-js';
import CRC32 from 'crc-32';
import {deflateBytes} from '../../formats/zip/deflate';
import {
  assertEntryCount,
  assertUnpackedSize,
  METHOD_DEFLATED,
  METHOD_STORED,
  sumSizes,
} from '../../formats/zip/zip_format';
import {
  encodeCentralDirectory,
  encodeLocalHeader,
} from '../../formats/zip/zip_headers';

// A stored file is read twice, and its checksum takes most of the time.
const CHECKSUM_PROGRESS_WEIGHT = 0.9;

/** Writes ZIP files, with one chunk of a large file in memory at a time. */
export class ZipWriter {
  constructor({fileSystem, chunkedFiles}) {
    this.fileSystem = fileSystem;
    this.chunkedFiles = chunkedFiles;
  }

  /**
   * Creates `outputPath` from `sources`. A source {name, bytes} is deflated, and
   * {name, path, size} is stored. `onProgress(fraction)` may throw to stop.
   */
  async writeZip(outputPath, sources, onProgress) {
    const sizedSources = sources.map(source => ({
      size: source.bytes?.length,
      ...source,
    }));
    assertEntryCount(sizedSources.length);
    assertUnpackedSize(sizedSources);
    const totalBytes = sumSizes(sizedSources);
    let completedBytes = 0;
    const addProgress = byteCount => {
      completedBytes += byteCount;
      onProgress(Math.min(completedBytes / (totalBytes || 1), 1));
    };

    const entries = [];
    let offset = 0;
    for (const source of sizedSources) {
      const {writeData, ...fields} = source.bytes
        ? this.prepareDeflated(source, addProgress)
        : await this.prepareStored(source, addProgress);
      const {name, size} = source;
      const entry = {name, size, offset, modifiedAt: Date.now(), ...fields};
      const header = encodeLocalHeader(entry);
      await this.fileSystem.appendBytes(outputPath, header);
      await writeData(outputPath);
      entries.push(entry);
      offset += header.length + entry.compressedSize;
    }
    await this.fileSystem.appendBytes(
      outputPath,
      encodeCentralDirectory(entries, offset),
    );
  }

  prepareDeflated({bytes}, addProgress) {
    const data = deflateBytes(bytes);
    addProgress(bytes.length);
    return {
      method: METHOD_DEFLATED,
      crc32: CRC32.buf(bytes),
      compressedSize: data.length,
      writeData: outputPath => this.fileSystem.appendBytes(outputPath, data),
    };
  }

  // The checksum has to precede the data: Java's reader rejects a stored entry
  // that has it in a data descriptor.
  async prepareStored({path, size}, addProgress) {
    const range = {path, length: size};
    let crc32 = 0;
    await this.chunkedFiles.readChunks(range, (base64, byteCount) => {
      crc32 = CRC32.buf(toByteArray(base64), crc32);
      addProgress(byteCount * CHECKSUM_PROGRESS_WEIGHT);
    });
    const writeData = outputPath =>
      this.chunkedFiles.readChunks(range, async (base64, byteCount) => {
        await this.chunkedFiles.appendChunk(outputPath, base64);
        addProgress(byteCount * (1 - CHECKSUM_PROGRESS_WEIGHT));
      });
    return {method: METHOD_STORED, crc32, compressedSize: size, writeData};
  }
}
