// Encodes ZIP headers. An entry is {name, method, crc32, size, compressedSize,
// offset, modifiedAt}, where offset is the position of its local header.
import Buffer from 'react-zlib-js/buffer';
import {
  CENTRAL_HEADER,
  END_RECORD,
  FLAG_UTF8_NAME,
  LOCAL_HEADER,
} from './zip_format';

const VERSION_NEEDED = 20;
// With a Unix origin, `unzip` leaves the UTF-8 names as they are.
const VERSION_MADE_BY_UNIX = 0x0314;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 0x10000;

function encodeDosDateTime(timestamp) {
  const date = new Date(timestamp);
  const dosDate =
    (Math.max(date.getFullYear() - 1980, 0) << 9) |
    ((date.getMonth() + 1) << 5) |
    date.getDate();
  const dosTime =
    (date.getHours() << 11) |
    (date.getMinutes() << 5) |
    (date.getSeconds() >> 1);
  return dosDate * 0x10000 + dosTime;
}

/** Both kinds of header have these fields, from `fieldOffset` on. */
function encodeHeader({signature, size}, fieldOffset, entry) {
  const name = Buffer.from(entry.name);
  const header = Buffer.concat([Buffer.alloc(size), name]);
  header.writeUInt32LE(signature, 0);
  header.writeUInt16LE(VERSION_NEEDED, fieldOffset);
  header.writeUInt16LE(FLAG_UTF8_NAME, fieldOffset + 2);
  header.writeUInt16LE(entry.method, fieldOffset + 4);
  header.writeUInt32LE(encodeDosDateTime(entry.modifiedAt), fieldOffset + 6);
  header.writeInt32LE(entry.crc32, fieldOffset + 10);
  header.writeUInt32LE(entry.compressedSize, fieldOffset + 14);
  header.writeUInt32LE(entry.size, fieldOffset + 18);
  header.writeUInt16LE(name.length, fieldOffset + 22);
  return header;
}

export function encodeLocalHeader(entry) {
  return encodeHeader(LOCAL_HEADER, 4, entry);
}

function encodeCentralHeader(entry) {
  const header = encodeHeader(CENTRAL_HEADER, 6, entry);
  header.writeUInt16LE(VERSION_MADE_BY_UNIX, 4);
  header.writeUInt32LE(REGULAR_FILE_ATTRIBUTES, 38);
  header.writeUInt32LE(entry.offset, 42);
  return header;
}

/** Encodes the central directory that starts at `offset`, and the end record. */
export function encodeCentralDirectory(entries, offset) {
  const directory = Buffer.concat(entries.map(encodeCentralHeader));
  const endRecord = Buffer.alloc(END_RECORD.size);
  endRecord.writeUInt32LE(END_RECORD.signature, 0);
  endRecord.writeUInt16LE(entries.length, 8);
  endRecord.writeUInt16LE(entries.length, 10);
  endRecord.writeUInt32LE(directory.length, 12);
  endRecord.writeUInt32LE(offset, 16);
  return Buffer.concat([directory, endRecord]);
}
