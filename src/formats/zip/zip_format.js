// The constants and limits of the ZIP container, after PKWARE's APPNOTE.TXT.
import {AppError} from '../../utils/errors';

export const LOCAL_HEADER = {signature: 0x04034b50, size: 30};
export const CENTRAL_HEADER = {signature: 0x02014b50, size: 46};
export const END_RECORD = {signature: 0x06054b50, size: 22};

export const FLAG_UTF8_NAME = 0x0800;

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;

const MAX_ENTRY_COUNT = 5000;
// Below 2^31, because Android's fs library reads at a 32-bit position.
const MAX_UNPACKED_BYTES = 2e9;

export function assertEntryCount(entryCount) {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(
      `entryCount must be at most ${MAX_ENTRY_COUNT}, received ${entryCount}`,
      'A zip can hold at most 5,000 files, and this one has more.',
    );
  }
}

export function assertUnpackedSize(entries) {
  const byteCount = sumSizes(entries);
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new AppError(
      `unpacked size must be at most ${MAX_UNPACKED_BYTES}, received ${byteCount}`,
      'A zip can hold at most 2 GB, and this one has more.',
    );
  }
}

export function sumSizes(entries) {
  return entries.reduce((sum, {size}) => sum + size, 0);
}

export function createDamagedZipError(message) {
  return new AppError(
    message,
    'This zip is damaged or incomplete. Ask for it to be sent again.',
  );
}
