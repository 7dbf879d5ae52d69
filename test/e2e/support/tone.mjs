import {readFileSync} from 'node:fs';
import path from 'node:path';

export const TONE_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

// A tone of 750 ms from ffmpeg's AAC encoder, laid out as Voice Memos does it:
// 1,024 undeclared frames before it, padding after it, and 750 ms in 'mvhd'.
export const TONE_PATH = path.join(
  import.meta.dirname,
  '../../fixtures/audio/tone_aac.m4a',
);

/** The tone as a recording, for openApp's `files`. */
export const TONE_MEDIA = {[`media/${TONE_ID}.m4a`]: readFileSync(TONE_PATH)};
