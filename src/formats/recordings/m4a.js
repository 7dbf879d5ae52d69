import Buffer from 'react-zlib-js/buffer';
import {AppError} from '../../utils/errors';
import {
  findBox,
  findBoxes,
  MAX_BOX_HEADER_SIZE,
  parseBoxHeader,
  readAscii,
  readUint64,
  toDataView,
} from './mp4_boxes';

// The 'moov' box of a 30 minute recording has under 1 MB.
const MAX_METADATA_SIZE = 32 * 1024 * 1024;
const GAPLESS_TAG_SIZE = 128;

function createFormatError(cause) {
  return new AppError(
    `invalid M4A file: ${cause}`,
    'This isn’t a playable M4A recording.',
  );
}

/** Resolves to the payloads of the 'moov' box and of every 'moof' box. */
async function readMetadataBoxes({size, readBytes}) {
  const boxes = {moov: [], moof: []};
  let position = 0;
  while (position < size) {
    const remainingSize = size - position;
    const header = parseBoxHeader(
      await readBytes(position, Math.min(MAX_BOX_HEADER_SIZE, remainingSize)),
      remainingSize,
    );
    if (!header) {
      break;
    }
    if (header.type in boxes && header.size <= MAX_METADATA_SIZE) {
      const bytes = await readBytes(position, header.size);
      boxes[header.type].push(bytes.subarray(header.headerSize));
    }
    position += header.size;
  }
  return {movie: boxes.moov[0], fragments: boxes.moof};
}

/** Parses an 'mvhd' or 'mdhd' box, whose fields are wider in version 1. */
function parseTimeHeader(box) {
  const view = toDataView(box);
  return box[0] === 1
    ? {timescale: view.getUint32(20), duration: readUint64(view, 24)}
    : {timescale: view.getUint32(12), duration: view.getUint32(16)};
}

function toMs(duration, {timescale}) {
  return (duration * 1000) / timescale;
}

function findTags(movie, path) {
  // 'meta' has a version and flags before its children.
  return findBoxes(movie, 'udta/meta').flatMap(meta =>
    findBoxes(meta.subarray(4), `ilst/${path}`),
  );
}

function parseTitle(movie) {
  const [data] = findTags(movie, '©nam/data');
  return data && Buffer.from(data.subarray(8)).toString('utf8');
}

/** Returns the frame count without encoder padding from Apple's tag, or 0. */
function parseGaplessFrameCount(movie) {
  const tag = findTags(movie, '----')
    .map(item => readAscii(item.subarray(0, GAPLESS_TAG_SIZE)))
    .find(text => text.includes('iTunSMPB'));
  const match = tag?.match(/(?: [0-9A-F]{8}){3} ([0-9A-F]{16})/i);
  return match ? parseInt(match[1], 16) : 0;
}

/** Returns the size of the optional fields that `flags` selects from `masks`. */
function getFieldsSize(flags, masks) {
  return masks.filter(mask => flags & mask).length * 4;
}

function parseRunDuration(run, defaultSampleDuration) {
  const view = toDataView(run);
  const flags = view.getUint32(0);
  const sampleCount = view.getUint32(4);
  const hasSampleDurations = flags & 0x100;
  if (!hasSampleDurations) {
    return sampleCount * defaultSampleDuration;
  }
  const firstOffset = 8 + getFieldsSize(flags, [0x1, 0x4]);
  const stride = getFieldsSize(flags, [0x100, 0x200, 0x400, 0x800]);
  let duration = 0;
  for (let index = 0; index < sampleCount; index++) {
    duration += view.getUint32(firstOffset + index * stride);
  }
  return duration;
}

function parseFragmentDuration(fragment, trackDefaults) {
  const view = toDataView(findBox(fragment, 'traf/tfhd'));
  const flags = view.getUint32(0);
  const baseOffsetSize = flags & 0x1 ? 8 : 0;
  const hasDefaultDuration = flags & 0x8;
  const defaultSampleDuration = hasDefaultDuration
    ? view.getUint32(8 + baseOffsetSize + getFieldsSize(flags, [0x2]))
    : toDataView(trackDefaults).getUint32(12);
  return findBoxes(fragment, 'traf/trun').reduce(
    (sum, run) => sum + parseRunDuration(run, defaultSampleDuration),
    0,
  );
}

function parseDurationMs({movie, fragments}, media) {
  const mediaHeader = parseTimeHeader(findBox(media, 'mdhd'));
  if (fragments.length > 0) {
    const trackDefaults = findBox(movie, 'mvex/trex');
    const duration = fragments.reduce(
      (sum, fragment) => sum + parseFragmentDuration(fragment, trackDefaults),
      0,
    );
    return toMs(duration, mediaHeader);
  }
  // 'mdhd' includes the encoder's padding. 'mvhd' does not, unless the file
  // declares its padding in the gapless tag.
  const movieHeader = parseTimeHeader(findBox(movie, 'mvhd'));
  return Math.min(
    toMs(movieHeader.duration, movieHeader),
    toMs(parseGaplessFrameCount(movie) || Infinity, mediaHeader),
  );
}

function parseMetadata(boxes) {
  const media = findBoxes(boxes.movie, 'trak/mdia').find(
    box => readAscii(findBox(box, 'hdlr').subarray(8, 12)) === 'soun',
  );
  const sampleDescription = findBox(media, 'minf/stbl/stsd');
  const isAac = readAscii(sampleDescription.subarray(12, 16)) === 'mp4a';
  const isDelayDeclared =
    findBoxes(boxes.movie, 'trak/edts/elst').length > 0 ||
    parseGaplessFrameCount(boxes.movie) > 0;
  return {
    durationMs: parseDurationMs(boxes, media),
    sampleRate: toDataView(sampleDescription).getUint16(40),
    hasUndeclaredDelay: isAac && !isDelayDeclared,
    title: parseTitle(boxes.movie),
  };
}

/**
 * Resolves to {durationMs, sampleRate, hasUndeclaredDelay, title} without reading
 * the audio data. `durationMs` is exact to the frame, so it can be fractional.
 * With `hasUndeclaredDelay`, a decoder returns the encoder's leading silence too.
 *
 * @param file {size, readBytes(position, length)}
 */
export async function readM4aHeader(file) {
  const boxes = await readMetadataBoxes(file);
  if (!boxes.movie) {
    throw createFormatError(`no moov box in ${file.size} bytes`);
  }
  let header;
  try {
    header = parseMetadata(boxes);
  } catch (error) {
    throw createFormatError(`missing or truncated box: ${error.message}`);
  }
  if (!Number.isFinite(header.durationMs) || header.durationMs <= 0) {
    throw createFormatError(`durationMs is ${header.durationMs}`);
  }
  return header;
}
