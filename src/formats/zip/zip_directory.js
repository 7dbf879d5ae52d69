// Parses the directory of a ZIP `file`, which is {size, readBytes(position, length)}.
import Buffer from 'react-zlib-js/buffer';
import {AppError} from '../../utils/errors';
import {decodeEntryName} from './entry_names';
import {
  assertEntryCount,
  assertUnpackedSize,
  CENTRAL_HEADER,
  createDamagedZipError,
  END_RECORD,
  LOCAL_HEADER,
  METHOD_DEFLATED,
  METHOD_STORED,
} from './zip_format';

const ZIP64_LOCATOR = {signature: 0x07064b50, size: 20};
const ZIP64_END_RECORD = {signature: 0x06064b50, size: 56};
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 8e6;
const FLAG_ENCRYPTED = 1;

function assertValid(condition, message) {
  if (!condition) {
    throw createDamagedZipError(message);
  }
}

function hasRecord(bytes, position, {signature, size}) {
  return (
    position >= 0 &&
    position + size <= bytes.length &&
    bytes.readUInt32LE(position) === signature
  );
}

function readUInt64(bytes, position) {
  assertValid(position + 8 <= bytes.length, 'ZIP64 field is truncated');
  return (
    bytes.readUInt32LE(position) + bytes.readUInt32LE(position + 4) * 2 ** 32
  );
}

function assertRange(file, position, length) {
  assertValid(
    position + length <= file.size,
    `range ${position}+${length} exceeds file size ${file.size}`,
  );
}

async function readRange(file, position, length) {
  assertRange(file, position, length);
  return Buffer.from(await file.readBytes(position, length));
}

/** Resolves to the {entryCount, size, offset} of the central directory. */
async function readEndRecord(file) {
  const tailLength = Math.min(
    file.size,
    ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES,
  );
  const tail = await readRange(file, file.size - tailLength, tailLength);
  let position = tail.length - END_RECORD.size;
  while (position >= 0 && !hasRecord(tail, position, END_RECORD)) {
    position -= 1;
  }
  assertValid(position >= 0, 'end of central directory record not found');

  const locatorPosition = position - ZIP64_LOCATOR.size;
  if (!hasRecord(tail, locatorPosition, ZIP64_LOCATOR)) {
    return {
      entryCount: tail.readUInt16LE(position + 10),
      size: tail.readUInt32LE(position + 12),
      offset: tail.readUInt32LE(position + 16),
    };
  }
  const recordOffset = readUInt64(tail, locatorPosition + 8);
  const record = await readRange(file, recordOffset, ZIP64_END_RECORD.size);
  assertValid(hasRecord(record, 0, ZIP64_END_RECORD), 'no ZIP64 end record');
  return {
    entryCount: readUInt64(record, 32),
    size: readUInt64(record, 40),
    offset: readUInt64(record, 48),
  };
}

/** Replaces the placeholders in `entry` with the values in `extraFields`. */
function applyZip64Field(entry, extraFields) {
  let position = 0;
  while (
    position + 4 <= extraFields.length &&
    extraFields.readUInt16LE(position) !== ZIP64_EXTRA_FIELD_ID
  ) {
    position += 4 + extraFields.readUInt16LE(position + 2);
  }
  position += 4;
  for (const key of ['size', 'compressedSize', 'offset']) {
    if (entry[key] === ZIP64_PLACEHOLDER) {
      entry[key] = readUInt64(extraFields, position);
      position += 8;
    }
  }
}

function parseEntries(directory, entryCount) {
  const entries = [];
  let position = 0;
  while (position < directory.length) {
    assertValid(
      hasRecord(directory, position, CENTRAL_HEADER),
      `no central header at directory position ${position}`,
    );
    const header = directory.slice(position);
    const nameEnd = CENTRAL_HEADER.size + header.readUInt16LE(28);
    const extraEnd = nameEnd + header.readUInt16LE(30);
    const entry = {
      hostSystem: header.readUInt8(5),
      flags: header.readUInt16LE(8),
      method: header.readUInt16LE(10),
      crc32: header.readInt32LE(16),
      compressedSize: header.readUInt32LE(20),
      size: header.readUInt32LE(24),
      offset: header.readUInt32LE(42),
    };
    entry.name = decodeEntryName(
      header.slice(CENTRAL_HEADER.size, nameEnd),
      entry,
    );
    applyZip64Field(entry, header.slice(nameEnd, extraEnd));
    entries.push(entry);
    position += extraEnd + header.readUInt16LE(32);
  }
  assertValid(
    entries.length === entryCount,
    `expected ${entryCount} entries, found ${entries.length}`,
  );
  return entries;
}

function assertSupported({name, flags, method}) {
  if (/^(\/|[a-z]:\/)|(^|\/)\.\.(\/|$)/i.test(name)) {
    throw new AppError(
      `entry name ${name} is outside the archive root`,
      `“${name}” points outside the zip, so nothing was imported.`,
    );
  }
  if (flags & FLAG_ENCRYPTED) {
    throw new AppError(
      `entry ${name} is encrypted`,
      'This zip has a password. Unpack it first, then import its files.',
    );
  }
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new AppError(
      `entry ${name} has unsupported method ${method}`,
      'This zip uses a kind of compression that Riffleaf can’t read. Unpack it and compress it again.',
    );
  }
}

/** Checks `entry` against its local header, and resolves to where its data starts. */
async function findDataOffset(file, entry) {
  const header = await readRange(file, entry.offset, LOCAL_HEADER.size);
  assertValid(
    hasRecord(header, 0, LOCAL_HEADER),
    `no local header for entry ${entry.name}`,
  );
  const nameOffset = entry.offset + LOCAL_HEADER.size;
  const nameLength = header.readUInt16LE(26);
  const localName = decodeEntryName(
    await readRange(file, nameOffset, nameLength),
    entry,
  );
  assertValid(
    localName === entry.name,
    `entry ${entry.name} has local name ${localName}`,
  );
  const dataOffset = nameOffset + nameLength + header.readUInt16LE(28);
  assertRange(file, dataOffset, entry.compressedSize);
  return dataOffset;
}

/**
 * Resolves to the entries of `file` other than directories, each with its
 * `dataOffset`. Rejects with an AppError unless all of them are safe to unpack.
 */
export async function readZipEntries(file) {
  // Android cannot read the directory of a larger file, and would report damage.
  assertUnpackedSize([file]);
  const {entryCount, size, offset} = await readEndRecord(file);
  assertEntryCount(entryCount);
  assertValid(size <= MAX_DIRECTORY_BYTES, `directory size is ${size}`);
  const entries = parseEntries(await readRange(file, offset, size), entryCount);
  entries.forEach(assertSupported);
  assertUnpackedSize(entries);
  for (const entry of entries) {
    entry.dataOffset = await findDataOffset(file, entry);
  }
  return entries.filter(({name}) => !name.endsWith('/'));
}
