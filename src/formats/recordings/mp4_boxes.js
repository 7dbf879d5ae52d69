// An MP4 file is a tree of boxes: a 32-bit size, a four-letter type, a payload.

export const MAX_BOX_HEADER_SIZE = 16;

export function toDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint64(view, offset) {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

export function readAscii(bytes) {
  return String.fromCharCode(...bytes);
}

/**
 * Returns {type, headerSize, size} for the box at the start of `bytes`, or null
 * if no complete box fits in `remainingSize`.
 */
export function parseBoxHeader(bytes, remainingSize) {
  if (bytes.length < 8) {
    return null;
  }
  const view = toDataView(bytes);
  // Size 1 means that a 64-bit size follows, and size 0 "to the end".
  const shortSize = view.getUint32(0);
  const headerSize = shortSize === 1 ? MAX_BOX_HEADER_SIZE : 8;
  if (bytes.length < headerSize) {
    return null;
  }
  const size =
    shortSize === 1 ? readUint64(view, 8) : shortSize || remainingSize;
  return size >= headerSize && size <= remainingSize
    ? {type: readAscii(bytes.subarray(4, 8)), headerSize, size}
    : null;
}

/** Returns the payloads of all boxes at `path`, such as 'trak/mdia', in `bytes`. */
export function findBoxes(bytes, path) {
  const [type, ...childTypes] = path.split('/');
  const payloads = [];
  let rest = bytes;
  let header = parseBoxHeader(rest, rest.length);
  while (header) {
    if (header.type === type) {
      payloads.push(rest.subarray(header.headerSize, header.size));
    }
    rest = rest.subarray(header.size);
    header = parseBoxHeader(rest, rest.length);
  }
  return childTypes.length === 0
    ? payloads
    : payloads.flatMap(payload => findBoxes(payload, childTypes.join('/')));
}

export function findBox(bytes, path) {
  return findBoxes(bytes, path)[0];
}
