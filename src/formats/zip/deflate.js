import zlib from 'react-zlib-js';
// The library accepts only its own Buffer class.
import Buffer from 'react-zlib-js/buffer';

/** Returns the raw DEFLATE stream of `bytes`. */
export function deflateBytes(bytes) {
  return zlib.deflateRawSync(Buffer.from(bytes));
}

/**
 * Returns inflateChunk(bytes), which takes the next part of a raw DEFLATE stream
 * and resolves to its output. It rejects if the stream is invalid.
 */
export function createInflater() {
  const stream = zlib.createInflateRaw({chunkSize: 64 * 1024});
  let outputs = [];
  let rejectChunk;
  stream.on('data', output => outputs.push(output));
  stream.on('error', error => rejectChunk(error));

  return async function inflateChunk(bytes) {
    await new Promise((resolve, reject) => {
      rejectChunk = reject;
      const input = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
      stream.write(input, resolve);
    });
    const output = Buffer.concat(outputs);
    outputs = [];
    return output;
  };
}
