const DEFAULT_CHUNK_BYTES = 192 * 1024;

/**
 * Reads and appends large files in base64 chunks, the form in which they cross
 * the fs library. Copying a chunk therefore costs no decoding.
 */
export class ChunkedFiles {
  constructor({fs}) {
    this.fs = fs;
  }

  /**
   * Awaits onChunk(base64, byteCount) for each chunk of the range in turn. Every
   * read is a native call, so the UI runs between two chunks.
   */
  async readChunks(
    {path, position = 0, length, chunkBytes = DEFAULT_CHUNK_BYTES},
    onChunk,
  ) {
    for (let offset = 0; offset < length; offset += chunkBytes) {
      const byteCount = Math.min(chunkBytes, length - offset);
      await onChunk(
        await this.fs.read(path, byteCount, position + offset, 'base64'),
        byteCount,
      );
    }
  }

  appendChunk(path, base64) {
    return this.fs.appendFile(path, base64, 'base64');
  }
}
