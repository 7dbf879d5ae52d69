import {createTestApp} from '../support/create_test_app';
import {
  exportZip,
  importContent,
  readAllFiles,
  SONG_FILES,
} from '../support/shared_song';

/** Zips a song, imports it into an empty root, and throws unless the files match. */
export async function checkZipRoundTrip(platform) {
  const sender = await createTestApp({platform, files: SONG_FILES});
  const recipient = await createTestApp({platform});

  await importContent(recipient, await exportZip(sender));

  const [expected, actual] = [sender, recipient].map(app =>
    JSON.stringify(readAllFiles(app)),
  );
  if (actual !== expected) {
    throw new Error(`imported files must be ${expected}, received ${actual}`);
  }
}
